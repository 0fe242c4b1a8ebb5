import type { ProductQuery, ProductSort, ProductSummary } from '@qamariya/contracts/catalog';
import type { Page } from '@qamariya/contracts/http';
import { and, asc, desc, eq, gt, gte, lt, lte, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { buildPage, encodeCursor, type Executor, prepareStatement } from '#platform';
import { products, productSearch, shops } from '#schema/catalog';

import { isOnSale, productSummaryColumns } from './columns';
import { matchesPlaceholder } from './search/conditions';
import type { SearchQueries } from './search/terms';

export interface ProductPageQuery extends Omit<ProductQuery, 'cursor'>, Partial<SearchQueries> {
  /** The sort key and id of the last product of the previous page. */
  afterKey?: number;
  afterId?: string;
}

const FILTERS = {
  categoryId: eq(products.categoryId, sql.placeholder('categoryId')),
  shopId: eq(products.shopId, sql.placeholder('shopId')),
  governorate: eq(products.governorate, sql.placeholder('governorate')),
  minPrice: gte(products.price, sql.placeholder('minPrice')),
  maxPrice: lte(products.price, sql.placeholder('maxPrice')),
  availability: gt(products.stock, sql`0`),
} satisfies Partial<Record<keyof ProductQuery, SQL>>;
type FilterName = keyof typeof FILTERS;
const FILTER_NAMES = Object.keys(FILTERS) as FilterName[];

/** The column that orders products before their id does. */
const SORT_COLUMNS: Partial<Record<ProductSort, SQLWrapper>> = {
  price_asc: products.price,
  price_desc: products.price,
  rating: products.ratingScore,
};

/** Exact words in the title, then other title matches, then the rest. Shorter titles break ties. */
const relevanceScore = sql<number>`(case
  when ${matchesPlaceholder(productSearch.titleVector, 'exactForm')} then 3000
  when ${matchesPlaceholder(productSearch.titleVector, 'anyForm')} then 2000
  else 1000 end - ${productSearch.titleWordCount})`;

/** The parts of a query that determine its SQL text. */
interface QueryShape {
  sort: ProductSort;
  filterNames: FilterName[];
  isSearch: boolean;
  hasCursor: boolean;
}

type PageStatement = (
  executor: Executor,
  values: Record<string, unknown>
) => Promise<{ product: ProductSummary; sortKey: number }[]>;

function preparePageStatement({
  sort,
  filterNames,
  isSearch,
  hasCursor,
}: QueryShape): PageStatement {
  return prepareStatement((db) => {
    const isRanked = isSearch && sort === 'relevance';
    // Ranking inside the subquery means that only the products of the page are read.
    const matches = db
      .select({ productId: productSearch.productId, score: relevanceScore.as('score') })
      .from(productSearch)
      .where(matchesPlaceholder(productSearch.fullVector, 'anyForm'))
      .orderBy(({ score, productId }) => (isRanked ? [desc(score), desc(productId)] : []))
      .as('matches');

    const sortColumn = isRanked ? matches.score : SORT_COLUMNS[sort];
    const idColumn = isRanked ? matches.productId : products.id;
    const [direction, isAfter] = sort === 'price_asc' ? [asc, gt] : [desc, lt];
    const isAfterCursor = sortColumn
      ? isAfter(
          sql`(${sortColumn}, ${idColumn})`,
          sql`(${sql.placeholder('afterKey')}, ${sql.placeholder('afterId')})`
        )
      : lt(idColumn, sql.placeholder('afterId'));

    const query = db
      .select({
        product: productSummaryColumns,
        sortKey: sql`${sortColumn ?? sql`0`}`.mapWith(Number),
      })
      .from(products)
      .innerJoin(shops, eq(shops.id, products.shopId))
      .where(
        and(
          isOnSale,
          ...filterNames.map((name) => FILTERS[name]),
          hasCursor ? isAfterCursor : undefined
        )
      )
      .orderBy(...(sortColumn ? [direction(sortColumn)] : []), direction(idColumn))
      .limit(sql.placeholder('limit'))
      .$dynamic();
    return isSearch ? query.innerJoin(matches, eq(matches.productId, products.id)) : query;
  });
}

const statementsByShape = new Map<string, PageStatement>();

export async function selectProductPage(
  executor: Executor,
  query: ProductPageQuery
): Promise<Page<ProductSummary>> {
  const shape: QueryShape = {
    sort: query.sort,
    filterNames: FILTER_NAMES.filter((name) => query[name] !== undefined),
    isSearch: query.anyForm !== undefined,
    hasCursor: query.afterId !== undefined,
  };
  const shapeKey = JSON.stringify(shape);
  const statement = statementsByShape.get(shapeKey) ?? preparePageStatement(shape);
  statementsByShape.set(shapeKey, statement);

  const rows = await statement(executor, { ...query, limit: query.limit + 1 });
  const page = buildPage(rows, query.limit, (row) => encodeCursor([row.sortKey, row.product.id]));
  return { ...page, items: page.items.map((row) => row.product) };
}
