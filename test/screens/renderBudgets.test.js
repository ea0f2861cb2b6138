import { largeCollection } from '../support/largeCollection';
import { countRenders } from '../support/renderCounts';
import { control, fill, openApp, settle, tap } from '../support/screenApp';

/** The most components that may render for each interaction. */
const BUDGETS = {
  keystroke: 200,
  menu: 110,
  filter: 190,
  checkTick: 180,
  formKeystroke: 30,
  save: 400,
  sort: 200,
  openPiece: 360,
  pickerTick: 75,
};

test('each main interaction renders no more components than its budget', async () => {
  await openApp({ records: largeCollection(40) });
  const counts = {};
  const count = async (name, interact) => {
    // Whatever the step before has left for later is not counted.
    await settle(700);
    counts[name] = await countRenders(interact);
  };
  const countTap = async (name, target) => {
    await control(target);
    await count(name, () => tap(target));
  };
  const countTyping = (name, label, value) =>
    count(name, () => fill({ [label]: value }).then(() => settle()));

  await countTyping('keystroke', 'Search', 'jade');
  await tap('Clear search');
  await countTap('menu', 'Location');
  await countTap('filter', /^Safe/);
  await tap('Check this location');
  await countTap('checkTick', /^Jade 2\b/);
  await tap('Back', /^Clear filter Safe/, 'Add jewelry');
  await fill({ Name: 'Lock' });
  await countTyping('formKeystroke', 'Name', 'Locke');
  await countTap('save', 'Save');
  await tap('Sort');
  await countTap('sort', 'Name');
  await countTap('openPiece', /^émeraude 1\b/);
  await tap('Back', 'Looks', 'Add look', 'Choose pieces');
  await countTap('pickerTick', /^Locke/);

  const overBudget = Object.entries(counts).filter(([name, number]) => number > BUDGETS[name]);
  expect(overBudget).toEqual([]);
  expect(Math.min(...Object.values(counts))).toBeGreaterThan(0);
});
