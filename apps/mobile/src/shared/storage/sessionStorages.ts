import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { KeyValueStorage } from './types';

export const secureStorage: KeyValueStorage = {
  // A value is unreadable after Android invalidates its key. The user then signs in again.
  getItem: (key) => getItemAsync(key).catch(() => null),
  // By default, iOS restores a keychain item to another phone from a backup.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: deleteItemAsync,
};

export const cacheStorage: KeyValueStorage = AsyncStorage;
