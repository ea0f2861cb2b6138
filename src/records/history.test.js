import { appraisedValueOf } from './appraisals';
import { gainOf } from './jewelry';
import { historyOf } from './history';

const appraisal = (appraisedValue, appraisalDate) => ({ appraisedValue, appraisalDate });

test('a story runs in date order, from an undated arrival to an undated departure', () => {
  const story = historyOf({
    status: 'given',
    givenTo: 'Niece',
    giftFrom: 'Grandmother',
    appraisals: [appraisal(900, '2020-05-04'), appraisal(500, '1927')],
  });
  expect(story.map(({ kind, date }) => [kind, date])).toEqual([
    ['received', undefined],
    ['appraised', '1927'],
    ['appraised', '2020-05-04'],
    ['given', undefined],
  ]);
  expect(historyOf({ status: 'owned' })).toEqual([]);
});

test('the appraised value is the latest by date, or else the last entered', () => {
  const valueOf = (...appraisals) => appraisedValueOf({ appraisals });
  expect(valueOf(appraisal(900, '2020-05-04'), appraisal(500, '1999'))).toBe(900);
  expect(valueOf(appraisal(900, '2020-05-04'), appraisal(700))).toBe(700);
  expect(valueOf(appraisal(900, '2025'), appraisal(700), appraisal(100, '1999'))).toBe(700);
  expect(valueOf()).toBeUndefined();
});

test('a gain needs both amounts, and a gift never cost 0', () => {
  expect(gainOf({ purchasePrice: 20000, soldAmount: 35000 })).toBe(15000);
  expect(gainOf({ purchasePrice: 20000, soldAmount: 0 })).toBe(-20000);
  expect(gainOf({ purchasePrice: 20000 })).toBeUndefined();
  expect(gainOf({ giftFrom: 'Aunt', soldAmount: 100 })).toBeUndefined();
  expect(gainOf({ giftFrom: 'Aunt', purchasePrice: 0, soldAmount: 100 })).toBeUndefined();
});

test('where dates leave the order open, a piece arrives before it is appraised and leaves', () => {
  const story = historyOf({
    status: 'given',
    purchaseDate: '2024-10-05',
    givenDate: '2024',
    appraisals: [appraisal(900)],
  });
  expect(story.map(event => event.kind)).toEqual(['bought', 'appraised', 'given']);
});
