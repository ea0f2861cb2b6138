import { useIsFocused, useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { JewelryActions } from '../../actions';
import { useEditGuard, useFeedback } from '../../hooks';
import { selectRecord } from '../../selectors';
import { ActionButton, ButtonRow, useBackButton, useDialogs } from '../../widgets';
import { ROUTES } from '../routes';
import { useLabelChooser } from '../shared';

/** What can be done to many pieces at once. Each is one transaction with one Undo. */
export const SelectionActions = ({ ids, onDone }) => {
  const { t } = useTranslation('jewelry');
  const navigation = useNavigation();
  const { confirm, menu } = useDialogs();
  const { attempt } = useFeedback();
  const chooseLabel = useLabelChooser();
  const guard = useEditGuard();
  const count = ids.length;
  useBackButton(onDone, useIsFocused());

  const setLabel = guard(async type => {
    const label = await chooseLabel(type);
    if (!label) return;
    const message = t(`selection.done.${type}`, { count });
    if (await attempt(JewelryActions.setLabel(ids, type, label.id), message)) onDone();
  });

  const remove = guard(async () => {
    const isSure = await confirm({
      title: t('selection.deleteQuestion', { count }),
      message: t('deleteHint', { count }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isSure) return;
    if (await attempt(JewelryActions.remove(ids), t('selection.done.deleted', { count }))) onDone();
  });

  // The selection outlives a form that she backs out of, and ends once that form is saved.
  const [isMarkingLost, setIsMarkingLost] = useState(false);
  const isMarked = useSelector(
    state => isMarkingLost && ids.every(id => selectRecord(state, 'jewelry', id).status === 'lost')
  );
  useEffect(() => {
    if (isMarked) onDone();
  }, [isMarked, onDone]);
  const markLost = guard(() => {
    setIsMarkingLost(true);
    navigation.navigate(ROUTES.statusForm, { ids, status: 'lost' });
  });

  const openMenu = () =>
    menu(t('common:pieces', { count }), [
      {
        label: t('selection.category'),
        icon: 'shape-outline',
        onPress: () => setLabel('category'),
      },
      {
        label: t('selection.collection'),
        icon: 'folder-outline',
        onPress: () => setLabel('collection'),
      },
      { label: t('piece:mark.lost'), icon: 'alert-outline', onPress: markLost },
      {
        label: t('insuranceReport'),
        icon: 'file-document-outline',
        onPress: () => navigation.navigate(ROUTES.insuranceReport, { pieceIds: ids }),
      },
      { label: t('common:delete'), icon: 'delete-outline', isDestructive: true, onPress: remove },
    ]);

  return (
    <ButtonRow>
      <ActionButton title={t('common:moreActions')} isDisabled={count === 0} onPress={openMenu} />
      <ActionButton
        variant="filled"
        title={t('selection.move')}
        isDisabled={count === 0}
        onPress={() => setLabel('location')}
      />
    </ButtonRow>
  );
};

SelectionActions.propTypes = {
  ids: PropTypes.arrayOf(PropTypes.string).isRequired,
  onDone: PropTypes.func.isRequired,
};
