import {
  FOREIGN_CURRENCIES,
  formatRate,
  type Quotes,
  RATE_SIDES,
  RATE_ZONE_NAMES,
  rateRefusals,
} from '@qamariya/contracts/rates';

import { recordAudit } from '#modules/audit';
import { getSettings } from '#modules/settings';
import { type Context, createId, type Executor, runTransaction } from '#platform';
import { rateSnapshots } from '#schema/rates';

import { latestSnapshot, type RateSnapshotRow } from './current-rates';

/** Refuses, naming each rate that moves by more than the `rateConfirmationBasisPoints` setting. */
export async function assertSmallChange(executor: Executor, quotes: Quotes): Promise<void> {
  const [[previous], { rateConfirmationBasisPoints }] = await Promise.all([
    latestSnapshot.get(executor),
    getSettings(executor),
  ]);
  if (!previous) return;

  const changes = FOREIGN_CURRENCIES.flatMap((currency) =>
    RATE_SIDES.map((side) => ({
      currency,
      side,
      from: previous.quotes[currency][side],
      to: quotes[currency][side],
    }))
  ).filter(({ from, to }) => Math.abs(to - from) * 10_000 > from * rateConfirmationBasisPoints);
  if (changes.length > 0) throw rateRefusals.changeUnconfirmed({ changes });
}

function formatQuotes(quotes: Quotes): string {
  return FOREIGN_CURRENCIES.map(
    (currency) =>
      `${currency} ${formatRate(quotes[currency].buy)} / ${formatRate(quotes[currency].sell)}`
  ).join(', ');
}

/** Makes `quotes` the current rates. The change is audited when an `operatorId` makes it. */
export async function publishRates(
  context: Context,
  { zone, quotes }: Pick<RateSnapshotRow, 'zone' | 'quotes'>,
  operatorId?: string
): Promise<void> {
  await runTransaction(context, (tx) => {
    const id = createId();
    tx.deferInsert(rateSnapshots, [{ id, zone, quotes, createdAt: tx.now }]);
    if (operatorId === undefined) return;
    recordAudit(tx, {
      operatorId,
      action: 'rates.publish',
      summary: {
        en: `Published ${RATE_ZONE_NAMES[zone].en} exchange rates`,
        ar: `نشر أسعار صرف ${RATE_ZONE_NAMES[zone].ar}`,
      },
      refId: id,
      detail: formatQuotes(quotes),
    });
  });
  latestSnapshot.invalidate(context.db);
}
