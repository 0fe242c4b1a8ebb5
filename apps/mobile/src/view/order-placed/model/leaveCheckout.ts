import { router } from 'expo-router';

/** Going back from `path` must not show the emptied cart. */
export function leaveCheckout(path: string): void {
  router.dismissTo('/store');
  router.push(path);
}
