import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { useShare } from '../../hooks';
import { albumAsText } from '../../records';
import { selectAlbum } from '../../selectors';
import { ROUTES } from '../routes';

/** The three ways to show or share an album. `source` is as `selectAlbum` takes it. */
export const useAlbumActions = source => {
  const navigation = useNavigation();
  const store = useStore();
  const share = useShare();
  return {
    show: () => navigation.navigate(ROUTES.slideshow, { source }),
    makeKeepsake: () => navigation.navigate(ROUTES.keepsake, { source }),
    shareText: () => share({ message: albumAsText(selectAlbum(store.getState(), source)) }),
  };
};
