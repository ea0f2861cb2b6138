export const PAPER_TITLE_FIELD = { key: 'title', kind: 'text', isRequired: true, maxLength: 80 };

/** Receipts, certificates and appraisals, each kept as the file that it came in. */
export const PAPERS_FIELD = {
  key: 'papers',
  kind: 'rows',
  fields: [{ key: 'fileName', kind: 'fileName', isRequired: true }, PAPER_TITLE_FIELD],
};
