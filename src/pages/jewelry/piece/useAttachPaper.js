import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { DeviceActions, PaperActions } from '../../../actions';
import { useTask } from '../../../hooks';
import { useDialogs } from '../../../widgets';

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-outline', files: 'file-outline' };

/** Asks where the paper is, and attaches it. */
export const useAttachPaper = pieceId => {
  const { t } = useTranslation('piece');
  const dispatch = useDispatch();
  const { choose } = useDialogs();
  const { run } = useTask();

  const chooseSource = sources =>
    choose({
      title: t('papers.attach'),
      options: sources.map(value => ({
        value,
        label: t(`papers.sources.${value}`),
        icon: SOURCE_ICONS[value],
      })),
    });

  return async () => {
    const sources = dispatch(DeviceActions.paperSources());
    const source = sources.length > 1 ? await chooseSource(sources) : sources[0];
    if (!source) return;
    const { value: paper } = await run(DeviceActions.choosePaper(source));
    if (!paper) return;
    const title = paper.title || t('papers.untitled');
    run(PaperActions.attach(pieceId, { ...paper, title }), {
      notice: t('papers.attached', { title }),
    });
  };
};
