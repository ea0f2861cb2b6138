import { DATED_NOTE_FIELDS, DATED_NOTES_FIELD, withRow } from '../records';
import { changeByIds, commitForm, DROP_DRAFT } from '../store';
import { removeRow, saveRow } from './saveRow';

/** The form's id is the note's, so a second save of one form adds nothing. */
const add = (pieceId, { id, values }) =>
  commitForm(
    DATED_NOTE_FIELDS,
    { values },
    (state, note) =>
      changeByIds(state, 'jewelry', [pieceId], piece =>
        withRow(piece, DATED_NOTES_FIELD, { ...note, id })
      ),
    DROP_DRAFT
  );

const edit = (pieceId, note, { values }) => saveRow(pieceId, DATED_NOTES_FIELD, note, values);

const remove = (pieceId, noteId) => removeRow(pieceId, DATED_NOTES_FIELD, noteId);

export const DatedNoteActions = { add, edit, remove };
