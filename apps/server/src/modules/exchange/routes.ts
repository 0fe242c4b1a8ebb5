import { exchangeEndpoints } from '@qamariya/contracts/exchange';
import { and, eq, getTableColumns } from 'drizzle-orm';

import { defineRoute, requireRow, type Route } from '#platform';
import { exchanges } from '#schema/exchange';

import { createExchange } from './create-exchange';
import { createQuote } from './quotes';

const { creditId: _creditId, ...replyColumns } = getTableColumns(exchanges);

export const routes: Route[] = [
  defineRoute(exchangeEndpoints.createQuote, createQuote),
  defineRoute(exchangeEndpoints.create, createExchange),
  defineRoute(exchangeEndpoints.get, async ({ context, session, params }) =>
    requireRow(
      await context.db
        .select(replyColumns)
        .from(exchanges)
        .where(and(eq(exchanges.id, params.id), eq(exchanges.userId, session.userId)))
    )
  ),
];
