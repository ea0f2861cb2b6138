import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PersonActions } from '../../../actions';
import { useEditGuard, useFeedback } from '../../../hooks';
import { selectPeople } from '../../../selectors';
import { foldText, tidyLine } from '../../../utilities';
import { useDialogs } from '../../../widgets';
import { useSubmit } from '../../shared';

const sharedStart = (a, b) => {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length += 1;
  return length;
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

  const follow = (name, changes) => {
    const personKey = foldText(name);
    const isMerge = personKey !== person.key && people.has(personKey);
    navigation.setParams({ personKey, formerKey: person.key });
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
        if (result.value) follow(name, result.value.changes);
        return result;
      },
    });

  const merge = async () => {
    // Another spelling of this person most likely begins the same way.
    const options = [...people.values()]
      .filter(({ key }) => key !== person.key)
      .sort(
        (a, b) => sharedStart(b.key, person.key) - sharedStart(a.key, person.key) || b.uses - a.uses
      )
      .map(({ name, uses }) => ({ value: name, label: name, count: uses }));
    const name = await choose({ title: t('common:mergeInto'), message: t('mergeHint'), options });
    const result = name && (await attempt(PersonActions.rename(person.key, name)));
    if (result?.changes) follow(name, result.changes);
  };

  return { rename: guard(rename), merge: people.size > 1 ? guard(merge) : null };
};
