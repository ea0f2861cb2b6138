import { useTranslation } from 'react-i18next';

import { DeviceActions } from '../actions';
import { useFeedback } from './useFeedback';

/** Opens the share sheet with `{ message, photoName }`, or says that a browser copied the text. */
export const useShare = () => {
  const { t } = useTranslation();
  const { attempt, notify } = useFeedback();
  return async content => {
    if ((await attempt(DeviceActions.share(content))) === 'copied') notify(t('copied'));
  };
};
