import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'react-redux';

import { PhotoQueueActions } from '../../actions';
import { findPhoto } from '../../records';
import { selectPhotoQueue } from '../../selectors';

const KEEP_AFTER_MS = 400;

/**
 * A phone refuses to empty a field in which a newer key has been typed, and goes on reporting the
 * last photo's name with the new keys after it. The returned function takes that name off again.
 */
const createFieldReader = nameOf => {
  let last = { text: '' };
  return (photo, text) => {
    const earlierName = photo.id === last.photoId ? last.earlierName : !nameOf(photo) && last.text;
    const isOneKeyLater = Math.abs(text.length - last.text.length) === 1;
    const isLeftOver =
      Platform.OS !== 'web' && !!earlierName && isOneKeyLater && text.startsWith(earlierName);
    last = { photoId: photo.id, text, earlierName: isLeftOver && earlierName };
    return isLeftOver ? text.slice(earlierName.length) : text;
  };
};

/**
 * The names being typed, by photo. A name is kept if the user skips its photo or closes the page.
 * They are held outside React, as a phone can deliver several keys and a Return before it renders.
 */
export const useTypedNames = () => {
  const store = useStore();
  const names = useMemo(() => {
    const [texts, timers] = [new Map(), new Map()];
    const keep = (id, text) => {
      const photo = findPhoto(selectPhotoQueue(store.getState()), id);
      // Saving the piece may have stored its name already.
      if (!photo || photo.typedName === text) return;
      store.dispatch(PhotoQueueActions.keepName(id, text)).catch(() => {});
    };
    const nameOf = photo => texts.get(photo.id) ?? photo.typedName ?? '';
    return {
      of: nameOf,
      readField: createFieldReader(nameOf),
      set: ({ id }, text) => {
        texts.set(id, text);
        clearTimeout(timers.get(id));
        timers.set(
          id,
          setTimeout(() => keep(id, text), KEEP_AFTER_MS)
        );
      },
      keepAll: () =>
        texts.forEach((text, id) => {
          clearTimeout(timers.get(id));
          keep(id, text);
        }),
    };
  }, [store]);
  useEffect(() => names.keepAll, [names]);
  return names;
};
