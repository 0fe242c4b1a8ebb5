import { router } from 'expo-router';

/** The router waits only 100 ms for `history.go`, so a slow dismissal would undo a later push. */
export function leaveCheckout(path: string): void {
  router.replace(path);
}
