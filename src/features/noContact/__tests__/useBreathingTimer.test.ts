import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { useBreathingTimer } from '../useBreathingTimer';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.useFakeTimers();

function runTimer(durationSec: number, isFocused: boolean) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  const { result } = renderHook(() => useBreathingTimer(true));
  for (let second = 0; second < durationSec; second += 1) act(() => jest.advanceTimersByTime(1000));
  return result.current;
}

it('stops at 90 seconds', () => {
  expect(runTimer(120, true)).toBe(90);
});

it('does not run while another screen has focus', () => {
  expect(runTimer(10, false)).toBe(0);
});
