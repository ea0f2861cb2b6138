import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { useEditGuard } from '../../hooks';
import { selectWaitingPhotos } from '../../selectors';
import { ROUTES } from '../routes';
import { usePhotoSources } from '../shared';

/** `start` goes on with the photos that are waiting, or else asks for new ones. */
export const useAddFromPhotos = () => {
  const { t } = useTranslation('photoQueue');
  const navigation = useNavigation();
  const store = useStore();
  const guard = useEditGuard();
  const { chooseSource } = usePhotoSources();

  const start = guard(async () => {
    const isWaiting = selectWaitingPhotos(store.getState()).length > 0;
    const source = isWaiting ? undefined : await chooseSource(t('title'));
    if (isWaiting || source) navigation.navigate(ROUTES.photoQueue, { source });
  });
  return { start };
};
