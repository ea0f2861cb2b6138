import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { LabelActions } from '../../actions';
import { useEditGuard, useTask } from '../../hooks';
import { selectLabels, selectPiecesWithLabel } from '../../selectors';
import { foldText } from '../../utilities';
import { useDialogs } from '../../widgets';
import { ROUTES } from '../routes';
import { useDeleteRecord } from '../shared';

/** `add()`, and `openMenu(label, pieceCount)` to list, check, rename, merge or delete a label of this type. */
export const useLabelEditing = type => {
  const { t } = useTranslation('more');
  const { choose, menu, prompt } = useDialogs();
  const { run } = useTask();
  const store = useStore();
  const navigation = useNavigation();
  const deleteRecord = useDeleteRecord();
  const guard = useEditGuard();
  const { list, byFoldedName } = useSelector(selectLabels)[type];

  const askName = (title, label, actionFor, notice) =>
    prompt({
      title,
      label: t('fields:labels.name'),
      initialText: label?.name,
      submit: name => {
        const twin = byFoldedName.get(foldText(name));
        if (twin && twin !== label) return { error: t('labels.taken', { name: twin.name }) };
        return run(actionFor(name), { isQuiet: true, notice });
      },
    });

  const rename = label =>
    askName(
      t('common:rename'),
      label,
      name => LabelActions.rename(type, label.id, name),
      t('labels.renamed')
    );
  const merge = async label => {
    const name = await choose({
      title: t('common:mergeInto'),
      message: t('labels.mergeHint', { name: label.name }),
      options: list
        .filter(other => other !== label)
        .map(other => ({ value: other.name, label: other.name })),
    });
    if (name)
      run(LabelActions.rename(type, label.id, name), { notice: t('labels.merged', { name }) });
  };
  const remove = ({ id, name }) => {
    const pieces = selectPiecesWithLabel(store.getState(), type, id);
    const binned = pieces.filter(piece => piece.deleted).length;
    const message = [
      t('labels.deleteHint', { count: pieces.length }),
      binned > 0 && t('labels.inRecentlyDeleted', { count: binned }),
    ];
    deleteRecord({
      name,
      message: message.filter(Boolean).join(' '),
      action: LabelActions.remove(type, id),
    });
  };

  return {
    add: guard(() =>
      askName(t(`common:labels.${type}.add`), undefined, name => LabelActions.create(type, name))
    ),
    openMenu: (label, count) =>
      menu(label.name, [
        count > 0 && {
          label: t('labels.showPieces'),
          icon: 'format-list-bulleted',
          onPress: () => navigation.push(ROUTES.pieceList, { filters: { [type]: label.id } }),
        },
        count > 0 &&
          type === 'location' && {
            label: t('labels.check'),
            icon: 'clipboard-check-outline',
            onPress: guard(() =>
              navigation.navigate(ROUTES.locationCheck, { locationId: label.id })
            ),
          },
        { label: t('common:rename'), icon: 'pencil-outline', onPress: guard(() => rename(label)) },
        list.length > 1 && {
          label: t('common:merge'),
          icon: 'call-merge',
          onPress: guard(() => merge(label)),
        },
        {
          label: t('common:delete'),
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => remove(label),
        },
      ]),
  };
};
