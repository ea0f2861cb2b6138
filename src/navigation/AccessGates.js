import PropTypes from 'prop-types';
import { useSelector } from 'react-redux';

import { TrialButton } from '../pages/access';
import { selectIsPaywallUp } from '../selectors';

export const AccessGates = ({ children }) => (
  <>
    {children}
    {useSelector(selectIsPaywallUp) && <TrialButton />}
  </>
);

AccessGates.propTypes = { children: PropTypes.node };
