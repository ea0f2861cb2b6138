import { fireEvent, render, screen } from '@testing-library/react-native';

import { Inert } from './Inert';
import { Touchable } from './Touchable';

const pressAt = (label, timestamp, pageX = 100) =>
  fireEvent.press(screen.getByLabelText(label), { nativeEvent: { timestamp, pageX, pageY: 100 } });

test('the second half of a double tap presses nothing, unless the control is for repeating', () => {
  const pressed = [];
  const button = (label, isRepeatable) => (
    <Touchable label={label} isRepeatable={isRepeatable} onPress={() => pressed.push(label)} />
  );
  render(
    <>
      {button('Save')}
      {button('Undo')}
      {button('Next', true)}
    </>
  );
  pressAt('Save', 1000);
  pressAt('Undo', 1200);
  pressAt('Undo', 2000);
  pressAt('Save', 2100, 300);
  pressAt('Next', 2200, 300);
  expect(pressed).toEqual(['Save', 'Undo', 'Save', 'Next']);
});

test('a keyboard that reaches a control beneath an inert view cannot press it', () => {
  const onPress = jest.fn();
  const tree = isInert => (
    <Inert isInert={isInert}>
      <Inert isInert={false}>
        <Touchable label="Export" onPress={onPress} />
      </Inert>
    </Inert>
  );
  const pressByKey = () =>
    screen.getByLabelText('Export', { includeHiddenElements: true }).props.onClick({});
  render(tree(true));
  pressByKey();
  expect(onPress).not.toHaveBeenCalled();
  screen.rerender(tree(false));
  pressByKey();
  expect(onPress).toHaveBeenCalledTimes(1);
});
