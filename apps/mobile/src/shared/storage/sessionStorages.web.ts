import type { KeyValueStorage } from './types';

// A browser may be shared, so the token and the cache end with the tab.
export const secureStorage: KeyValueStorage = window.sessionStorage;
export const cacheStorage: KeyValueStorage = window.sessionStorage;
