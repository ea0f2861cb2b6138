import PropTypes from 'prop-types';

import { AppText, useAnnouncement } from '../../widgets';

export const Failure = ({ message }) => {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" tone="bad">
      {message}
    </AppText>
  );
};

Failure.propTypes = { message: PropTypes.string };
