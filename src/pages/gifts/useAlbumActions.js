import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { useShare } from '../../hooks';
import { albumAsText } from '../../records';
import { selectAlbum } from '../../selectors';
import { ROUTES } from '../routes';

/** The three ways to show or share an album. Each takes a `source`, as `selectAlbum` does. */
export const useAlbumActions = () => {
  const navigation = useNavigation();
  const store = useStore();
  const share = useShare();
  return {
    showSlides: source => navigation.navigate(ROUTES.slideshow, { source }),
    makeKeepsake: source => navigation.navigate(ROUTES.keepsake, { source }),
    shareText: source => share({ message: albumAsText(selectAlbum(store.getState(), source)) }),
  };
};
