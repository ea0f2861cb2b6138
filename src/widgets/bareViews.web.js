// react-native-web's View and Text each run a dozen hooks and sort through a hundred props. A plain
// box or bare words need none of that, so they are one element with the same styles.
import PropTypes from 'prop-types';
import { StyleSheet, Text } from 'react-native';

export const Box = ({ style, 'aria-hidden': isHidden, children }) => {
  const [className, ownStyle] = StyleSheet([styles.box$raw, style]);
  return (
    <div aria-hidden={isHidden} className={className} style={ownStyle}>
      {children}
    </div>
  );
};

Box.propTypes = { style: PropTypes.any, 'aria-hidden': PropTypes.bool, children: PropTypes.node };

export const drawText = props => {
  const { numberOfLines: lines, style, children, ...others } = props;
  if (typeof children !== 'string' || Object.keys(others).length > 0) return <Text {...props} />;

  const [className, ownStyle] = StyleSheet([
    styles.text$raw,
    lines === 1 && styles.oneLine,
    lines > 1 && styles.someLines,
    style,
  ]);
  return (
    <div
      dir="auto"
      className={className}
      style={lines > 1 ? { ...ownStyle, WebkitLineClamp: lines } : ownStyle}
    >
      {children}
    </div>
  );
};

const ELEMENT = { position: 'relative', boxSizing: 'border-box', border: '0 solid black' };
const CUT_SHORT = { maxWidth: '100%', textOverflow: 'ellipsis' };

const styles = StyleSheet.create({
  // The suffix makes each of these one class, which every other style overrides.
  box$raw: {
    ...ELEMENT,
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    alignItems: 'stretch',
    alignContent: 'flex-start',
    minWidth: 0,
    minHeight: 0,
    zIndex: 0,
  },
  text$raw: {
    ...ELEMENT,
    display: 'inline',
    font: '14px System',
    textAlign: 'start',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
  oneLine: { ...CUT_SHORT, overflow: 'hidden', whiteSpace: 'nowrap', wordWrap: 'normal' },
  someLines: {
    ...CUT_SHORT,
    overflow: 'clip',
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
  },
});
