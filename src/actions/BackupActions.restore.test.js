import { backUp, restore } from '../../test/support/backups';
import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { createNodeDevice } from '../../test/support/nodeDevice';
import { aLook } from '../../test/support/records';
import { withSheets } from '../../test/support/spreadsheets';
import { newTravelItem } from '../records';
import { selectConflicts, selectLive, selectPieces } from '../selectors';
import { SettingActions } from '.';

const NOON = Date.UTC(2026, 2, 14, 12);
const ID = '0f8fad5b-d9cb-469f-a165-70867728950e';
const RUBY = { id: 'g', type: 'Ruby', count: 1 };

const start = async time =>
  withSheets(await startHeadlessApp({ device: createNodeDevice({ time }) }));
const ring = fields => ({ type: 'jewelry', id: ID, ...fields });

let app;
beforeEach(async () => {
  app = await start(NOON);
  await app.device.photos.writeBytes('front.jpg', Uint8Array.of(1));
  const photos = [{ id: 'front', fileName: 'front.jpg', caption: 'Front' }];
  await app.put(aPiece(ID, { name: 'Ring', notes: 'Old', gemstones: [RUBY], photos }));
});

describe('an export that is newer than the backup, on a new phone', () => {
  let bytes;
  let fresh;
  beforeEach(async () => {
    bytes = await backUp(app);
    const appraisals = [{ id: 'a', appraisedValue: 90000, appraisalDate: '2026-01-02' }];
    const sale = { status: 'sold', soldDate: '2026-03-01', soldAmount: 5000 };
    await app.put(ring({ appraisals, serialNumber: 'S1', notes: 'New', ...sale }));
    fresh = await start(NOON + 5000);
    await fresh.importSheet(await app.exportText());
  });

  test.each([
    ['sheet', { notes: 'New', status: 'sold', soldAmount: 5000 }, 0],
    ['backup', { notes: 'Old', status: 'owned' }, 0],
    [undefined, { notes: 'Old', status: 'owned' }, 2],
  ])('with the answer %s, keeps what only one side has', async (newerSide, fields, copyCount) => {
    const { displacedImports } = await restore(fresh, bytes, { newerSide });
    expect(displacedImports.map(({ cell }) => cell).sort()).toEqual(['notes', 'status']);
    expect(fresh.find('jewelry', ID)).toMatchObject({
      ...fields,
      serialNumber: 'S1',
      appraisals: [{ appraisedValue: 90000 }],
      gemstones: [{ type: 'Ruby' }],
      photos: [{ fileName: 'front.jpg' }],
    });
    expect(fresh.select(selectConflicts)).toHaveLength(copyCount);
    expect(await restore(fresh, bytes)).toMatchObject({
      displacedImports: [],
      changesAnything: false,
    });
  });
});

test('a detail that was cleared is offered, and comes back only if asked', async () => {
  await app.put(ring({ serialNumber: 'S1', otherGivers: ['Opa'], lastSeenDate: '2026-01-01' }));
  const bytes = await backUp(app);
  const before = app.find('jewelry', ID);
  const photos = [{ id: 'front', fileName: 'front.jpg' }];
  const cleared = { serialNumber: undefined, otherGivers: undefined, lastSeenDate: undefined };
  await app.put(ring({ ...cleared, photos, notes: 'New' }));

  const { offers } = await restore(app, bytes);
  expect(offers.map(({ group }) => group)).toEqual(['values', 'values', 'values']);
  expect(app.find('jewelry', ID).serialNumber).toBeUndefined();
  await restore(app, bytes, { bringBack: ['values'] });
  expect(app.find('jewelry', ID)).toMatchObject({
    serialNumber: 'S1',
    otherGivers: ['Opa'],
    photos: before.photos,
    notes: 'New',
  });
});

test('a piece comes back with a photo that was removed before it was deleted', async () => {
  const bytes = await backUp(app);
  await app.put(ring({ photos: undefined }));
  await app.put(ring({ deleted: true }));
  await app.device.photos.remove('front.jpg');
  await restore(app, bytes, { bringBack: ['jewelry'] });
  expect(app.find('jewelry', ID)).toMatchObject({ deleted: false, photos: [{ caption: 'Front' }] });
  expect(await app.device.photos.list()).toEqual(['front.jpg']);
});

test('the preview says that a backup changes the currency', async () => {
  await app.put(ring({ purchasePrice: 100 }));
  const other = await start(NOON + 5000);
  await restore(other, await backUp(app));
  await app.dispatch(SettingActions.setCurrency('EUR'));
  expect(await restore(other, await backUp(app))).toMatchObject({
    updated: 0,
    changesAnything: true,
    currencyChange: { from: 'USD', to: 'EUR', isMislabelled: true, hasAmounts: true },
  });
});

test('the preview does not count as added a piece or a location that a sheet has brought', async () => {
  const sheetWith = price => `Name,Price,Store,Location\nCuff,${price},Mall,Safe\nPin,5,Fair,Safe`;
  const [old, fresh] = [await start(NOON), await start(NOON + 5000)];
  await old.importSheet(sheetWith(80));
  await fresh.importSheet(sheetWith(90));
  const { added } = await restore(fresh, await backUp(old));
  expect(added).toMatchObject({ jewelry: 0, location: 0 });
  expect(fresh.select(selectPieces)).toHaveLength(2);
});

test('a row edited between two phones’ imports is one piece, which looks, lists and remakes still name', async () => {
  const sheet = 'Name,Price,Bought\nBand,95,2020-01-02\nPin,5,2021-03-04\nCuff,7,2022-05-06';
  const named = (phone, name) => phone.select(selectPieces).find(piece => piece.name === name);
  await app.importSheet(sheet);
  const fresh = await start(NOON + 5000);
  await fresh.importSheet(sheet.replace('95', '96').replace('Pin,5', 'Pin,6'));
  const [band, pin] = ['Band', 'Pin'].map(name => named(fresh, name));
  await fresh.put(
    aLook('gala', '2026-03-01', [band.id]),
    { ...newTravelItem(band.id, NOON), packed: true },
    { ...band, remadeFromIds: [pin.id] },
    { ...pin, status: 'remade', remadeIntoId: band.id }
  );

  const bytes = await backUp(app);
  await restore(fresh, bytes, { newerSide: 'sheet' });
  const [bandId, pinId] = ['Band', 'Pin'].map(name => named(app, name).id);
  expect(bandId).not.toBe(band.id);
  expect(fresh.select(selectPieces)).toHaveLength(4);
  expect(fresh.find('jewelry', bandId)).toMatchObject({
    purchasePrice: 9600,
    remadeFromIds: [pinId],
  });
  expect(fresh.find('jewelry', pinId)).toMatchObject({ status: 'remade', remadeIntoId: bandId });
  expect(fresh.find('look', 'gala').jewelryIds).toEqual([bandId]);
  expect(fresh.select(selectLive('travelItem'))).toMatchObject([
    { id: bandId, jewelryId: bandId, packed: true },
  ]);
  expect((await restore(fresh, bytes)).changesAnything).toBe(false);
});
