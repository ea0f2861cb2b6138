import { translate } from '../../localization';

/** What a total leaves out, from counts by reason: "2 without a price, 1 in another currency". */
export const describeGaps = (counts, wording = 'reports:gaps') =>
  Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([reason, count]) => translate(`${wording}.${reason}`, { count }))
    .join(', ');
