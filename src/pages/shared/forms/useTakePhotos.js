import { useTranslation } from 'react-i18next';

import { DeviceActions } from '../../../actions';
import { useFeedback, useTask } from '../../../hooks';
import { UserError } from '../../../utilities';
import { usePhotoSources } from './usePhotoSources';

/**
 * `takePhotos` asks for a source, and resolves to the new photos' file names. `beforeOpening` runs
 * once the source is chosen. `cancel` stops waiting for pictures that are slow to load.
 */
export const useTakePhotos = () => {
  const { t } = useTranslation();
  const { chooseSource, explain } = usePhotoSources();
  const { warn } = useFeedback();
  const { runWithProgress, isBusy, cancel } = useTask();

  const takePhotos = async ({ isMultiple = true, beforeOpening } = {}) => {
    const source = await chooseSource(t('photos.add'));
    if (!source) return [];
    await beforeOpening?.();
    const { value: { fileNames = [], skipped = [] } = {}, cause } = await runWithProgress(
      ({ signal }) => DeviceActions.capturePhotos(source, { isMultiple, signal }),
      { isQuiet: true }
    );
    if (cause) explain(cause);
    if (skipped.length > 0)
      warn(new UserError('device:photosSkipped', { names: skipped.join(', ') }));
    return fileNames;
  };

  return { takePhotos, isTaking: isBusy, cancel };
};
