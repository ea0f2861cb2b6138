import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PhotoQueueActions } from '../../actions';
import { useTask } from '../../hooks';
import { selectIdsWithoutPhoto } from '../../selectors';
import { Photo } from '../../widgets';
import { PiecePicker } from '../shared';

/** Adds the queued photo `fileName` to an existing piece. Those without a photo come first. */
export const QueuePickerPage = () => {
  const { t } = useTranslation('photoQueue');
  const navigation = useNavigation();
  const { fileName } = useRoute().params;
  const { run } = useTask();
  const firstIds = useSelector(selectIdsWithoutPhoto);

  const onChoose = async id => {
    if ((await run(PhotoQueueActions.addToPiece(fileName, id))).isDone) navigation.goBack();
  };

  return (
    <PiecePicker
      title={t('whichPiece')}
      actions={<Photo name={fileName} side={48} />}
      isSingle
      firstIds={firstIds}
      onToggle={onChoose}
    />
  );
};
