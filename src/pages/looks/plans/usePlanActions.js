import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { LookActions, RecordActions } from '../../../actions';
import { useEditGuard, useTask } from '../../../hooks';
import { formatDate } from '../../../localization';
import { selectToday } from '../../../selectors';
import { useDialogs } from '../../../widgets';

/** `confirm`, `move` and `drop` for a plan, each with Undo. */
export const usePlanActions = ({ id, name, plannedFor }, onDropped) => {
  const { t } = useTranslation('looks');
  const { pickDate } = useDialogs();
  const { run } = useTask();
  const guard = useEditGuard();
  const today = useSelector(selectToday);
  const noticeOf = (key, day) => ({ notice: t(key, { date: formatDate(day, 'dayOfMonth') }) });

  return {
    confirm: guard(() => run(LookActions.confirmPlan(id), noticeOf('loggedFor', plannedFor))),
    move: guard(async () => {
      const title = t('plan.moveTitle');
      const day = await pickDate({ title, date: plannedFor, today, mayBeFuture: true });
      if (day && day !== plannedFor) {
        await run(LookActions.movePlan(id, day), noticeOf('plan.moved', day));
      }
    }),
    drop: guard(async () => {
      const notice = t('plan.dropped', { name });
      if ((await run(RecordActions.remove('look', id), { notice })).isDone) onDropped?.();
    }),
  };
};
