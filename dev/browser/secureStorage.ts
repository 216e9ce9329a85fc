import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/services/secureStorage';

export const browserSecureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(`secure:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure:${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure:${key}`),
};
