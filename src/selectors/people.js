import { fieldsNaming, personMatcher } from '../records';
import { selectPeople } from './gifts';
import { selectAllRecords } from './records';
import { countUse } from './spellings';
import { selectPool } from './suggestions';

const ROLE_BY_FIELD = { otherGivers: 'giftFrom' };

/** A person as `{ key, name }`, even one known only as a buyer, a borrower or from a look. */
export const selectPerson = (state, personKey) =>
  selectPeople(state).get(personKey) ??
  selectPool('keeper')(state).find(({ key }) => key === personKey);

/**
 * How many records name a person, by the key of the field that does. Those in Recently deleted
 * count under `deleted`. It reads every record, so it is for a question and not for a render.
 */
export const countMentions = (state, personKey) => {
  const isPerson = personMatcher(personKey);
  const counts = new Map();
  selectAllRecords(state).forEach(record => {
    const roles = fieldsNaming(record, isPerson).map(key =>
      record.deleted ? 'deleted' : (ROLE_BY_FIELD[key] ?? key)
    );
    new Set(roles).forEach(role => countUse(counts, role));
  });
  return counts;
};
