import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { LabelActions } from '../../actions';
import { selectLabels } from '../../selectors';
import { useDialogs } from '../../widgets';
import { useSubmit } from './useSubmit';

/** Asks for a label, which she may create. Resolves to `{ id }`, with no id for "none". */
export const useLabelChooser = () => {
  const { t } = useTranslation();
  const { choose } = useDialogs();
  const store = useStore();
  const submit = useSubmit();

  return async (type, currentId) => {
    const { list, byId } = selectLabels(store.getState())[type];
    const options = list.map(({ id, name }) => ({
      value: id,
      label: name,
      isSelected: id === byId.get(currentId)?.id,
    }));
    const answer = await choose({
      title: t(`labels.${type}.one`),
      message: list.length === 0 ? t(`labels.${type}.hint`) : undefined,
      options: list.length > 0 ? [...options, { value: '', label: t(`labels.${type}.none`) }] : [],
      create: async name => {
        const { value, error } = await submit(LabelActions.create(type, name));
        return { value: value?.id, error };
      },
    });
    return answer === undefined ? undefined : { id: answer || undefined };
  };
};
