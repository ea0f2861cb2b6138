import { useIsFocused } from '@react-navigation/native';
import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider, useDispatch, useSelector } from 'react-redux';

import { PausedWhenHidden } from './PausedWhenHidden';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

test('a hidden page computes nothing, its actions see the true state, and it catches up when shown', () => {
  const store = configureStore({
    reducer: { count: (n = 0, { type } = {}) => (type === 'add' ? n + 1 : n) },
  });
  const seen = new Set();
  const selectCount = ({ count }) => seen.add(count) && count;
  const onPress = jest.fn();
  const Page = () => {
    const dispatch = useDispatch();
    const readByAction = () => onPress(dispatch((_, getState) => getState()));
    return (
      <Text testID="count" onPress={readByAction}>
        {useSelector(selectCount)}
      </Text>
    );
  };
  const page = isFocused => {
    useIsFocused.mockReturnValue(isFocused);
    return (
      <Provider store={store}>
        <PausedWhenHidden>
          <Page />
        </PausedWhenHidden>
      </Provider>
    );
  };
  const add = () => act(() => store.dispatch({ type: 'add' }) && undefined);

  render(page(true));
  add();
  expect(screen.getByTestId('count')).toHaveTextContent('1');

  screen.rerender(page(false));
  add();
  add();
  expect(screen.queryByTestId('count')).toBeNull();
  screen.getByTestId('count', { includeHiddenElements: true }).props.onPress();
  expect(onPress).toHaveBeenCalledWith({ count: 3 });
  expect([...seen]).toEqual([0, 1]);

  screen.rerender(page(true));
  expect(screen.getByTestId('count')).toHaveTextContent('3');
  expect([...seen]).toEqual([0, 1, 3]);
});
