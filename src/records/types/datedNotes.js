/** Something that happened to a piece, such as "Resized to 6". It is as private as Notes. */
export const DATED_NOTE_FIELDS = [
  { key: 'note', kind: 'text', isRequired: true, hint: 'datedNote' },
  { key: 'noteDate', kind: 'roughDate' },
];

export const DATED_NOTES_FIELD = { key: 'datedNotes', kind: 'rows', fields: DATED_NOTE_FIELDS };
