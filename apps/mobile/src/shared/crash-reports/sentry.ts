import { redactSecrets } from '@qamariya/contracts/text';
import { captureException, type ErrorEvent, type Exception, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

function redactException({ type, value = '', stacktrace }: Exception): Exception {
  // A frame's filename can be the page's URL, whose query may hold a phone number.
  const frames = stacktrace?.frames?.map((frame) => ({
    ...frame,
    filename: frame.filename?.split('?')[0],
  }));
  return { type, value: redactSecrets(value), stacktrace: frames && { frames } };
}

/** Copies only the listed fields, so no user, URL, breadcrumb or device detail is ever sent. */
function redactEvent(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, debug_meta, exception } = event;
  return {
    type,
    event_id,
    timestamp,
    platform,
    level,
    release,
    debug_meta,
    tags: { os: Platform.OS },
    exception: { values: exception?.values?.map(redactException) },
  };
}

/** Starts Sentry and returns the function that reports a caught error. */
export function startSentry(dsn: string, hasConsent: () => boolean): (error: unknown) => void {
  init({
    dsn,
    release: `qamariya@${Constants.expoConfig?.version}`,
    // The native SDKs store events on disk and send their own without calling `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: (event) => (hasConsent() ? redactEvent(event) : null),
  });
  return captureException;
}
