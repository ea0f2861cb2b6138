import { useTranslation } from 'react-i18next';

import { DeviceActions } from '../actions';
import { useTask } from './useTask';

/** Opens the share sheet with `{ message, photoNames }`, or says that a browser copied the text. */
export const useShare = () => {
  const { t } = useTranslation();
  const { run } = useTask();
  return content =>
    run(DeviceActions.share(content), { notice: outcome => outcome === 'copied' && t('copied') });
};
