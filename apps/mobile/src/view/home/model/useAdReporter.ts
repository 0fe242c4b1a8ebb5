import { adEndpoints, type AdReport } from '@qamariya/contracts/ads';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { callEndpoint } from '~/shared/api';
import { useSessionUser } from '~/shared/session';

import { createAdReporter } from './adReporter';

const FLUSH_INTERVAL_MS = 30_000;

/** Not a mutation: a mutation would refetch every query on Home. */
function sendBatch(reports: AdReport[]): Promise<unknown> {
  return callEndpoint(adEndpoints.report, { body: { reports } });
}

/**
 * Returns the function that queues a report, or `undefined` without the user's consent. The queue
 * is sent periodically, when Home loses focus and when the app goes to the background.
 */
export function useAdReporter(): ((report: AdReport) => void) | undefined {
  const hasConsent = useSessionUser()?.adMeasurement === true;
  const isFocused = useIsFocused();
  const [{ addReport, flushReports }] = useState(() => createAdReporter(sendBatch));

  useEffect(() => {
    if (!hasConsent || !isFocused) return;
    const timer = setInterval(() => void flushReports(), FLUSH_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', () => void flushReports());
    return () => {
      clearInterval(timer);
      subscription.remove();
      void flushReports();
    };
  }, [hasConsent, isFocused, flushReports]);

  return hasConsent ? addReport : undefined;
}
