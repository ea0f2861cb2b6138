import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';

const listeners = new Set();

/** Tells the open pages about the `{ before, after }` changes that a user's action resolved to. */
export const announceSave = changes => {
  if (Array.isArray(changes)) listeners.forEach(listener => listener(changes));
};

/**
 * Calls `onSaved({ savedIds, addedIds }, state)` after the user saves records of this `type` on any
 * page. `addedIds` are those of them that are new. While this page is hidden the saves are
 * collected, and `onSaved` is called once when it is shown again.
 */
export const useOnSaved = (type, onSaved) => {
  const navigation = useNavigation();
  const store = useStore();
  const report = useEffectEvent(changes => {
    const idsOf = some => new Set(some.map(({ after }) => after.id));
    const added = changes.filter(({ before }) => !before);
    onSaved({ savedIds: idsOf(changes), addedIds: idsOf(added) }, store.getState());
  });

  useEffect(() => {
    let unreported = [];
    // A page counts as focused a moment before its focus event, when its store is still paused.
    let hasHadFocusEvent = navigation.isFocused();
    const reportIfShown = () => {
      if (unreported.length > 0 && hasHadFocusEvent && navigation.isFocused()) {
        report(unreported.splice(0));
      }
    };
    const listener = changes => {
      unreported = unreported.concat(changes.filter(change => change?.after?.type === type));
      reportIfShown();
    };

    listeners.add(listener);
    const stopFocus = navigation.addListener('focus', () => {
      hasHadFocusEvent = true;
      reportIfShown();
    });
    const stopBlur = navigation.addListener('blur', () => {
      hasHadFocusEvent = false;
    });
    return () => {
      listeners.delete(listener);
      stopFocus();
      stopBlur();
    };
  }, [navigation, type]);
};
