import { systemEndpoints } from '@qamariya/contracts/system';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { useSyncExternalStore } from 'react';

import { API_URL } from './apiUrl';

const PROBE_INTERVAL_MS = 3000;
const PROBE_TIMEOUT_MS = 10_000;
const HEALTH_URL = API_URL + systemEndpoints.getHealth.path;

function probeWhileOffline(): void {
  if (onlineManager.isOnline() || !focusManager.isFocused()) return;
  axios.get(HEALTH_URL, { timeout: PROBE_TIMEOUT_MS }).then(
    () => onlineManager.setOnline(true),
    () => undefined
  );
}

/** The app is offline when the device has no network or a call fails, until `/health` answers. */
export function watchConnectivity(): () => void {
  // NetInfo's own probe would poll a third party's address even while calls succeed.
  NetInfo.configure({ reachabilityUrl: HEALTH_URL, reachabilityShouldRun: () => false });
  const removeListener = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else probeWhileOffline();
  });
  const timer = setInterval(probeWhileOffline, PROBE_INTERVAL_MS);

  return () => {
    removeListener();
    clearInterval(timer);
  };
}

const subscribeToOnline = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, () => onlineManager.isOnline());
}
