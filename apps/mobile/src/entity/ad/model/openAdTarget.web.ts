import { router } from 'expo-router';

/** In a browser, opening a deep link would reload the whole app. */
export function openAdTarget(path: string): void {
  router.navigate(path);
}
