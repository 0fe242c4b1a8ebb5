import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync } from 'expo-secure-store';

import { secureStorage } from './sessionStorages';

beforeEach(() => secureStorage.setItem('session', 'token'));

it('reads a stored value', async () => {
  expect(await secureStorage.getItem('session')).toBe('token');
});

it('reads a value that can no longer be decrypted as missing', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  expect(await secureStorage.getItem('session')).toBeNull();
});

it('reads a value from before a reinstall as missing', async () => {
  await AsyncStorage.clear();
  expect(await secureStorage.getItem('session')).toBeNull();
});
