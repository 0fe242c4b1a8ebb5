import { router } from 'expo-router';

/** Goes back, or to `fallbackPath` when the screen was opened by a link. */
export function goBack(fallbackPath = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}

export function goHome(): void {
  router.dismissTo('/');
}
