import { isSameValue } from '../utilities';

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

export const NEW_APPRAISAL_FIELDS = APPRAISAL_FIELDS.map(field =>
  field.kind === 'money' ? { ...field, isRequired: true } : field
);

/** The latest by date, and of equals the one entered last. An undated one entered after it wins. */
export const latestAppraisalOf = ({ appraisals }) => {
  let latest;
  let latestDate = '';
  appraisals?.forEach(appraisal => {
    if (appraisal.appraisalDate < latestDate) return;
    latest = appraisal;
    latestDate = appraisal.appraisalDate ?? latestDate;
  });
  return latest;
};

export const appraisedValueOf = piece => latestAppraisalOf(piece)?.appraisedValue;

/** Adds to the appraisals and never replaces one. The very same appraisal is not added twice. */
export const withAppraisal = (piece, appraisal) => {
  const earlier = piece.appraisals ?? [];
  const isKnown = earlier.some(other => isSameValue({ ...other, id: appraisal.id }, appraisal));
  return isKnown ? piece : { ...piece, appraisals: [...earlier, appraisal] };
};
