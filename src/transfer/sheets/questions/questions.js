import { hashOfText } from '../../../records';

export const CELLS_SHOWN = 3;

/** The id under which an answer is stored. A question's own id holds the user's text. */
export const storedIdOf = id => hashOfText(id);

const toPart = ([id, { question, value, inRow }]) => ({
  ...{ ...question, value, key: id, count: 1, isPart: true, rowText: inRow?.text },
  values: new Map([[id, value]]),
  answersFor: answer => ({ [id]: answer }),
});

// There may be a part for every row, so they are made only when they are shown.
const toListed = ({ ids, partsById, ofGroup, ...group }) => {
  const listParts = () => [...partsById].map(toPart);
  return {
    ...group,
    count: ids.size,
    ...(partsById.size > 1 && { listParts, ...ofGroup?.(listParts()) }),
  };
};

/**
 * Gathers the questions of one import. `given` holds the answers of this preview by question id, and
 * `stored` those of earlier imports, as the setting's rows.
 *
 * `ask` notes a question and gives its answer, which is `harmless` until the user has chosen one of
 * its `options`. Questions with one `groupId` are shown and answered as one. One that
 * `isDerived` is answered through other ids, or holds for this preview only, and is not remembered.
 *
 * A group is listed with the `count` of its different questions. One with several parts also has
 * `listParts()`, to answer them one by one, and its question's `ofGroup(parts)` may change how it is
 * shown. A question asked `inRow`, as `{ id, text }`, has a part for each row, and a row's own answer
 * outranks the answer for all rows.
 */
export const createQuestions = (given, stored = []) => {
  const remembered = new Map(stored.map(({ id, answer }) => [id, answer]));
  const groups = new Map();
  const rememberedAnswerOf = id =>
    remembered.size > 0 ? remembered.get(storedIdOf(id)) : undefined;

  const answersTo = (id, options) =>
    [given[id], rememberedAnswerOf(id)].map(answer =>
      options.includes(answer) ? answer : undefined
    );

  const ask = (question, inRow) => {
    const { id: ownId, groupId = ownId, cells = [], harmless } = question;
    const isRowAnswered = !!inRow && answersTo(inRow.id, question.options).some(Boolean);
    const id = isRowAnswered ? inRow.id : ownId;
    const [now, earlier] = answersTo(id, question.options);
    const value = now ?? earlier ?? harmless;
    const key = `${groupId} ${earlier}`;
    if (!groups.has(key)) {
      const values = new Map();
      groups.set(key, {
        answersFor: answer => Object.fromEntries([...values.keys()].map(one => [one, answer])),
        isRemembered: !!earlier,
        ...{ ...question, key, value, values, cells: [], ids: new Set(), partsById: new Map() },
      });
    }
    const group = groups.get(key);
    if (group.cells.length < CELLS_SHOWN && !group.cells.includes(cells[0]))
      group.cells.push(...cells.slice(0, CELLS_SHOWN - group.cells.length));
    if (group.value !== value) group.value = undefined;
    group.isAnswered ||= question.isAnswered ?? !!(now ?? earlier);
    group.hasRowAnswers ||= isRowAnswered;
    group.ids.add(ownId);
    group.values.set(id, value);
    group.partsById.set(inRow?.id ?? id, { question, value, inRow });
    return value;
  };

  /**
   * Importing accepts what the preview showed, but an ignored proposal is asked about again. So is a
   * value that was answered row by row, when another row has it.
   */
  const answersToRemember = () => {
    const accepted = [...groups.values()]
      .filter(({ isDerived, hasRowAnswers }) => !isDerived && !hasRowAnswers)
      .flatMap(({ values, proposal }) =>
        [...values].filter(([, value]) => value && (!proposal || proposal === value))
      );
    return new Map([...accepted, ...Object.entries(given)]);
  };

  return {
    ask,
    hasAnswers: remembered.size + Object.keys(given).length > 0,
    givenAnswerOf: id => given[id],
    answerOf: id => given[id] ?? rememberedAnswerOf(id),
    list: () => [...groups.values()].map(toListed),
    answersToRemember,
  };
};
