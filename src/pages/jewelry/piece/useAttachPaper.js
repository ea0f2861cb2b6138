import { useTranslation } from 'react-i18next';

import { PaperActions } from '../../../actions';
import { useTask } from '../../../hooks';
import { usePhotoSources } from '../../shared';

/** Asks where to take a receipt or certificate from, and attaches it. */
export const useAttachPaper = pieceId => {
  const { t } = useTranslation('piece');
  const { chooseSource, explain } = usePhotoSources();
  const { run } = useTask();

  return async () => {
    const source = await chooseSource(t('papers.attach'));
    if (!source) return;
    const { value: paper, cause } = await run(PaperActions.choose(source), { isQuiet: true });
    if (cause) explain(cause);
    if (!paper) return;
    run(PaperActions.attach(pieceId, paper), {
      notice: t('papers.attached', { title: paper.title }),
    });
  };
};
