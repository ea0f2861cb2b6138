import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { ActionButton, Progress } from '../../widgets';

/** How far a task from `useTask` has come, and the way to stop it. */
export const TaskProgress = ({ label, task }) => {
  const { t } = useTranslation();
  return (
    <>
      <Progress label={label} fraction={task.fraction ?? 0} />
      <ActionButton title={t('cancel')} onPress={task.cancel} />
    </>
  );
};

TaskProgress.propTypes = { label: PropTypes.string.isRequired, task: PropTypes.object.isRequired };
