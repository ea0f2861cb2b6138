import { foldText, joinParts } from '../../../utilities';
import { FIELD_BY_KEY, TO_NOTES } from '../columns/columns';
import { hasSureStatus } from '../plan/pieceDraft';
import { DEPARTURES, DETAIL_KEYS, GIFT_MEANINGS, MOST_VALUES_OFFERED } from './meaningsInWords';

/** The field that holds this person or date for a piece that left in another way, if there is one. */
export const fieldForStatus = (field, status) => {
  if (!DEPARTURES.includes(field.topic) || !DEPARTURES.includes(status)) return field;
  const role = ['person', 'date'].find(one => DETAIL_KEYS[field.topic][one] === field.key);
  return FIELD_BY_KEY[DETAIL_KEYS[status][role]] ?? field;
};

/** Whether a cell in this field is all that says that its piece has left, or was a gift. */
const isOnlyEvidence = ({ key, topic }, draft, indexOf) => {
  const { piece } = draft;
  const { person } = DETAIL_KEYS[topic];
  // A person under a loose heading such as "To" is only a buyer because of this cell.
  const isSaidByPerson = key !== person && piece[person] && indexOf(person) !== undefined;
  if (piece[key] === undefined || isSaidByPerson) return false;
  return topic === 'gift' ? !piece.giftKind : !hasSureStatus(draft);
};

/**
 * The user can give a column only one field, but "Out" may date gifts as well as sales, and "From" may
 * also say "myself". This makes such a column's `meaningOf` ask about what each cell implies.
 */
export const withImpliedMeaningAsked = (meaningOf, column, indexOf, { questions }) => {
  const { field, heading } = column;
  const options = [...(field.topic === 'gift' ? GIFT_MEANINGS : DEPARTURES), TO_NOTES];
  const groupId = `implied/${column.id}/${field.topic}`;
  const nameIndex = indexOf('name');
  const asked = new Set();

  return (cell, cells) => {
    const meaning = meaningOf(cell, cells);
    if (meaning.ask) return meaning;
    const text = field.key === 'giftFrom' ? cell : joinParts(cells[nameIndex], cell);
    const id = `${groupId}/${foldText(text)}`;
    const answer = questions.answerOf(id) ?? field.topic;
    return {
      topic: [field.topic, TO_NOTES].includes(answer) ? undefined : answer,
      details: {},
      isForNotes: answer === TO_NOTES,
      isSettledBy: draft => answer === field.topic && !isOnlyEvidence(field, draft, indexOf),
      ask: () =>
        asked.add(id).size <= MOST_VALUES_OFFERED &&
        questions.ask({
          ...{ id, groupId, heading, options },
          ...{ kind: 'value', cells: [text], harmless: field.topic },
        }),
    };
  };
};
