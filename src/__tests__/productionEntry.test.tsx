/** Renders index.ts with the real `deviceServices`. Only native modules and XHR are replaced. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import { getAdapter } from 'axios';
import { registerRootComponent } from 'expo';

import { ApiStandIn } from '@test/api';
import { enterText, flushUpdates, openScreen, pressControl } from '@test/renderApp';

import '../../index';

const mockKeychain = new Map<string, string>();

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  cancelAllScheduledNotificationsAsync: async () => {},
  dismissAllNotificationsAsync: async () => {},
  getPermissionsAsync: async () => ({ granted: false }),
  getLastNotificationResponse: () => null,
}));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getMediaLibraryPermissionsAsync: async () => ({ status: 'undetermined' }),
}));
jest.mock('axios', () => ({ ...jest.requireActual('axios'), getAdapter: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://api.test' } } }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

async function launchAndSignIn() {
  mockKeychain.clear();
  await AsyncStorage.clear();
  const httpAdapter = jest.fn(new ApiStandIn().httpAdapter);
  jest.mocked(getAdapter).mockReturnValue(httpAdapter);
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall!;
  render(<RootComponent />);
  await flushUpdates();
  await enterText('The year you were born', '1996');
  await pressControl('Continue');
  await pressControl('Sign in');
  await screen.findByTestId('strength-value');
  return httpAdapter;
}

it("sends an entry to the build's API URL with the token from the keychain", async () => {
  const httpAdapter = await launchAndSignIn();
  await openScreen('EntryEditor', {});
  await enterText('Entry text', 'Our song came on.');

  await pressControl('Save');

  await waitFor(() =>
    expect(httpAdapter).toHaveBeenCalledWith(
      expect.objectContaining({
        baseURL: 'https://api.test',
        method: 'put',
        headers: expect.objectContaining({ Authorization: `Bearer ${mockKeychain.get('token')!}` }),
        data: expect.stringContaining('Our song came on.'),
      }),
    ),
  );
});

it('keeps the token and the credential out of AsyncStorage', async () => {
  await launchAndSignIn();

  const storedText = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();

  expect(mockKeychain.size).toBe(2);
  for (const secret of mockKeychain.values()) expect(storedText).not.toContain(secret);
});
