import { useIsFocused, useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { RecordActions, TravelActions } from '../../actions';
import { useEditGuard, useTask } from '../../hooks';
import { isOwned, openStayOf } from '../../records';
import { selectRecord } from '../../selectors';
import { ActionButton, ButtonRow, useBackButton, useDialogs } from '../../widgets';
import { ROUTES } from '../routes';
import { useDeleteHint, useMeantFor, useSetLabel } from '../shared';
import { albumMenuRows } from './albumMenuRows';
import { EVENT_ICONS } from './piece/eventIcons';

const idsOf = pieces => pieces.map(({ id }) => id);

/** What can be done to many pieces at once. Each is one transaction with one Undo. */
export const SelectionActions = ({ pieces, onDone }) => {
  const { t } = useTranslation('jewelry');
  const navigation = useNavigation();
  const store = useStore();
  const { confirm, menu } = useDialogs();
  const { run } = useTask();
  const setLabel = useSetLabel();
  const setMeantFor = useMeantFor();
  const deleteHintOf = useDeleteHint();
  const guard = useEditGuard();
  const count = pieces.length;
  const name = pieces[0]?.name;
  const owned = pieces.filter(isOwned);
  useBackButton(onDone, useIsFocused());

  const label = async type => (await setLabel(pieces, type)) && onDone();

  const remove = guard(async () => {
    const isSure = await confirm({
      title: t('selection.deleteQuestion', { count, name }),
      message: deleteHintOf(idsOf(pieces)),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isSure) return;
    const notice = t('selection.deleted', { count, name });
    const { isDone } = await run(RecordActions.remove('jewelry', idsOf(pieces)), { notice });
    if (isDone) onDone();
  });

  const addToTravelList = guard(async () => {
    const notice = t('lists:travel.added', { count: owned.length, name: owned[0].name });
    if ((await run(TravelActions.add(idsOf(owned)), { notice })).isDone) onDone();
  });

  // The selection stays if the user backs out of the form, and ends if the form is saved.
  const openForm = guard((route, some, params) => {
    const stopListening = navigation.addListener('focus', () => {
      stopListening();
      const state = store.getState();
      if (some.some(piece => selectRecord(state, 'jewelry', piece.id) !== piece)) onDone();
    });
    navigation.navigate(route, { ids: idsOf(some), ...params });
  });

  /**
   * A menu row says so if it applies to only some of the pieces, and is left out if it applies to
   * none.
   */
  const rowFor = (some, row) =>
    some.length > 0 && {
      ...row,
      detail:
        some.length < count ? t('selection.some', { count: some.length, total: count }) : undefined,
    };

  const openMenu = () => {
    const atHome = owned.filter(piece => !openStayOf(piece));
    menu(t('common:pieces', { count }), [
      rowFor(owned, {
        label: t('lists:travel.putOn'),
        icon: 'bag-suitcase-outline',
        onPress: addToTravelList,
      }),
      { label: t('selection.category'), icon: 'shape-outline', onPress: () => label('category') },
      {
        label: t('selection.collection'),
        icon: 'folder-outline',
        onPress: () => label('collection'),
      },
      rowFor(atHome, {
        label: t('piece:stay.sendOut'),
        icon: EVENT_ICONS.lent,
        onPress: () => openForm(ROUTES.stayForm, atHome),
      }),
      rowFor(owned, {
        label: t('gifts:sides.meant'),
        icon: 'account-heart-outline',
        onPress: async () => (await setMeantFor(idsOf(owned))) && onDone(),
      }),
      rowFor(owned, {
        label: t('piece:mark.given'),
        icon: EVENT_ICONS.given,
        onPress: () => openForm(ROUTES.statusForm, owned, { status: 'given' }),
      }),
      rowFor(owned, {
        label: t('piece:remake.action'),
        icon: EVENT_ICONS.remade,
        onPress: () => openForm(ROUTES.pieceForm, owned, { remakeIds: idsOf(owned) }),
      }),
      rowFor(owned, {
        label: t('piece:mark.lost'),
        icon: EVENT_ICONS.lost,
        onPress: () => openForm(ROUTES.statusForm, owned, { status: 'lost' }),
      }),
      ...albumMenuRows(navigation, idsOf(pieces)),
      {
        label: t('insuranceReport'),
        icon: 'file-document-outline',
        onPress: () => navigation.navigate(ROUTES.insuranceReport, { pieceIds: idsOf(pieces) }),
      },
      { label: t('common:delete'), icon: 'delete-outline', isDestructive: true, onPress: remove },
    ]);
  };

  return (
    <ButtonRow>
      <ActionButton title={t('common:moreActions')} isDisabled={count === 0} onPress={openMenu} />
      <ActionButton
        variant="filled"
        title={t('selection.move')}
        isDisabled={owned.length === 0}
        onPress={() => label('location')}
      />
    </ButtonRow>
  );
};

SelectionActions.propTypes = {
  pieces: PropTypes.arrayOf(PropTypes.object).isRequired,
  onDone: PropTypes.func.isRequired,
};
