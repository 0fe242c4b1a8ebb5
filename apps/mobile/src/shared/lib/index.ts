export { computePinDigest } from './computePinDigest';
export { goBack, goHome } from './navigation';
export { presentSystemScreen, useIsSystemScreenOpen } from './systemScreen';
export { useAndroidBack } from './useAndroidBack';
export { useDebouncedValue } from './useDebouncedValue';
export { useIsWide } from './useIsWide';
export { useNow } from './useNow';
export { useReducedMotion } from './useReducedMotion';
export { useSignedInAction } from './useSignedInAction';
