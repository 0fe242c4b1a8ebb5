import { useSessionStore } from '~/shared/session';

type CaptureError = (error: unknown) => void;

/** Sentry is large, so it loads after the first screen has had the connection to itself. */
const LOAD_DELAY_MS = 3000;

let sentryDsn: string | undefined;
let reporter: Promise<CaptureError | undefined> | undefined;

/** A visitor has given no consent, so only a signed-in user's errors are reported. */
function hasConsent(): boolean {
  return useSessionStore.getState().user?.crashReports === true;
}

function loadReporter(): void {
  const dsn = sentryDsn;
  if (!dsn || !hasConsent()) return;
  reporter ??= import('./sentry')
    .then(({ startSentry }) => startSentry(dsn, hasConsent))
    .catch(() => undefined);
}

/** Reports unhandled errors while the user consents. Without a `dsn` it does nothing. */
export function startCrashReports(dsn: string | null | undefined): void {
  if (!dsn) return;
  sentryDsn = dsn;
  setTimeout(() => {
    loadReporter();
    useSessionStore.subscribe(loadReporter);
  }, LOAD_DELAY_MS);
}

/** Reports an error that an error boundary caught. */
export function reportCrash(error: unknown): void {
  loadReporter();
  void reporter?.then((captureError) => captureError?.(error));
}
