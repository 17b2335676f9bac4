import { act, renderHook } from '@testing-library/react-native';

import { useHasPassed } from './useHasPassed';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-02-04T11:30:00Z') });
});

it('is true at the first render for a past instant', async () => {
  const { result } = await renderHook(() =>
    useHasPassed('2027-02-04T11:29:59Z'),
  );

  expect(result.current).toBe(true);
});

it.each([
  [59_999, false],
  [60_000, true],
])(
  '%i ms after rendering with an instant one minute ahead is %s',
  async (elapsedMs, expected) => {
    const { result } = await renderHook(() =>
      useHasPassed('2027-02-04T11:31:00Z'),
    );

    await act(() => jest.advanceTimersByTime(elapsedMs));

    expect(result.current).toBe(expected);
  },
);
