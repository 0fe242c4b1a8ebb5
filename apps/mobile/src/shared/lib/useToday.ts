import { getAdenDate, MINUTE_MS } from '@qamariya/contracts/time';

import { useNow } from './useNow';

/** Returns the current Asia/Aden date. */
export function useToday(): string {
  return getAdenDate(new Date(useNow(MINUTE_MS)));
}
