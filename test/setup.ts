import { configure } from '@testing-library/react-native';

import { mockAppState } from './appState';
import { hideLibraryWarnings } from './libraryWarnings';

configure({ asyncUtilTimeout: 15_000 });
hideLibraryWarnings();

beforeEach(mockAppState);

// React Native defines these globals, and its Jest preset does not.
globalThis.requestIdleCallback = jest.fn();
globalThis.cancelIdleCallback = jest.fn();

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-audio', () => jest.requireActual('./fakes/expoAudio').expoAudioMock);
jest.mock('expo-crypto', () => {
  const { hash, randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: (algorithm: string, text: string) => Promise.resolve(hash(algorithm, text)),
    getRandomBytes: randomBytes,
    randomUUID,
  };
});
// FlashList measures native views, and the Jest setup that it ships does not load.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));
