import { LOW_STOCK_THRESHOLD } from '@qamariya/contracts/catalog';
import type { ReactNode } from 'react';

import { Badge } from '~/shared/ui';

import { useProductMessages } from '../model/messages';

/** Renders nothing above `LOW_STOCK_THRESHOLD`. */
export function StockBadge({ stock }: { stock: number }): ReactNode {
  const t = useProductMessages();
  if (stock > LOW_STOCK_THRESHOLD) return null;
  return stock === 0 ? (
    <Badge label={t('outOfStock')} tone="ruby" />
  ) : (
    <Badge label={t('unitsLeft', { count: stock })} tone="amber" />
  );
}
