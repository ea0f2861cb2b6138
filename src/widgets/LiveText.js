import PropTypes from 'prop-types';
import { Children, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { AppText } from './AppText';

/**
 * Text that a screen reader reads again when it changes. Android honours `aria-live` only on a View,
 * and iOS not at all, so there the change is announced.
 */
export const LiveText = ({ frameStyle, children, ...props }) => {
  const words = Children.toArray(children).join('');
  const lastWords = useRef(words);
  useEffect(() => {
    if (Platform.OS === 'ios' && words !== lastWords.current) {
      AccessibilityInfo.announceForAccessibility(words);
    }
    lastWords.current = words;
  }, [words]);

  return (
    // eslint-disable-next-line no-restricted-syntax -- iOS is served above
    <View aria-live="polite" collapsable={false} style={frameStyle}>
      <AppText {...props}>{words}</AppText>
    </View>
  );
};

LiveText.propTypes = { frameStyle: PropTypes.any, children: PropTypes.node };
