import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { DeviceActions } from '../../../actions';
import { useFeedback, useTask } from '../../../hooks';
import { describeError } from '../../../localization';
import { useDialogs } from '../../../widgets';

const SOURCE_ICONS = {
  camera: 'camera-outline',
  library: 'image-outline',
  files: 'folder-outline',
};
const DENIALS = ['device:cameraDenied', 'device:libraryDenied'];

/** `chooseSource(title)` asks where from, if there is a choice. `explain(error)` shows what went wrong. */
export const usePhotoSources = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { choose, confirm } = useDialogs();
  const { warn } = useFeedback();
  const { run } = useTask();

  const chooseSource = async title => {
    const options = dispatch(DeviceActions.photoSources()).map(value => ({
      value,
      label: t(`device:sources.${value}`),
      icon: SOURCE_ICONS[value],
    }));
    return options.length > 1 ? choose({ title, options }) : options[0].value;
  };

  const explainDenial = async error => {
    const wantsSettings = await confirm({
      title: t('photos.denied'),
      message: describeError(error),
      confirmLabel: t('photos.openSettings'),
    });
    if (wantsSettings) run(DeviceActions.openSettings(), { mayOverlap: true });
  };

  return {
    chooseSource,
    explain: error => (DENIALS.includes(error.key) ? explainDenial : warn)(error),
  };
};
