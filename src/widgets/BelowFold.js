import PropTypes from 'prop-types';
import { useDeferredValue } from 'react';

/** The part of a page that starts below a phone's screen. It is drawn just after the rest is shown. */
export const BelowFold = ({ children }) => useDeferredValue(true, false) && children;

BelowFold.propTypes = { children: PropTypes.node };
