import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { selectConflicts, selectSyncReport } from '../selectors';
import { translate } from '../localization';
import { UserError } from '../utilities';
import { useFeedback } from './useFeedback';

const TROUBLES = ['failed', 'accountChanged', 'currencyClash'];

const conflictIdsIn = state => new Set(selectConflicts(state).map(({ id }) => id));

/** Shows a notice when a sync ends with new conflict copies or fails. A failed retry shows none. */
export const useSyncNotices = () => {
  const store = useStore();
  const { notify, warn } = useFeedback();

  useEffect(() => {
    let lastReport = selectSyncReport(store.getState());
    let knownIds = conflictIdsIn(store.getState());
    return store.subscribe(() => {
      const report = selectSyncReport(store.getState());
      if (report === lastReport) return;
      const ids = conflictIdsIn(store.getState());
      const count = [...ids].filter(id => !knownIds.has(id)).length;
      const isNewTrouble =
        TROUBLES.includes(report.outcome) && report.outcome !== lastReport.outcome;
      [lastReport, knownIds] = [report, ids];
      if (isNewTrouble)
        warn(new UserError(`sync:notices.${report.outcome}`, { problem: report.problem }));
      else if (count > 0 && report.outcome !== 'off') {
        notify(translate('sync:notices.conflicts', { count }));
      }
    });
  }, [store, notify, warn]);
};
