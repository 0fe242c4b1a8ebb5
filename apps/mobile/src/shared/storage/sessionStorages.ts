import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { KeyValueStorage } from './types';

export const secureStorage: KeyValueStorage = {
  // A value is unreadable after Android invalidates its key. The user then signs in again.
  getItem: (key) => getItemAsync(key).catch(() => null),
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};

export const cacheStorage: KeyValueStorage = AsyncStorage;
