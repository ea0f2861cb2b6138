import PropTypes from 'prop-types';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { SPACE } from '../globalStyles';

// Leaves the field's label, and the one before it, in view.
const ROOM_ABOVE_FIELD = 100;

/** A padded page that scrolls, and that brings the focused field above the keyboard. */
export const ScrollBody = ({ ref, top, children }) => {
  const scroll = useRef();
  const content = useRef();
  useImperativeHandle(ref, () => scroll.current);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (x, y) => scroll.current?.scrollTo({ y: Math.max(0, y - ROOM_ABOVE_FIELD) }),
        () => {} // The field is on another page.
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scroll} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false}>
        {top}
        <View style={styles.content}>{children}</View>
      </View>
    </ScrollView>
  );
};

ScrollBody.propTypes = { ref: PropTypes.object, top: PropTypes.node, children: PropTypes.node };

const styles = StyleSheet.create({
  content: {
    gap: SPACE.regular,
    paddingHorizontal: SPACE.large,
    paddingTop: SPACE.regular,
    paddingBottom: SPACE.large * 2,
  },
});
