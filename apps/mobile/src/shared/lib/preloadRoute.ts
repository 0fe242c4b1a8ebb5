/** The native bundle holds every route. The browser version downloads a route ahead of its use. */
export function preloadRoute(_importRoute: () => Promise<unknown>): void {}
