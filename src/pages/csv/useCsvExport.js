import { useTranslation } from 'react-i18next';

import { CsvActions } from '../../actions';
import { useTask } from '../../hooks';

/** Returns a function that exports every piece. */
export const useCsvExport = () => {
  const { t } = useTranslation('csv');
  const { run } = useTask();
  const notice = count => (count === 0 ? t('nothingToExport') : count && t('exported', { count }));
  return () => run(CsvActions.exportPieces(), { notice });
};
