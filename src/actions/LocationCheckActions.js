import { withSeenOn } from '../records';
import {
  selectExpectedAt,
  selectLabels,
  selectLocationCheck,
  selectRecord,
  selectToday,
} from '../selectors';
import { changeByIds, commitEdits, locationCheckKeyOf, storeBatch } from '../store';

const twinIdsOf = (state, locationId) =>
  selectLabels(state).location.byId.get(locationId)?.ids ?? [locationId];

/** Locations that were merged may each have had a check, which `check` now replaces. */
const localOf = (state, locationId, check) =>
  Object.fromEntries(
    twinIdsOf(state, locationId).map(id => [
      locationCheckKeyOf(id),
      id === locationId ? check : null,
    ])
  );

/** Dates these pieces as seen, and notes their `earlier` dates in case a tick is taken back. */
const markSeen = (pieces, { ticks, earlier }) => ({
  edits: pieces.map(piece => withSeenOn(piece, ticks[piece.id])),
  earlier: {
    ...Object.fromEntries(
      pieces.map(({ id, lastSeenDate, notSeenDate }) => [id, { lastSeenDate, notSeenDate }])
    ),
    ...earlier,
  },
});

/** A tick changes its piece only at Finish, unless an earlier check had not found the piece. */
const tick = (piece, check, today) => {
  const ticks = { ...check?.ticks, [piece.id]: today };
  const { edits, earlier } = markSeen(piece.notSeenDate ? [piece] : [], { ...check, ticks });
  return { edits, check: { ticks, earlier } };
};

/** The piece gets its dates back, unless another check has seen it since. */
const untick = (piece, check) => {
  const { [piece.id]: day, ...ticks } = check.ticks;
  const { [piece.id]: dates, ...earlier } = check.earlier ?? {};
  const { lastSeenDate, notSeenDate } = dates ?? {};
  return {
    edits: dates && piece.lastSeenDate === day ? [{ ...piece, lastSeenDate, notSeenDate }] : [],
    check: { ticks, earlier },
  };
};

/** Ticks stay on this device, each with the day that it was made. */
const toggle = (locationId, pieceId) =>
  commitEdits(state => {
    const piece = selectRecord(state, 'jewelry', pieceId);
    const before = selectLocationCheck(state, locationId);
    const { edits, check } = before?.ticks[pieceId]
      ? untick(piece, before)
      : tick(piece, before, selectToday(state));
    return { edits, local: localOf(state, locationId, check) };
  });

/** Dates the location, and each of its pieces as seen or not seen. */
const finish = locationId =>
  commitEdits(state => {
    const today = selectToday(state);
    const check = selectLocationCheck(state, locationId) ?? { ticks: {} };
    const { ticks } = check;
    const pieces = selectExpectedAt(state, locationId).expected.map(({ piece }) => piece);
    const seen = markSeen(
      pieces.filter(({ id }) => ticks[id]),
      check
    );
    const notSeen = pieces.filter(({ id }) => !ticks[id]);
    const notSeenIds = notSeen.map(({ id }) => id);
    return {
      edits: [
        ...changeByIds(state, 'location', twinIdsOf(state, locationId), location => ({
          ...location,
          lastCheckedDate: today,
        })),
        ...seen.edits,
        ...notSeen.map(piece => ({ ...piece, notSeenDate: today })),
      ],
      local: localOf(state, locationId, { ticks, earlier: seen.earlier, notSeenIds }),
    };
  });

/** For a piece that turns up after a check was finished. It is ticked if that check is still open. */
const markFound = pieceId =>
  commitEdits(state => {
    const piece = selectRecord(state, 'jewelry', pieceId);
    const check = selectLocationCheck(state, piece.locationId);
    const ticks = { ...check?.ticks, [pieceId]: selectToday(state) };
    const { edits, earlier } = markSeen([piece], { ...check, ticks });
    return {
      edits,
      local: check && localOf(state, piece.locationId, { ...check, ticks, earlier }),
    };
  });

const changeCheck = (locationId, change) =>
  storeBatch(state => ({
    local: localOf(state, locationId, change(selectLocationCheck(state, locationId))),
  }));

/** Goes back from the list of pieces not seen to the ticks. */
const reopen = locationId => changeCheck(locationId, ({ notSeenIds, ...check }) => check);

const forget = locationId => changeCheck(locationId, () => null);

export const LocationCheckActions = { toggle, finish, markFound, reopen, forget };
