import { act, renderHook } from '@testing-library/react-native';

import { useGradualRows } from './useGradualRows';

const ROWS = Array.from({ length: 200 }, (_, id) => ({ id }));

afterEach(() => jest.useRealTimers());

test('a list gets its other rows on a pause or a scroll, and starts over for each new key', () => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(
    options => useGradualRows(ROWS, { heightPerItem: 72, ...options }),
    { initialProps: { resetKey: 'all' } }
  );
  const drawn = () => [result.current.data.length, result.current.drawDistance];
  const scrollTo = y =>
    act(() => result.current.onScroll({ nativeEvent: { contentOffset: { y } } }));

  expect(drawn()).toEqual([45, 0]);
  act(() => jest.advanceTimersByTime(600));
  expect(drawn()).toEqual([200, 250]);

  rerender({ resetKey: 'rings' });
  rerender({ resetKey: 'all' });
  scrollTo(0);
  expect(drawn()).toEqual([45, 0]);
  scrollTo(30);
  expect(drawn()).toEqual([200, 250]);

  rerender({ resetKey: 'rings', isWhole: true });
  rerender({ resetKey: 'rings' });
  expect(drawn()).toEqual([200, 250]);
});
