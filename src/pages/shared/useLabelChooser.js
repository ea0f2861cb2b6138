import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { LabelActions } from '../../actions';
import { useTask } from '../../hooks';
import { selectLabels } from '../../selectors';
import { useDialogs } from '../../widgets';

/**
 * Asks the user to choose or add a label. Resolves to `{ id }`, with no id for "none". A form's new
 * label is stored only when the form is, so with `isForForm` its id is `{ name }`.
 */
export const useLabelChooser = ({ isForForm } = {}) => {
  const { t } = useTranslation();
  const { choose } = useDialogs();
  const store = useStore();
  const { run } = useTask();

  return async (type, currentId) => {
    const { list, byId } = selectLabels(store.getState())[type];
    const options = list.map(({ id, name }) => ({
      value: id,
      label: name,
      isSelected: id === byId.get(currentId)?.id,
    }));
    if (currentId?.name)
      options.unshift({ value: currentId, label: currentId.name, isSelected: true });
    const answer = await choose({
      title: t(`labels.${type}.one`),
      message: options.length === 0 ? t(`labels.${type}.hint`) : undefined,
      options:
        options.length > 0 ? [...options, { value: '', label: t(`labels.${type}.none`) }] : [],
      create: async name => {
        const action = (isForForm ? LabelActions.propose : LabelActions.create)(type, name);
        const { value: made, error } = await run(action, { isQuiet: true });
        return { value: isForForm ? made?.value : made?.id, error };
      },
    });
    return answer === undefined ? undefined : { id: answer || undefined };
  };
};
