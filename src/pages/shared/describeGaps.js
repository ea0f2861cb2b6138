import { translate } from '../../localization';

/** What a total leaves out, from counts by reason: "2 without a price, 1 in another currency". */
export const describeGaps = counts =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([reason, count]) => translate(`reports:gaps.${reason}`, { count }))
    .join(', ');
