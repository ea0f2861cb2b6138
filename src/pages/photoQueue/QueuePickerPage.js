import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { PhotoQueueActions } from '../../actions';
import { useTask } from '../../hooks';
import { findPhoto } from '../../records';
import { selectIdsWithoutPhoto, selectPhotoQueue } from '../../selectors';
import { Photo } from '../../widgets';
import { PiecePicker } from '../shared';

/** Adds the queued photo `photoId` to an existing piece. Those without a photo come first. */
export const QueuePickerPage = () => {
  const { t } = useTranslation('photoQueue');
  const navigation = useNavigation();
  const { photoId } = useRoute().params;
  const fileName = useSelector(state => findPhoto(selectPhotoQueue(state), photoId)?.fileName);
  const { run } = useTask();
  const firstIds = useSelector(selectIdsWithoutPhoto);

  const onChoose = id => {
    run(PhotoQueueActions.addToPiece(photoId, id), { mayOverlap: true });
    if (navigation.isFocused()) navigation.goBack();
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
