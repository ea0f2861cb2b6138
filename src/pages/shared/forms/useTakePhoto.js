import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { DeviceActions } from '../../../actions';
import { useFeedback } from '../../../hooks';
import { describeError } from '../../../localization';
import { useDialogs } from '../../../widgets';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-outline' };
const DENIALS = ['device:cameraDenied', 'device:libraryDenied'];

/** Asks where from, and resolves to the new photo's file name, or to nothing. */
export const useTakePhoto = form => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { choose, confirm } = useDialogs();
  const { attempt, warn } = useFeedback();

  const chooseSource = sources =>
    choose({
      title: t('photos.add'),
      options: sources.map(value => ({
        value,
        label: t(`photos.${value}`),
        icon: SOURCE_ICONS[value],
      })),
    });

  const explainDenial = async error => {
    const wantsSettings = await confirm({
      title: t('photos.denied'),
      message: describeError(error),
      confirmLabel: t('photos.openSettings'),
    });
    if (wantsSettings) attempt(DeviceActions.openSettings());
  };

  return async () => {
    const sources = dispatch(DeviceActions.photoSources()).slice(0, 2);
    const source = sources.length > 1 ? await chooseSource(sources) : sources[0];
    if (!source) return null;
    // Android may end the app while the camera is in front.
    form.holdDraft();
    await form.keepNow();
    try {
      const [fileName] = (await dispatch(DeviceActions.capturePhotos(source))).fileNames;
      if (fileName) form.noteTakenPhoto(fileName);
      return fileName;
    } catch (error) {
      if (DENIALS.includes(error.key)) explainDenial(error);
      else warn(error);
      return null;
    }
  };
};
