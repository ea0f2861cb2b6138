import { startSheetApp } from '../../../../test/support/spreadsheets';

let app;
beforeAll(async () => {
  app = await startSheetApp();
});
afterAll(() => app.close());

const withSuggestions = lines => app.preview(lines.join('\n'), { takesProposals: true });
const withCell = (heading, cell) => withSuggestions([`Item,Price,${heading}`, `Band,90,"${cell}"`]);

test.each([
  ['Notes', 'SOLD at a gold party for $310', 'sold'],
  ['Notes', 'Already gave it to Kay', 'given'],
  ['Notes', 'Stolen June 2019', 'lost'],
  ['Notes', 'Melted down', 'remade'],
  ['Sold?', 'Yes, to Ann', 'sold'],
  ['Sold?', '$55', 'sold'],
])('under %s, "%s" is suggested as %s', async (heading, cell, status) => {
  expect((await withCell(heading, cell)).pieces).toMatchObject([{ status }]);
});

test.each([
  ['Notes', 'man who sold it to us'],
  ['Notes', 'Sold to me as platinum'],
  ['Notes', 'matching earrings were sold'],
  ['Notes', 'Given to Mom by Dad'],
  ['Notes', 'Given for my 21st'],
  ['Notes', 'lost its shine'],
  ['Notes', 'missing 2 rhinestones'],
  ['Notes', 'Lost in 2019, found in the car'],
  ['Notes', 'Xmas present to Mom'],
  ['Notes', 'Birthday gift for Ann'],
  ['Notes', 'gift to myself'],
  ['Status', 'Sold?'],
  ['Sold?', 'Listed'],
])('under %s, "%s" is asked about with no suggestion', async (heading, cell) => {
  const plan = await withCell(heading, cell);
  expect(plan.questions).toMatchObject([{ cells: [cell], proposal: undefined }]);
  expect(plan.pieces).toMatchObject([{ status: 'owned' }]);
});

test.each([
  ['Things I sold', 'sold'],
  ['Pieces Ann sold me:', 'owned'],
])('the suggestions make a piece under the heading "%s" %s', async (title, status) => {
  const plan = await withSuggestions(['Item,Price', 'Cuff,40', title, 'Band,90']);
  expect(plan.pieces.at(-1)).toMatchObject({ name: 'Band', status });
});

test('a field that two headings hint at is suggested for neither', async () => {
  const plan = await withSuggestions([
    'Item,Price,Maker,Valuation gain,Probate valuation',
    'Band,90,Ola,30,120',
  ]);
  expect(plan.questions.map(({ value }) => value)).toEqual(['toNotes', 'toNotes']);
});

test.each([
  ['sellers', ['Seller,Listing,Price', 'Ola,Agate knot,90', 'Kay,Garnet heart,40']],
  ['codes', ['Cat. no.,Listing,Price', 'B1,Agate knot,90', 'IONA', 'B4,Garnet heart,40']],
])('a column of %s is not suggested for the names ahead of a better one', async (_, lines) => {
  const { pieces } = await withSuggestions(lines);
  expect(pieces.map(({ name }) => name)).toEqual(['Agate knot', 'Garnet heart']);
});
