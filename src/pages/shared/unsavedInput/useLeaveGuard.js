import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeldPage } from '../../../hooks';
import { useDialogs } from '../../../widgets';

/**
 * While `isDirty`, the page is held and Back asks first; `question` replaces any of the dialog's
 * props. `onLeave` runs however the page goes. Returns `leave(go)`, which leaves without asking:
 * by `go()`, or else back.
 */
export const useLeaveGuard = (isDirty, { question, onLeave } = {}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isLeaving = useRef(false);
  useHeldPage(isDirty);

  useEffect(() =>
    navigation.addListener('beforeRemove', async event => {
      if (isLeaving.current || !isDirty) {
        onLeave?.();
        return;
      }
      event.preventDefault();
      const wantsToLeave = await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
        ...question,
      });
      if (!wantsToLeave) return;
      // The navigator does not ask again about an action that it has asked about.
      onLeave?.();
      navigation.dispatch(event.data.action);
    })
  );

  return (go = navigation.goBack) => {
    if (isLeaving.current) return;
    isLeaving.current = true;
    go();
  };
};
