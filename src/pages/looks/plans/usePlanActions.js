import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { LookActions, RecordActions } from '../../../actions';
import { useEditGuard, useTask } from '../../../hooks';
import { formatDate } from '../../../localization';
import { dayOfLook, isPlan } from '../../../records';
import { selectToday } from '../../../selectors';
import { useDialogs } from '../../../widgets';
import { useLookTask } from '../wear/useLookTask';

/** `confirm`, `move` and `drop` for a plan, each with Undo. */
export const usePlanActions = ({ id, name, plannedFor }, onDropped) => {
  const { t } = useTranslation('looks');
  const { pickDate } = useDialogs();
  const { run } = useTask();
  const runAsking = useLookTask();
  const guard = useEditGuard();
  const today = useSelector(selectToday);
  const noticeOf = ([look]) =>
    look &&
    t(isPlan(look) ? 'plan.moved' : 'loggedFor', {
      date: formatDate(dayOfLook(look), 'dayOfMonth'),
    });

  return {
    confirm: guard(() => runAsking(ask => LookActions.confirmPlan(id, ask), noticeOf)),
    move: guard(async () => {
      const title = t('plan.move');
      const day = await pickDate({ title, date: plannedFor, today, mayBeFuture: true });
      if (day && day !== plannedFor) {
        await runAsking(ask => LookActions.movePlan(id, day, ask), noticeOf);
      }
    }),
    drop: guard(async () => {
      const notice = t('plan.dropped', { name });
      if ((await run(RecordActions.remove('look', id), { notice })).isDone) onDropped?.();
    }),
  };
};
