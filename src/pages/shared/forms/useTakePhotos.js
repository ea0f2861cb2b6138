import { useTranslation } from 'react-i18next';

import { DeviceActions } from '../../../actions';
import { useFeedback, useTask } from '../../../hooks';
import { UserError } from '../../../utilities';
import { usePhotoSources } from './usePhotoSources';

/**
 * `takePhotos` asks for a source, and resolves to the photos' `fileNames`, and to `hasWarned` if it
 * left some out. `beforeOpening` runs once the source is chosen. `cancel` stops waiting for pictures
 * that are slow to load.
 */
export const useTakePhotos = () => {
  const { t } = useTranslation();
  const { chooseSource, explain } = usePhotoSources();
  const { warn } = useFeedback();
  const { runWithProgress, isBusy, cancel } = useTask();

  const takePhotos = async ({ isMultiple = true, beforeOpening } = {}) => {
    const source = await chooseSource(t('photos.add'));
    if (!source) return { fileNames: [] };
    await beforeOpening?.();
    const { value: { fileNames = [], skipped = [] } = {}, cause } = await runWithProgress(
      ({ signal }) => DeviceActions.capturePhotos(source, { isMultiple, signal }),
      { isQuiet: true }
    );
    if (cause) explain(cause);
    const hasWarned = skipped.length > 0;
    if (hasWarned) warn(new UserError('device:photosSkipped', { names: skipped.join(', ') }));
    return { fileNames, hasWarned };
  };

  return { takePhotos, isTaking: isBusy, cancel };
};
