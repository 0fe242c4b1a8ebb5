import { useWindowDimensions } from 'react-native';

const WIDE_BREAKPOINT = 1000;

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_BREAKPOINT;
}
