import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { KeyValueStorage } from './types';

/** The iOS keychain outlives an uninstall and AsyncStorage does not, so a value needs this marker. */
function getMarkerKey(key: string): string {
  return `secure-store:${key}`;
}

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    if ((await AsyncStorage.getItem(getMarkerKey(key))) === null) return null;
    // A value is unreadable after Android invalidates its key. The user then signs in again.
    return getItemAsync(key).catch(() => null);
  },
  async setItem(key, value) {
    // By default, iOS restores a keychain item to another phone from a backup.
    await setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY });
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },
  removeItem: deleteItemAsync,
};

export const cacheStorage: KeyValueStorage = AsyncStorage;
