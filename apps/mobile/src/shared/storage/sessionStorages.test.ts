import { getItemAsync } from 'expo-secure-store';

import { secureStorage } from './sessionStorages';

it('reads a value that can no longer be decrypted as missing', async () => {
  getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  expect(await secureStorage.getItem('session')).toBeNull();
});
