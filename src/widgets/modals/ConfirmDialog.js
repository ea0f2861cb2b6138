import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../ActionButton';
import { DialogFrame } from './DialogFrame';

/** Answers true for `confirmLabel`, false for the other button, and undefined when dismissed. */
export const ConfirmDialog = ({ confirmLabel, cancelLabel, isDestructive, onAnswer, ...props }) => {
  const { t } = useTranslation();
  return (
    <DialogFrame
      {...props}
      buttons={[
        <ActionButton
          key="no"
          title={cancelLabel ?? t('cancel')}
          onPress={() => onAnswer(false)}
        />,
        <ActionButton
          key="yes"
          title={confirmLabel}
          variant={isDestructive ? 'destructive' : 'filled'}
          onPress={() => onAnswer(true)}
        />,
      ]}
    />
  );
};

ConfirmDialog.propTypes = {
  confirmLabel: PropTypes.string.isRequired,
  cancelLabel: PropTypes.string,
  isDestructive: PropTypes.bool,
  onAnswer: PropTypes.func.isRequired,
};
