import { act, renderHook } from '@testing-library/react-native';

import { useGradualRows } from './useGradualRows';

const ROWS = Array.from({ length: 2000 }, (_, id) => ({ id }));

afterEach(() => jest.useRealTimers());

test('a list gets more rows on a pause or a scroll, all on a jump, and starts over for each new key', () => {
  jest.useFakeTimers();
  const { result, rerender } = renderHook(
    options => useGradualRows(ROWS, { heightPerItem: 72, ...options }),
    { initialProps: { resetKey: 'all' } }
  );
  const drawn = () => [result.current.data.length, result.current.drawDistance];
  const sizes = { contentSize: { height: 2000 * 72 }, layoutMeasurement: { height: 600 } };
  const scrollTo = y =>
    act(() => result.current.onScroll({ nativeEvent: { contentOffset: { y }, ...sizes } }));

  expect(drawn()).toEqual([48, 0]);
  act(() => jest.advanceTimersByTime(600));
  expect(drawn()).toEqual([300, 250]);
  scrollTo(100 * 72);
  expect(drawn()).toEqual([300, 250]);
  scrollTo(280 * 72);
  expect(drawn()).toEqual([600, 250]);
  scrollTo(900 * 72);
  expect(drawn()).toEqual([2000, 250]);

  rerender({ resetKey: 'rings' });
  rerender({ resetKey: 'all' });
  scrollTo(0);
  expect(drawn()).toEqual([48, 0]);
  scrollTo(30);
  expect(drawn()).toEqual([348, 250]);

  rerender({ resetKey: 'rings', isWhole: true });
  rerender({ resetKey: 'rings' });
  expect(drawn()).toEqual([2000, 250]);
});
