import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PersonActions } from '../../../actions';
import { useEditGuard, useFeedback } from '../../../hooks';
import { selectPeople } from '../../../selectors';
import { foldText, tidyLine } from '../../../utilities';
import { useDialogs } from '../../../widgets';
import { useSubmit } from '../../shared';

const wordsOf = ({ key }) => key.split(/[\s.,:;]+/).filter(Boolean);

/** The share of two names' words that both have. Another spelling of one person scores highest. */
const likeness = (a, b) => {
  const all = new Set([...wordsOf(a), ...wordsOf(b)]);
  return wordsOf(a).filter(word => wordsOf(b).includes(word)).length / (all.size || 1);
};

/** `rename` and `merge` for a person's page, which then follows them to their new name. */
export const usePersonRenaming = person => {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const { choose, prompt } = useDialogs();
  const { attempt, notify } = useFeedback();
  const submit = useSubmit();
  const guard = useEditGuard();
  const people = useSelector(selectPeople);

  const follow = (name, changes, isMerge) => {
    navigation.setParams({ personKey: foldText(name), formerKey: person.key });
    notify(t(isMerge ? 'merged' : 'renamed', { name: tidyLine(name) }), changes);
  };

  const rename = () =>
    prompt({
      title: t('common:rename'),
      message: t('renameHint'),
      label: t('fields:labels.name'),
      initialText: person.name,
      submit: async name => {
        const result = await submit(PersonActions.rename(person.key, name));
        const isMerge = foldText(name) !== person.key && people.has(foldText(name));
        if (result.value) follow(name, result.value.changes, isMerge);
        return result;
      },
    });

  const merge = async () => {
    const others = [...people.values()]
      .filter(other => other !== person)
      .map(other => ({ ...other, score: likeness(other, person) }))
      .sort((a, b) => b.score - a.score || b.uses - a.uses);
    const chooseAmong = async (title, list) =>
      people.get(
        await choose({
          title,
          options: list.map(({ key, name, uses }) => ({ value: key, label: name, count: uses })),
        })
      );

    const other = await chooseAmong(t('samePerson'), others);
    const kept = other && (await chooseAmong(t('keepName'), [other, person]));
    if (!kept) return;
    const result = await attempt(
      PersonActions.rename((kept === other ? person : other).key, kept.name)
    );
    if (result?.changes) follow(kept.name, result.changes, true);
  };

  return { rename: guard(rename), merge: people.size > 1 ? guard(merge) : null };
};
