import { act, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';

import { getLatestRecorder } from './fakes/expoAudio';
import { addMediaRoutes } from './media';
import { openScreen, pressControl, renderApp } from './renderApp';

export async function openEditor({ hasAiConsent = true } = {}) {
  const app = await renderApp({
    profile: { hasAiConsent },
    prepare: ({ api }) => addMediaRoutes(api),
  });
  await openScreen('EntryEditor', {});
  return app;
}

export async function startRecording() {
  await pressControl('Say it instead');
  getLatestRecorder().durationMillis = 3000;
  await screen.findByText('0:03');
}

export async function recordNote() {
  await startRecording();
  await pressControl('Stop recording');
}

export function findButton(name: string) {
  return screen.findByRole('button', { name });
}

type SetKeyboardVisible = (isVisible: boolean) => Promise<void>;

export function runWithKeyboard(
  runTest: (setKeyboardVisible: SetKeyboardVisible) => Promise<void>,
) {
  const useIsKeyboardVisible = create(() => false);
  return jest.mocked(useKeyboardState).withImplementation(
    function useKeyboardVisibility() {
      return useIsKeyboardVisible();
    },
    () => runTest((isVisible) => act(async () => useIsKeyboardVisible.setState(isVisible))),
  );
}
