import { randomUUID } from 'node:crypto';

import {
  ConflictActions,
  JewelryActions,
  LabelActions,
  LookActions,
  RecordActions,
} from '../../src/actions';
import { cellsOf, IMPORT_ANSWERS_SETTING_ID } from '../../src/records';
import {
  selectImportedConflicts,
  selectKeptUndo,
  selectLabels,
  selectPieces,
} from '../../src/selectors';
import { commitEdits } from '../../src/store';
import { backUp, restore } from '../support/backups';
import { aPiece } from '../support/headlessApp';
import { aLabel, aLook, formOver } from '../support/records';
import { withSheets } from '../support/spreadsheets';
import { createMemoryCloud } from './memoryCloud';
import { startSyncedApp, syncInTurn } from './syncedApp';

const [RING, CUFF] = [randomUUID(), randomUUID()];

let a;
let fresh;
let exported;

const contentOn = app =>
  Object.fromEntries(
    app
      .select(selectPieces)
      .map(piece => [piece.id, cellsOf({ ...piece, sheetFingerprints: undefined })])
  );
const locationsOn = app => app.select(selectLabels).location.list.map(({ name }) => name);

const STEPS = {
  sync: () => syncInTurn(fresh, a, fresh),
  undo: () => fresh.dispatch(RecordActions.undoKept()),
  import: () => fresh.importSheet(exported),
  restore: async () => restore(fresh, await backUp(a)),
};

beforeEach(async () => {
  const account = new Map();
  a = withSheets(await startSyncedApp(createMemoryCloud(account)));
  await a.device.photos.writeBytes('front.jpg', Uint8Array.of(1));
  await a.put(
    aLabel('location', 'Safe'),
    aPiece(RING, {
      name: 'Ring',
      locationId: 'Safe',
      purchasePrice: 25000,
      photos: [{ id: 'front', fileName: 'front.jpg' }],
      gemstones: [{ id: 'ruby', type: 'Ruby', count: 2 }],
      appraisals: [{ id: 'first', appraisedValue: 30000, appraisalDate: '2020' }],
    }),
    aPiece(CUFF, { name: 'Cuff', giftFrom: 'Oma', otherGivers: ['Opa'], story: 'From Wien' })
  );
  exported = await a.exportText();
  await a.put(aPiece(CUFF, { name: 'Cuff', notes: 'Written after the export' }));
  await a.sync();
  const time = a.device.time + 9000;
  fresh = withSheets(await startSyncedApp(createMemoryCloud(account), { time }));
  await STEPS.import();
});

describe('a new phone that has imported A’s export', () => {
  test.each([
    'sync',
    'undo, sync',
    'sync, undo, sync',
    'undo, import, sync',
    'restore',
    'undo, restore',
    'restore, undo',
  ])('has the real pieces and no copy after %s', async steps => {
    const real = contentOn(a);
    for (const step of steps.split(', ')) await STEPS[step]();
    for (const app of [a, fresh]) {
      expect([contentOn(app), locationsOn(app), app.conflicts()]).toEqual([real, ['Safe'], []]);
      expect(await app.device.photos.list()).toEqual(['front.jpg']);
    }
  });

  test('adds to the real piece what she added to the imported one, with no copy', async () => {
    await fresh.dispatch(JewelryActions.save(formOver(fresh.find('jewelry', RING), { size: '6' })));
    await fresh.dispatch(JewelryActions.addPhotos(RING, ['back.jpg']));
    await STEPS.sync();
    const { size, photos } = a.find('jewelry', RING);
    expect([size, photos.map(({ id }) => id), a.conflicts()]).toEqual([
      '6',
      ['front', 'back.jpg'],
      [],
    ]);
  });

  test('clears no real piece’s location by deleting the one that the import made', async () => {
    await fresh.dispatch(LabelActions.remove('location', fresh.find('jewelry', RING).locationId));
    await STEPS.sync();
    expect([fresh.find('jewelry', RING).locationId, a.conflicts()]).toEqual(['Safe', []]);
  });
});

describe('the rows of an imported piece', () => {
  const RUBY = { id: 'ruby', type: 'Ruby', count: 2 };
  const ringOn = app => app.find('jewelry', RING);
  const editStones = (app, change) =>
    app.put({ type: 'jewelry', id: RING, gemstones: change(ringOn(app).gemstones) });
  const copiedStones = () => a.conflicts().flatMap(({ record }) => record.gemstones);

  test.each([
    ['a carat', { carat: 1.5 }, []],
    ['its stone', { type: 'Garnet' }, [{ id: 'ruby', type: 'Ruby' }]],
  ])('are the real rows, also after %s is edited', async (_, edited, copied) => {
    await editStones(fresh, ([row]) => [{ ...row, ...edited }]);
    await STEPS.sync();
    expect([ringOn(a).gemstones, copiedStones()]).toEqual([[{ ...RUBY, ...edited }], copied]);
    expect([ringOn(fresh), ringOn(a).appraisals.length]).toEqual([ringOn(a), 1]);
  });

  test.each(['real', 'imported'])('stay removed from the %s piece, with a copy', async side => {
    await editStones(side === 'real' ? a : fresh, () => undefined);
    await syncInTurn(a, fresh, a);
    expect([ringOn(a).gemstones, ringOn(fresh).gemstones]).toEqual([undefined, undefined]);
    expect(copiedStones()).toMatchObject([{ type: 'Ruby', count: 2 }]);
  });

  test('are added only where the real piece has none like them', async () => {
    const [id, opal] = [randomUUID(), { id: 'opal', type: 'Opal', count: 1 }];
    const appraisals = [{ id: 'old', appraisedValue: 100, appraisalDate: '2020' }];
    await a.put(aPiece(id, { name: 'Pin', gemstones: [RUBY, opal], appraisals }));
    await fresh.importSheet(
      `ID,Name,Gemstones,Appraised value,Appraisal date\n${id},Pin,Opal; ruby×2 0.5; Ruby,9,2024\n`
    );
    await syncInTurn(a, fresh, a);
    expect(a.find('jewelry', id)).toMatchObject({
      gemstones: [{ ...RUBY, carat: 0.5 }, opal, { type: 'Ruby', count: 1 }],
      appraisals: [{ appraisalDate: '2020' }, { appraisalDate: '2024' }],
    });
  });

  test('agree between two imports of one sheet, as do its fingerprints', async () => {
    const sheet = 'Name,Gemstones,Appraised value\nPin,Ruby; Ruby×2; Opal,90\n';
    await a.importSheet(sheet);
    await fresh.importSheet(sheet);
    await syncInTurn(a, fresh, a);
    const pins = a.select(selectPieces).filter(({ name }) => name === 'Pin');
    expect(pins.map(pin => [pin.gemstones.length, pin.appraisals.length])).toEqual([[3, 1]]);
    expect(a.conflicts()).toEqual([]);
  });
});

