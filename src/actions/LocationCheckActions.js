import { selectExpectedAt, selectLocationCheck, selectRecord, selectToday } from '../selectors';
import { commitEdits, locationCheckKeyOf, storeBatch } from '../store';

const withSeenDate = (piece, day) =>
  piece.lastSeenDate > day ? piece : { ...piece, lastSeenDate: day };

const changeCheck = (locationId, change) =>
  storeBatch(state => ({
    local: {
      [locationCheckKeyOf(locationId)]: change(selectLocationCheck(state, locationId), state),
    },
  }));

/** Ticks stay on this device until the check is finished, each with the day that it was made. */
const toggle = (locationId, pieceId) =>
  changeCheck(locationId, (check, state) => {
    const { [pieceId]: day, ...ticks } = check?.ticks ?? {};
    return { ticks: day ? ticks : { ...ticks, [pieceId]: selectToday(state) } };
  });

/** Dates the location and the ticked pieces, and keeps a list of the others. */
const finish = locationId => async dispatch => {
  let notSeenIds;
  let ticks;
  const changes = await dispatch(
    commitEdits(state => {
      ticks = selectLocationCheck(state, locationId)?.ticks ?? {};
      const { expected } = selectExpectedAt(state, locationId);
      notSeenIds = expected.map(({ id }) => id).filter(id => !ticks[id]);
      return [
        { ...selectRecord(state, 'location', locationId), lastCheckedDate: selectToday(state) },
        ...expected
          .filter(({ id }) => ticks[id])
          .map(({ id, piece }) => withSeenDate(piece, ticks[id])),
      ];
    })
  );
  await dispatch(
    storeBatch({ local: { [locationCheckKeyOf(locationId)]: { ticks, notSeenIds } } })
  );
  return changes;
};

/** For a piece that turns up after the check was finished. */
const markFound = (locationId, pieceId) => async dispatch => {
  await dispatch(
    commitEdits(state => [
      withSeenDate(selectRecord(state, 'jewelry', pieceId), selectToday(state)),
    ])
  );
  return dispatch(
    changeCheck(locationId, ({ ticks, notSeenIds }, state) => ({
      ticks: { ...ticks, [pieceId]: selectToday(state) },
      notSeenIds: notSeenIds.filter(id => id !== pieceId),
    }))
  );
};

/** Goes back from the list of pieces not seen to the ticks. */
const reopen = locationId => changeCheck(locationId, ({ ticks }) => ({ ticks }));

const forget = locationId => changeCheck(locationId, () => null);

export const LocationCheckActions = { toggle, finish, markFound, reopen, forget };
