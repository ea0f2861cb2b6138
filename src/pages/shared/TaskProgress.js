import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton, Progress } from '../../widgets';

// Cancel appears where the starting button was, and must not take the second half of a double tap.
const DOUBLE_TAP_MS = 500;

/** How far a `useLongTask` has come, and the way to stop it. */
export const TaskProgress = ({ label, task }) => {
  const { t } = useTranslation();
  const [isJustShown, setIsJustShown] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsJustShown(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      <Progress label={label} fraction={task.fraction} />
      <ActionButton title={t('cancel')} isDisabled={isJustShown} onPress={task.cancel} />
    </>
  );
};

TaskProgress.propTypes = { label: PropTypes.string.isRequired, task: PropTypes.object.isRequired };
