import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '../../widgets';

export const Failure = ({ message }) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" tone="bad">
      {message}
    </AppText>
  );
};

Failure.propTypes = { message: PropTypes.string };
