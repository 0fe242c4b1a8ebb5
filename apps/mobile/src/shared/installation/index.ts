import { type DeviceInfo, MAX_DEVICE_TEXT_LENGTH } from '@qamariya/contracts/identity';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { modelName, osName, osVersion } from 'expo-device';
import { Platform } from 'react-native';

import { durableStorage } from '~/shared/storage';

const STORAGE_KEY = 'installation-id';

/** Describes this installation. Its id is random: no hardware or advertising id is read. */
export async function getDeviceInfo(): Promise<DeviceInfo> {
  const installationId = (await durableStorage.getItem(STORAGE_KEY)) ?? randomUUID();
  await durableStorage.setItem(STORAGE_KEY, installationId);

  // On some Android phones `osName` is a build fingerprint.
  const systemName = Platform.OS === 'android' ? 'Android' : osName;
  return {
    installationId,
    model: (modelName ?? '').slice(0, MAX_DEVICE_TEXT_LENGTH),
    system: [systemName, osVersion].filter(Boolean).join(' ').slice(0, MAX_DEVICE_TEXT_LENGTH),
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
