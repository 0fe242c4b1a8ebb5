export function preloadRoute(importRoute: () => Promise<unknown>): void {
  // After a failure, the router requests the route again on navigation.
  importRoute().catch(() => undefined);
}
