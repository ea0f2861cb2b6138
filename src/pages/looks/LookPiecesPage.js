import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../../widgets';
import { Page, PiecePicker, useIdSelection } from '../shared';

/** Picks a look's pieces. Those of `ids` that she no longer owns are not offered, and so stay. */
export const LookPiecesPage = () => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const { ids, formKey } = useRoute().params;
  const { selected, toggle } = useIdSelection(ids);

  // Each tick goes straight to the form, so that no way of leaving loses one.
  useEffect(() => {
    navigation.dispatch({
      ...CommonActions.setParams({ pickedIds: [...selected] }),
      source: formKey,
    });
  }, [selected, formKey, navigation]);

  return (
    <Page
      title={selected.size > 0 ? t('chosen', { count: selected.size }) : t('choosePieces')}
      footer={
        <ActionButton variant="filled" title={t('common:done')} onPress={navigation.goBack} />
      }
    >
      <PiecePicker selected={selected} onToggle={toggle} />
    </Page>
  );
};
