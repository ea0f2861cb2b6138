import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { LabelActions } from '../../actions';
import { useEditGuard, useFeedback } from '../../hooks';
import { selectLabels } from '../../selectors';
import { foldText } from '../../utilities';
import { useDialogs } from '../../widgets';
import { useDeleteRecord, useSubmit } from '../shared';

/** `add()`, and `openMenu(label, pieceCount)` to rename, merge or delete a label of this type. */
export const useLabelEditing = type => {
  const { t } = useTranslation('more');
  const { choose, menu, prompt } = useDialogs();
  const { attempt, notify } = useFeedback();
  const submit = useSubmit();
  const deleteRecord = useDeleteRecord();
  const guard = useEditGuard();
  const { list, byFoldedName } = useSelector(selectLabels)[type];

  const askName = (title, label, actionFor) =>
    prompt({
      title,
      label: t('fields:labels.name'),
      initialText: label?.name,
      submit: name => {
        const twin = byFoldedName.get(foldText(name));
        if (twin && twin !== label) return { error: t('labels.taken', { name: twin.name }) };
        return submit(actionFor(name));
      },
    });

  const rename = async label => {
    const result = await askName(t('common:rename'), label, name =>
      LabelActions.rename(type, label.id, name)
    );
    if (result) notify(t('labels.renamed'), result.changes);
  };
  const merge = async label => {
    const name = await choose({
      title: t('common:mergeInto'),
      message: t('labels.mergeHint', { name: label.name }),
      options: list
        .filter(other => other !== label)
        .map(other => ({ value: other.name, label: other.name })),
    });
    if (name) attempt(LabelActions.rename(type, label.id, name), t('labels.merged', { name }));
  };
  const remove = ({ id, name }, count) =>
    deleteRecord({
      name,
      message: t('labels.deleteHint', { count }),
      action: LabelActions.remove(type, id),
    });

  return {
    add: guard(() =>
      askName(t(`common:labels.${type}.add`), undefined, name => LabelActions.create(type, name))
    ),
    openMenu: guard((label, count) =>
      menu(label.name, [
        { label: t('common:rename'), icon: 'pencil-outline', onPress: () => rename(label) },
        list.length > 1 && {
          label: t('common:merge'),
          icon: 'call-merge',
          onPress: () => merge(label),
        },
        {
          label: t('common:delete'),
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => remove(label, count),
        },
      ])
    ),
  };
};
