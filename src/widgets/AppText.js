import PropTypes from 'prop-types';
import { memo } from 'react';

import { themedStyles, TYPE_SCALE } from '../globalStyles';
import { drawText } from './bareViews';
import { isolateRightToLeft } from './isolateRightToLeft';

const TONES = ['text', 'quiet', 'accent', 'good', 'bad', 'onAccent', 'onStrong'];

const asDrawn = child => (typeof child === 'string' ? isolateRightToLeft(child) : child);

/** All text. `lines` cuts it short with an ellipsis. */
export const AppText = memo(
  ({ variant = 'body', tone = 'text', lines, isCentered, style, children, ...props }) => {
    const styles = useStyles();
    return drawText({
      numberOfLines: lines,
      style: [styles[variant], styles[tone], isCentered && styles.centered, style],
      ...props,
      children: Array.isArray(children) ? children.map(asDrawn) : asDrawn(children),
    });
  }
);

AppText.propTypes = {
  variant: PropTypes.oneOf(Object.keys(TYPE_SCALE)),
  tone: PropTypes.oneOf(TONES),
  lines: PropTypes.number,
  isCentered: PropTypes.bool,
  style: PropTypes.any,
  children: PropTypes.node,
};

const useStyles = themedStyles(colors => ({
  ...TYPE_SCALE,
  ...Object.fromEntries(TONES.map(tone => [tone, { color: colors[tone] }])),
  centered: { textAlign: 'center' },
}));
