import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { deviceSecureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 0,
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores a value that stays readable while the phone is locked', async () => {
  await deviceSecureStorage.setItem('token', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('token', 'value', {
    keychainAccessible: AFTER_FIRST_UNLOCK,
  });
});

it('rejects a failed read instead of reporting a missing value', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('The keychain is unavailable.'));

  await expect(deviceSecureStorage.getItem('token')).rejects.toThrow('keychain is unavailable');
});

it('deletes a value from the keychain', async () => {
  await deviceSecureStorage.removeItem('token');

  expect(deleteItemAsync).toHaveBeenCalledWith('token');
});
