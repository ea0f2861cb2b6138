import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';

import { CsvActions, decideRows } from '../../actions';
import { useFeedback } from '../../hooks';

/**
 * The plan for the user's `answers` about the sheet and `fates` for its rows. While a new plan is
 * worked out, the last one stays and is not `isCurrent`.
 */
export const usePlan = (file, answers, fates) => {
  const dispatch = useDispatch();
  const { warn } = useFeedback();
  const [latest, setLatest] = useState({});

  useEffect(() => {
    let isStale = false;
    dispatch(CsvActions.previewSheet(file, answers, { isStale: () => isStale })).then(
      plan => !isStale && setLatest({ plan, file, answers }),
      warn
    );
    return () => {
      isStale = true;
    };
  }, [dispatch, warn, file, answers]);

  const plan = useMemo(() => latest.plan && decideRows(latest.plan, fates), [latest, fates]);
  return { plan, isCurrent: latest.file === file && latest.answers === answers };
};
