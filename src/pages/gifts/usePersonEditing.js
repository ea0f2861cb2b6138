import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { PersonActions } from '../../actions';
import { useEditGuard, useTask } from '../../hooks';
import { joinWithAnd, splitName } from '../../records';
import { countMentions, selectPerson, selectPool } from '../../selectors';
import { foldText, tidyLine } from '../../utilities';
import { useDialogs } from '../../widgets';

const ONE_NAME_FIELDS = ['givenTo', 'meantFor', 'soldTo', 'stays'];
const SEVERAL_NAME_FIELDS = ['giftFrom', 'people'];

const wordsOf = ({ key }) => key.split(/[\s.,:;]+/).filter(Boolean);

/** The share of two names' words that both have. Another spelling of one person scores highest. */
const likeness = (a, b) => {
  const all = new Set([...wordsOf(a), ...wordsOf(b)]);
  return wordsOf(a).filter(word => wordsOf(b).includes(word)).length / (all.size || 1);
};

/** A few short names joined by "and" are worth offering to split. A title with a comma is not. */
const likelyNamesIn = name => {
  const names = splitName(name);
  const isJoined = /\sand\s|[&+]/i.test(name) && names.length > 1;
  return isJoined && names.every(part => part.split(' ').length <= 3) ? names : undefined;
};

/** `rename`, `merge` and `split` for a person's page, which then follows them to their new name. */
export const usePersonEditing = person => {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const store = useStore();
  const { choose, confirm, prompt } = useDialogs();
  const { run } = useTask();
  const guard = useEditGuard();

  const mentionsOf = key => [...countMentions(store.getState(), key)].sort((a, b) => b[1] - a[1]);
  const listMentions = mentions =>
    joinWithAnd(mentions.map(([role, count]) => t(`mentions.${role}`, { count })));
  const runAndFollow = async (name, action, options) => {
    const outcome = await run(action, options);
    if (outcome.isDone) navigation.setParams({ personKey: foldText(name), formerKey: person.key });
    return outcome;
  };

  const mergeOnceSure = async (dropped, { key, name }) => {
    const lines = [dropped, { key, name }].map(one =>
      t('people.mentions', { name: one.name, mentions: listMentions(mentionsOf(one.key)) })
    );
    const isSure = await confirm({
      title: t('people.mergeQuestion', { name }),
      message: [...lines, t('people.mergeHint', { name })].join('\n\n'),
      confirmLabel: t('common:merge'),
    });
    const notice = t('people.merged', { name });
    if (isSure) await runAndFollow(name, PersonActions.rename(dropped.key, name), { notice });
  };

  const rename = async () => {
    const answer = await prompt({
      title: t('common:rename'),
      message: t('people.renameHint'),
      label: t('fields:labels.name'),
      initialText: person.name,
      submit: async text => {
        const [name, key] = [tidyLine(text), foldText(text)];
        if (key !== person.key && mentionsOf(key).length > 0) {
          return { value: { namesake: selectPerson(store.getState(), key) ?? { key, name } } };
        }
        const options = { notice: t('people.renamed', { name }), isQuiet: true };
        return runAndFollow(name, PersonActions.rename(person.key, name), options);
      },
    });
    if (answer?.namesake) await mergeOnceSure(person, answer.namesake);
  };

  const merge = async () => {
    const others = selectPool('keeper')(store.getState())
      .filter(other => other.key !== person.key)
      .map(other => ({ ...other, score: likeness(other, person) }))
      .sort((a, b) => b.score - a.score);
    const chooseAmong = async (title, list) => {
      const options = list.map(({ key, name }) => ({ value: key, label: name }));
      const message = list.length === 0 ? t('people.nobodyElse') : undefined;
      const chosen = await choose({ title, message, options });
      return list.find(({ key }) => key === chosen);
    };

    const other = await chooseAmong(t('people.samePerson'), others);
    const kept = other && (await chooseAmong(t('people.keepName'), [other, person]));
    if (kept) await mergeOnceSure(kept === other ? person : other, kept);
  };

  const split = () => {
    const staying = mentionsOf(person.key).filter(([role]) => ONE_NAME_FIELDS.includes(role));
    const keeps = staying.length > 0 && t('people.splitKeeps', { mentions: listMentions(staying) });
    return prompt({
      title: t('people.split'),
      message: [t('people.splitHint'), keeps].filter(Boolean).join(' '),
      label: t('people.splitLabel'),
      initialText: splitName(person.name).join('\n'),
      confirmLabel: t('people.splitConfirm'),
      input: { multiline: true, selectTextOnFocus: false, onSubmitEditing: undefined },
      submit: async text => {
        const names = text.split('\n').map(tidyLine).filter(Boolean);
        if (new Set(names.map(foldText)).size < 2) return { error: t('people.splitNeedsTwo') };
        const notice = t('people.splitDone', { names: joinWithAnd(names) });
        const action = PersonActions.split(person.key, names);
        return runAndFollow(names[0], action, { notice, isQuiet: true });
      },
    });
  };

  return {
    rename: guard(rename),
    merge: guard(merge),
    split: guard(split),
    canSplit: () => mentionsOf(person.key).some(([role]) => SEVERAL_NAME_FIELDS.includes(role)),
    likelyNames: likelyNamesIn(person.name),
  };
};
