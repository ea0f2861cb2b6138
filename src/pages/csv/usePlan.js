import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { CsvActions } from '../../actions';
import { useFeedback } from '../../hooks';

/** The plan for these answers. While a new one is worked out, the last stays and is not `isCurrent`. */
export const usePlan = (sheet, answers) => {
  const dispatch = useDispatch();
  const { warn } = useFeedback();
  const [latest, setLatest] = useState({});

  useEffect(() => {
    let isStale = false;
    dispatch(CsvActions.previewSheet(sheet, answers, { isStale: () => isStale })).then(
      plan => !isStale && setLatest({ plan, sheet, answers }),
      warn
    );
    return () => {
      isStale = true;
    };
  }, [dispatch, warn, sheet, answers]);

  return { plan: latest.plan, isCurrent: latest.sheet === sheet && latest.answers === answers };
};
