import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { PaperActions } from '.';

test('papers are removed one at a time, and the last leaves no empty list', async () => {
  const app = await startHeadlessApp();
  const papers = ['receipt', 'certificate'].map(id => ({ id, fileName: `${id}.pdf`, title: id }));
  await app.put(aPiece('A', { papers }));

  await app.dispatch(PaperActions.remove('A', 'receipt'));
  expect(app.find('jewelry', 'A').papers).toEqual([papers[1]]);
  await app.dispatch(PaperActions.remove('A', 'certificate'));
  expect(app.find('jewelry', 'A').papers).toBeUndefined();
  await app.close();
});
