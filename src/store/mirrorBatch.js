import { createAction } from '@reduxjs/toolkit';

import { EMPTY_TABLE, putInTables, RECORD_TYPES } from '../records';
import { prepareEntries, prepareJewelryList, selectTables } from '../selectors';
import { forEachSlice, letScreenDraw } from '../utilities';

/** A batch with more records than this would stall the screen if the store took it in one step. */
const MOST_RECORDS_AT_ONCE = 2000;

export const EMPTY_TABLES = Object.fromEntries(RECORD_TYPES.map(type => [type, EMPTY_TABLE]));

/** Its payload is a batch, with the `tables` that result from it. */
export const batchStored = createAction('Records/stored');

const putInSlices = async (tables, records) => {
  let next = tables;
  await forEachSlice(records, slice => {
    next = putInTables(next, slice);
  });
  return next;
};

const prepareList = async (state, records) => {
  await forEachSlice(records, prepareEntries);
  await letScreenDraw();
  prepareJewelryList(state);
  await letScreenDraw();
};

/** Makes the store hold a batch that the database has. It writes nothing, and runs in the write queue. */
export const mirrorBatch = batch => async (dispatch, getState) => {
  const { records = [], replacesEverything } = batch;
  let tables = replacesEverything ? EMPTY_TABLES : selectTables(getState());
  if (records.length > MOST_RECORDS_AT_ONCE) {
    tables = await putInSlices(tables, records);
    // A malformed piece must not stop a launch. It is mended once the store is filled.
    await prepareList({ ...getState(), records: tables }, records).catch(() => {});
  } else if (records.length > 0) tables = putInTables(tables, records);
  dispatch(batchStored({ ...batch, tables }));
};
