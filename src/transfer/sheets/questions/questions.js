import { hashOfText } from '../../../records';

const CELLS_SHOWN = 3;

/** The id under which an answer is stored. A question's own id holds the user's text. */
export const storedIdOf = id => hashOfText(id);

/**
 * Gathers the questions of one import. `given` holds the answers of this preview by question id, and
 * `stored` those of earlier imports, as the setting's rows.
 *
 * `ask` notes a question and gives its answer, which is `harmless` until the user has chosen one of
 * its `options`. Questions with one `groupId` are shown and answered as one. One that
 * `isDerived` is answered through other ids, or holds for this preview only, and is not remembered.
 */
export const createQuestions = (given, stored = []) => {
  const remembered = new Map(stored.map(({ id, answer }) => [id, answer]));
  const groups = new Map();
  const rememberedAnswerOf = id =>
    remembered.size > 0 ? remembered.get(storedIdOf(id)) : undefined;

  const ask = ({ id, groupId = id, cells = [], harmless, ...question }) => {
    const [now, earlier] = [given[id], rememberedAnswerOf(id)].map(answer =>
      question.options.includes(answer) ? answer : undefined
    );
    const value = now ?? earlier ?? harmless;
    const key = `${groupId} ${earlier}`;
    if (!groups.has(key)) {
      const values = new Map();
      groups.set(key, {
        answersFor: answer => Object.fromEntries([...values.keys()].map(one => [one, answer])),
        isRemembered: !!earlier,
        isAnswered: !!(now ?? earlier),
        ...{ ...question, key, value, values, cells: [] },
      });
    }
    const group = groups.get(key);
    if (!group.values.has(id))
      group.cells.push(...cells.slice(0, CELLS_SHOWN - group.cells.length));
    if (group.value !== value) group.value = undefined;
    group.values.set(id, value);
    return value;
  };

  /** Importing accepts what the preview showed, but an ignored proposal is asked about again. */
  const answersToRemember = () => {
    const accepted = [...groups.values()]
      .filter(
        ({ value, proposal, isDerived }) => value && !isDerived && (!proposal || proposal === value)
      )
      .flatMap(({ values }) => [...values]);
    return new Map([...accepted, ...Object.entries(given)]);
  };

  return {
    ask,
    hasAnswers: remembered.size + Object.keys(given).length > 0,
    givenAnswerOf: id => given[id],
    answerOf: id => given[id] ?? rememberedAnswerOf(id),
    list: () => [...groups.values()],
    answersToRemember,
  };
};
