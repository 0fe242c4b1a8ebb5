export { cacheStorage, secureStorage } from './sessionStorages';
export { useHasHydrated } from './useHasHydrated';

// Outlives sign-out and restarts: preferences, the cart and unresolved payments.
export { default as durableStorage } from '@react-native-async-storage/async-storage';
