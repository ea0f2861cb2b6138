import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useKeepOpenAfterUnlock } from '../../../hooks';
import { useDialogs } from '../../../widgets';

/**
 * While `isDirty`, Back asks first and the page stays open after unlocking. `question` replaces any
 * of the dialog's props. `onLeave` runs however the page is left. Returns `leave(go)`, which leaves
 * without asking: by `go()`, or else back. `waitForSaves` resolves to true if the writes that were
 * under way have left nothing to ask about.
 */
export const useLeaveGuard = (isDirty, { question, onLeave, waitForSaves } = {}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, dismiss } = useDialogs();
  const isLeaving = useRef(false);
  const isAsking = useRef(false);
  useKeepOpenAfterUnlock(isDirty);

  const askToDiscard = async () => {
    isAsking.current = true;
    const answer = await confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
      ...question,
    });
    isAsking.current = false;
    return answer;
  };

  useEffect(() =>
    navigation.addListener('beforeRemove', async event => {
      if (isLeaving.current || !isDirty) {
        onLeave?.();
        return;
      }
      event.preventDefault();
      const wantsToLeave = (waitForSaves && (await waitForSaves())) || (await askToDiscard());
      if (!wantsToLeave) return;
      // The navigator does not ask again about an action that it has asked about.
      onLeave?.();
      navigation.dispatch(event.data.action);
    })
  );

  return (go = navigation.goBack) => {
    if (isLeaving.current) return;
    isLeaving.current = true;
    // Back may have been pressed during the save that has just ended.
    if (isAsking.current) dismiss();
    go();
  };
};
