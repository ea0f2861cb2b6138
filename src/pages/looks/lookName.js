import { translate } from '../../localization';
import { weekdayOf } from '../../utilities';

/** The name that a look is offered, so that logging one takes no typing. */
export const readyMadeName = day => translate(`looks:readyMadeNames.${weekdayOf(day)}`);
