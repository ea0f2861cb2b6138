import {
  fieldsNaming,
  isOwned,
  MEANT_FOR_FIELD,
  personMatcher,
  withPersonReplaced,
} from '../records';
import { selectAllRecords } from '../selectors';
import { changeByIds, commitForm } from '../store';

const NAMES_FIELDS = [{ key: 'name', kind: 'textList', isRequired: true }];

/**
 * Puts `names` in a person's place on every record, those in Recently deleted included. One name
 * renames, or merges with whoever has it; several split.
 */
const replace = (personKey, names) =>
  commitForm(
    NAMES_FIELDS,
    { values: { name: names } },
    (state, { name: readNames }) => {
      const isPerson = personMatcher(personKey);
      return selectAllRecords(state)
        .filter(record => fieldsNaming(record, isPerson).length > 0)
        .map(record => withPersonReplaced(record, isPerson, readNames));
    },
    { isIndirect: true }
  );

const rename = (personKey, name) => replace(personKey, [name]);

/** Says who should have these pieces, of those that are owned. A blank name means nobody. */
const setMeantFor = (ids, name) =>
  commitForm([MEANT_FOR_FIELD], { values: { meantFor: name } }, (state, { meantFor }) =>
    changeByIds(state, 'jewelry', ids, piece => (isOwned(piece) ? { ...piece, meantFor } : piece))
  );

export const PersonActions = { rename, split: replace, setMeantFor };
