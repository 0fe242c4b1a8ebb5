import { router } from 'expo-router';

/** Leaves sign-in or registration for the route that asked for it. Only in-app paths are followed. */
export function continueToNextPath(nextPath: string | undefined): void {
  router.dismissTo(nextPath && /^\/\w/.test(nextPath) ? nextPath : '/');
}
