import { compareAscending, localDayOf } from '../../utilities';

/** One appraisal. A piece's latest is what forms and spreadsheets call its appraised value. */
export const APPRAISAL_FIELDS = [
  { key: 'appraisedValue', kind: 'money' },
  { key: 'appraisalDate', kind: 'roughDate' },
  { key: 'appraiser', kind: 'text', suggests: 'appraiser' },
];

export const STORED_APPRAISAL_FIELDS = [
  ...APPRAISAL_FIELDS,
  { key: 'enteredDate', kind: 'date', isBookkeeping: true },
];

export const APPRAISALS_FIELD = { key: 'appraisals', kind: 'rows', fields: APPRAISAL_FIELDS };

export const NEW_APPRAISAL_FIELDS = APPRAISAL_FIELDS.map(field =>
  field.kind === 'money' ? { ...field, isRequired: true } : field
);

const laterOf = (a, b) => (a > b ? a : b);

/**
 * The day by which each appraisal is sorted: its date, or else the day it was entered. An imported
 * appraisal, or one from format 1, may have neither. It then takes the latest day among those
 * without an `enteredDate` that are listed before it. If that makes it the latest of them, its day
 * is at least the day on which its piece was added.
 */
const rankDaysOf = ({ appraisals, createdAt }) => {
  let topAt;
  let topDay = '';
  const days = appraisals.map(({ appraisalDate, enteredDate }, at) => {
    if (enteredDate) return appraisalDate ?? enteredDate;
    const day = appraisalDate ?? topDay;
    if (day >= topDay) [topAt, topDay] = [at, day];
    return day;
  });
  if (createdAt && topAt !== undefined && !appraisals[topAt].appraisalDate) {
    days[topAt] = laterOf(topDay, localDayOf(createdAt));
  }
  return days;
};

/** Each as `{ appraisal, day }`, oldest first. Those of one day stay in the order entered. */
export const rankedAppraisalsOf = piece =>
  piece.appraisals
    ? rankDaysOf(piece)
        .map((day, at) => ({ appraisal: piece.appraisals[at], day, at }))
        .sort((a, b) => compareAscending(a.day, b.day) || a.at - b.at)
    : [];

export const latestAppraisalOf = piece =>
  piece.appraisals?.length > 1 ? rankedAppraisalsOf(piece).pop().appraisal : piece.appraisals?.[0];

export const appraisedValueOf = piece => latestAppraisalOf(piece)?.appraisedValue;

/** The latest appraisal, if it has no date and so may wrongly count in place of a dated one. */
export const undatedLatestOf = piece => {
  const latest = latestAppraisalOf(piece);
  const hasDate = appraisal => appraisal.appraisalDate !== undefined;
  return latest && !hasDate(latest) && piece.appraisals.some(hasDate) ? latest : undefined;
};

/** Adds an appraisal, unless the piece has one with its id, as it does when a form is saved twice. */
export const withAppraisal = (piece, appraisal, today) => {
  const earlier = piece.appraisals ?? [];
  if (earlier.some(({ id }) => id === appraisal.id)) return piece;
  return { ...piece, appraisals: [...earlier, { ...appraisal, enteredDate: today }] };
};

/** Marks the appraisals that `stored` does not have as entered today. */
export const withEnteredDates = (piece, stored, today) => ({
  ...piece,
  appraisals: piece.appraisals?.map(appraisal =>
    stored?.appraisals?.some(({ id }) => id === appraisal.id)
      ? appraisal
      : { enteredDate: today, ...appraisal }
  ),
});
