import { formatDate, translate } from '../../localization';

/** The name that a look is offered, so that logging one takes no typing. */
export const readyMadeName = day =>
  translate('looks:readyMadeName', { weekday: formatDate(day, 'longWeekday') });
