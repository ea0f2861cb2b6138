import { formatDate, translate } from '../../../localization';
import { canBeBack } from '../../../records';
import { groupInto, joinParts } from '../../../utilities';

const MOST_DESCRIBED = 4;

const t = (key, params) => translate(`looks:conflict.${key}`, params);

const reasonOf = ({ whereabouts }) => whereabouts.stay?.reason ?? whereabouts.state;

/** One sentence for conflicts of the same piece and reason, which names their days. */
const describe = (conflicts, today) => {
  const [{ piece, day, whereabouts }] = conflicts;
  const { status, date } = whereabouts;
  const fact = joinParts(status && translate(`piece:tags.${status}`), date && formatDate(date));
  return t(`${day === today ? 'today' : 'then'}.${reasonOf(conflicts[0])}`, {
    name: piece.name,
    days: joinParts(...conflicts.map(each => formatDate(each.day))),
    fact,
  });
};

/** The props of the dialog that asks about pieces which were not at home on a day they were worn. */
export const conflictQuestionOf = (conflicts, today) => {
  const groups = [...groupInto(conflicts, each => `${each.piece.id} ${reasonOf(each)}`).values()];
  const lines = groups.slice(0, MOST_DESCRIBED).map(group => describe(group, today));
  if (groups.length > MOST_DESCRIBED) {
    lines.push(t('more', { count: groups.length - MOST_DESCRIBED }));
  }
  const countPieces = some => new Set(some.map(({ piece }) => piece.id)).size;
  const count = countPieces(conflicts);
  const out = conflicts.filter(canBeBack);
  const areAllOut = out.length === conflicts.length;
  const back = {
    value: 'back',
    icon: 'home-import-outline',
    label: areAllOut ? t('back', { count }) : t('someBack', { count: countPieces(out) }),
    detail: areAllOut ? t('backDetail') : t('someBackDetail'),
  };

  return {
    title: t(areAllOut ? 'isBack' : 'shouldStay', { count }),
    message: lines.join('\n'),
    options: [
      ...(out.length > 0 ? [back] : []),
      { value: 'leaveOut', icon: 'minus-circle-outline', label: t('leaveOut', { count }) },
      { value: 'anyway', icon: 'hanger', label: t('anyway', { count }) },
    ],
  };
};
