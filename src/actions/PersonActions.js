import { JEWELRY_FIELDS } from '../records';
import { selectPieces } from '../selectors';
import { foldText, memoizeByValue } from '../utilities';
import { commitForm } from './commitEdits';

const PERSON_FIELDS = JEWELRY_FIELDS.filter(field => field.suggests === 'person');
const NAME_FIELDS = [{ ...PERSON_FIELDS[0], key: 'name', isRequired: true }];

/** Renames a person as giver, recipient and buyer. Another person's name merges the two. */
const rename = (personKey, text) =>
  commitForm(NAME_FIELDS, { values: { name: text } }, (state, { name }) => {
    const isThisPerson = memoizeByValue(person => !!person && foldText(person) === personKey);
    return selectPieces(state).flatMap(piece => {
      const renamed = PERSON_FIELDS.filter(({ key }) => isThisPerson(piece[key]));
      if (renamed.length === 0) return [];
      return { ...piece, ...Object.fromEntries(renamed.map(({ key }) => [key, name])) };
    });
  });

export const PersonActions = { rename };
