import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { TravelActions } from '../../actions';
import { useRecord, useTask } from '../../hooks';
import { selectTravelList } from '../../selectors';
import { ActionButton } from '../../widgets';
import { PiecePicker, usePickedIds } from '../shared';

export const TravelPickerPage = () => {
  const { t } = useTranslation('lists');
  const { run } = useTask();
  const { selected, toggle, leave } = usePickedIds();
  const items = useSelector(selectTravelList);
  const listedIds = useMemo(() => new Set(items.map(item => item.id)), [items]);
  const count = selected.size;
  const [firstId] = selected;
  const firstPiece = useRecord('jewelry', firstId);

  const onAdd = async () => {
    const notice = t('travel.added', { count, name: firstPiece?.name });
    if ((await run(TravelActions.add([...selected]), { notice })).isDone) leave();
  };

  return (
    <PiecePicker
      title={t('travel.add')}
      footer={
        <ActionButton
          variant="filled"
          title={t('travel.addCount', { count })}
          isDisabled={count === 0}
          onPress={onAdd}
        />
      }
      selected={selected}
      hiddenIds={listedIds}
      onToggle={toggle}
    />
  );
};
