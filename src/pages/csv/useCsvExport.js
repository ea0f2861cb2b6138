import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { CsvActions } from '../../actions';
import { useFeedback } from '../../hooks';

/** Returns a function that exports every piece. A second tap meanwhile does nothing. */
export const useCsvExport = () => {
  const { t } = useTranslation('csv');
  const { attempt, notify } = useFeedback();
  const isBusy = useRef(false);

  return async () => {
    if (isBusy.current) return;
    isBusy.current = true;
    const count = await attempt(CsvActions.exportPieces());
    isBusy.current = false;
    if (count === 0) notify(t('nothingToExport'));
    else if (count) notify(t('exported', { count }));
  };
};
