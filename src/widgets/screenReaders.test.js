import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { LiveText } from './LiveText';
import { Touchable } from './Touchable';

test('iOS announces live text when it changes, and only then', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<LiveText>3 pieces</LiveText>);
  screen.rerender(<LiveText>3 pieces</LiveText>);
  screen.rerender(<LiveText>{2} pieces</LiveText>);
  expect(announce.mock.calls).toEqual([['2 pieces']]);
});

test('a phone hears of the current choice as selected', () => {
  render(<Touchable label="Price" aria-current onPress={() => {}} />);
  expect(screen.getByLabelText('Price').props.accessibilityState.selected).toBe(true);
});
