import type { ProductSummary } from '@qamariya/contracts/catalog';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { PagedList } from '~/shared/query';

import { useFavouriteIds } from '../api/useFavourite';
import { ProductCard } from './ProductCard';

const COLUMN_WIDTH = 200;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 5;

interface ProductGridProps {
  query: UseInfiniteQueryResult<ProductSummary[]>;
  header?: ReactNode;
  empty: ReactNode;
}

/** An endless grid for a screen of `width="wide"`. A wider window gets more columns. */
export function ProductGrid(props: ProductGridProps): ReactNode {
  const fittingCount = Math.floor(useWindowDimensions().width / COLUMN_WIDTH);
  // Prefetches for the cards.
  useFavouriteIds();
  return (
    <PagedList
      {...props}
      columnCount={Math.min(Math.max(fittingCount, MIN_COLUMN_COUNT), MAX_COLUMN_COUNT)}
      getKey={(product) => product.id}
      renderItem={(product) => <ProductCard product={product} />}
    />
  );
}