test('imported values that lose are kept, and can all be taken at once and undone', async () => {
  await a.put(
    aPiece(CUFF, { name: 'Silver cuff', story: undefined }),
    aPiece(RING, { name: 'Ring', gemstones: [{ id: 'ruby', type: 'Ruby', count: 3 }] })
  );
  await syncInTurn(a, fresh, a);
  const valuesOn = app => {
    const [{ name, story }, { gemstones }] = [CUFF, RING].map(id => app.find('jewelry', id));
    return [name, story, gemstones[0].count, app.select(selectImportedConflicts).length];
  };
  expect(valuesOn(a)).toEqual(['Silver cuff', undefined, 3, 3]);
  const changes = await a.dispatch(ConflictActions.restore(a.select(selectImportedConflicts)));
  await syncInTurn(a, fresh);
  expect(valuesOn(fresh)).toEqual(['Cuff', 'From Wien', 2, 0]);
  await a.dispatch(RecordActions.undo(changes));
  expect([valuesOn(a).slice(0, 3), a.conflicts().length]).toEqual([
    ['Silver cuff', undefined, 3],
    3,
  ]);
});

test('answers that two devices remember merge one by one, with no copy, and Undo takes them back', async () => {
  const answersOn = app => app.find('setting', IMPORT_ANSWERS_SETTING_ID).importAnswers;
  const remember = (app, answers) => {
    const importAnswers = Object.entries(answers).map(([id, answer]) => ({ id, answer }));
    const setting = { type: 'setting', id: IMPORT_ANSWERS_SETTING_ID, importAnswers };
    const edits = [setting, aPiece(randomUUID(), { purchasePrice: 100 })];
    return app.dispatch(commitEdits(() => edits, { isImport: true, keepUndo: {} }));
  };
  const expectOnBoth = async answers => {
    await syncInTurn(a, fresh, a);
    [a, fresh].forEach(app => {
      const found = Object.fromEntries(answersOn(app).map(({ id, answer }) => [id, answer]));
      expect([found, app.conflicts()]).toEqual([answers, []]);
    });
  };
  await remember(a, { cost: 'price', worth: 'appraisal' });
  await remember(fresh, { cost: 'notes', box: 'location' });
  const merged = { cost: 'price', worth: 'appraisal', box: 'location' };
  await expectOnBoth(merged);
  await remember(fresh, { ...merged, cost: 'notes' });
  await expectOnBoth({ ...merged, cost: 'notes' });
  await STEPS.undo();
  await expectOnBoth(merged);
});

test('Undo after a restart spares what has been edited or worn, and its labels', async () => {
  await fresh.importSheet('Name,Location\nPin,Tray\nClip,Box\nTiara,Bank\n');
  const idOf = name => fresh.select(selectPieces).find(piece => piece.name === name).id;
  await fresh.put(
    { type: 'jewelry', id: idOf('Pin'), size: '6' },
    aLook('gala', '2025-12-31', [idOf('Clip')])
  );
  const app = await fresh.relaunch();
  expect(await app.dispatch(RecordActions.undoKept())).toEqual({
    removed: 1,
    spared: 2,
    reverted: 0,
  });
  const names = app.select(selectPieces).map(({ name }) => name);
  expect(names.sort()).toEqual(['Clip', 'Cuff', 'Pin', 'Ring']);
  expect([locationsOn(app), app.select(selectKeptUndo)]).toEqual([
    ['Box', 'Safe', 'Tray'],
    undefined,
  ]);
});

test('Undo spares a piece that was worn on another device meanwhile, with its location', async () => {
  await fresh.importSheet('Name,Location\nPin,Tray\nClip,Box\n');
  await STEPS.sync();
  const clip = a.select(selectPieces).find(({ name }) => name === 'Clip');
  await a.dispatch(LookActions.wearToday(clip.id));
  await STEPS.undo();
  await STEPS.sync();
  [a, fresh].forEach(app => {
    const names = app.select(selectPieces).map(({ name }) => name);
    expect(names.sort()).toEqual(['Clip', 'Cuff', 'Ring']);
    expect([locationsOn(app), app.conflicts()]).toEqual([['Box', 'Safe'], []]);
  });
});
