import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

export function mockAppState() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function changeAppState(status: AppStateStatus) {
  AppState.currentState = status;
  return act(async () => [...listeners].forEach((listener) => listener(status)));
}
