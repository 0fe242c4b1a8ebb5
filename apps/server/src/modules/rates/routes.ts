import { FOREIGN_CURRENCIES, RATE_DECIMALS, rateEndpoints } from '@qamariya/contracts/rates';
import { getAdenDate } from '@qamariya/contracts/time';

import { buildSinglePage, type Context, defineRoute, type Route, type RouteReply } from '#platform';

import { getCurrentRates, isSnapshotStale } from './current-rates';
import { assertSmallChange, publishRates } from './publish-rates';
import { listRateHistory } from './rate-history';

async function presentCurrentRates({
  db,
  clock,
}: Context): Promise<RouteReply<typeof rateEndpoints.getCurrent>> {
  const snapshot = await getCurrentRates(db);
  const { zone, quotes, createdAt } = snapshot;
  const rates = Object.fromEntries(
    FOREIGN_CURRENCIES.map((currency) => [
      currency,
      (quotes[currency].buy + quotes[currency].sell) / 2 / 10 ** RATE_DECIMALS,
    ])
  );
  const isStale = await isSnapshotStale(db, snapshot, clock.now());
  return { base: 'YER', date: getAdenDate(createdAt), zone, rates, quotes, isStale, createdAt };
}

export const routes: Route[] = [
  defineRoute(rateEndpoints.getCurrent, ({ context }) => presentCurrentRates(context)),
  defineRoute(rateEndpoints.listHistory, async ({ context, query }) =>
    buildSinglePage(await listRateHistory(context, query.days))
  ),
  defineRoute(rateEndpoints.publish, async ({ context, session, body }) => {
    if (!body.confirmed) await assertSmallChange(context.db, body.quotes);
    await publishRates(context, body, session.userId);
    return presentCurrentRates(context);
  }),
];
