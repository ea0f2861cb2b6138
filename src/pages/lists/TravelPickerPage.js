import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { TravelActions } from '../../actions';
import { useFeedback } from '../../hooks';
import { selectTravelList } from '../../selectors';
import { ActionButton } from '../../widgets';
import { Page, PiecePicker, useIdSelection } from '../shared';

export const TravelPickerPage = () => {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const { attempt, notify } = useFeedback();
  const { selected, toggle } = useIdSelection([]);
  const items = useSelector(selectTravelList);
  const listedIds = useMemo(() => new Set(items.map(item => item.id)), [items]);
  const count = selected.size;

  const onAdd = async () => {
    const changes = await attempt(TravelActions.add([...selected]));
    if (!changes || !navigation.isFocused()) return;
    notify(t('travel.added', { count }), changes);
    navigation.goBack();
  };

  return (
    <Page
      title={t('travel.add')}
      footer={
        <ActionButton
          variant="filled"
          title={t('travel.addCount', { count })}
          isDisabled={count === 0}
          onPress={onAdd}
        />
      }
    >
      <PiecePicker selected={selected} hiddenIds={listedIds} onToggle={toggle} />
    </Page>
  );
};
