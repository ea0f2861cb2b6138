import { isOwned, isPlan, openStayOf } from '../records';
import { compareAscending, groupInto } from '../utilities';
import { selectTable } from './records';
import { indexBy, keepSorted } from './sortedLists';

const sortPlans = keepSorted(
  look => isPlan(look) && look,
  (a, b) =>
    compareAscending(a.plannedFor, b.plannedFor) ||
    a.createdAt - b.createdAt ||
    compareAscending(a.id, b.id)
);

/** The looks that are planned and not yet worn, the earliest first. */
export const selectPlans = state => sortPlans(selectTable('look')(state));

export const selectPlansByDay = state => indexBy(selectPlans(state), 'plannedFor');

export const plansBetween = (plans, from, to) =>
  plans.filter(({ plannedFor }) => from <= plannedFor && plannedFor <= to);

/**
 * Where pieces are: `places`, as `{ location, pieces }` by name with the unplaced last, then those
 * that are `out` and those that are `gone`.
 */
export const whereaboutsOf = (pieces, labels) => {
  const owned = pieces.filter(isOwned);
  const byLocation = groupInto(
    owned.filter(piece => !openStayOf(piece)),
    piece => labels.location.byId.get(piece.locationId)
  );
  return {
    places: [...byLocation]
      .map(([location, kept]) => ({ location, pieces: kept }))
      .sort(
        (a, b) =>
          !a.location - !b.location || compareAscending(a.location.sortKey, b.location.sortKey)
      ),
    out: owned.filter(openStayOf),
    gone: pieces.filter(piece => !isOwned(piece)),
  };
};
