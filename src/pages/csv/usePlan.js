import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';

import { CsvActions, decideRows } from '../../actions';
import { useFeedback } from '../../hooks';

/**
 * The plan for the user's `choices` about the sheet and `ticks` on its rows. While a new plan is
 * worked out, the last one stays and is not `isCurrent`, and `onProgress` is told how far it is.
 */
export const usePlan = (file, choices, ticks, onProgress) => {
  const dispatch = useDispatch();
  const { warn } = useFeedback();
  const [latest, setLatest] = useState({});

  useEffect(() => {
    let isStale = false;
    dispatch(CsvActions.previewSheet(file, choices, { isStale: () => isStale, onProgress })).then(
      plan => !isStale && setLatest({ plan, file, choices }),
      warn
    );
    return () => {
      isStale = true;
    };
  }, [dispatch, warn, file, choices, onProgress]);

  const plan = useMemo(() => latest.plan && decideRows(latest.plan, ticks), [latest, ticks]);
  return { plan, isCurrent: latest.file === file && latest.choices === choices };
};
