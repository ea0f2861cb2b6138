import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { PrintActions } from '../../actions';
import { useTask } from '../../hooks';
import { ActionButton } from '../../widgets';
import { TaskProgress } from './TaskProgress';

/**
 * The `footer` of a page that makes a document: a button for each output of this device, or the
 * progress. `actionFor(output, task)` resolves as `PrintActions.deliver` does.
 */
export const usePrinting = (actionFor, { isDisabled } = {}) => {
  const { t } = useTranslation('insurance');
  const dispatch = useDispatch();
  const task = useTask();

  const make = output =>
    task.runWithProgress(controls => actionFor(output, controls), {
      notice: ({ missingPhotos: count }) => count > 0 && t('missingPhotos', { count }),
    });

  const footer = task.isBusy ? (
    <TaskProgress task={task} label={t(task.fraction < 1 ? 'scaling' : 'layingOut')} />
  ) : (
    dispatch(PrintActions.outputs()).map((output, at) => (
      <ActionButton
        key={output}
        title={t(`outputs.${output}`)}
        variant={at === 0 ? 'filled' : 'outlined'}
        isDisabled={isDisabled}
        onPress={() => make(output)}
      />
    ))
  );
  return { footer, isBusy: task.isBusy, isDelivered: !!task.value?.isDelivered };
};
