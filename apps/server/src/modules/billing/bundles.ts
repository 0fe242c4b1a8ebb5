import { billingRefusals, type Bundle, type ManagedBundle } from '@qamariya/contracts/billing';
import type { Language } from '@qamariya/contracts/language';
import { formatMoney } from '@qamariya/contracts/money';

import { recordAudit } from '#modules/audit';
import {
  type Context,
  defineCachedQuery,
  type Executor,
  getViolatedConstraint,
  runTransaction,
} from '#platform';
import { bundles } from '#schema/billing';

import { assertProviderExists } from './providers';

const bundlesById = defineCachedQuery(async (executor) => {
  const rows = await executor
    .select()
    .from(bundles)
    .orderBy(bundles.operator, bundles.price, bundles.id);
  return new Map(rows.map((bundle) => [bundle.id, bundle]));
});

export async function listBundles(executor: Executor): Promise<ManagedBundle[]> {
  return [...(await bundlesById.get(executor)).values()];
}

export async function findBundle(
  executor: Executor,
  id: string
): Promise<ManagedBundle | undefined> {
  return (await bundlesById.get(executor)).get(id);
}

export function presentBundle(bundle: ManagedBundle, language: Language): Bundle {
  const { id, operator, name, description, kind, price, validityDays } = bundle;
  return {
    id,
    operator,
    name: name[language],
    description: description[language],
    kind,
    price,
    validityDays,
  };
}

function translateSaveError(error: unknown): never {
  throw getViolatedConstraint(error) === 'bundles_code_unique'
    ? billingRefusals.bundleCodeTaken()
    : error;
}

/** Creates or replaces a bundle. The change is audited when an `operatorId` makes it. */
export async function saveBundle(
  context: Context,
  bundle: ManagedBundle,
  operatorId?: string
): Promise<ManagedBundle> {
  await assertProviderExists(context.db, bundle.operator);
  await runTransaction(context, (tx) => {
    tx.defer(
      tx.insert(bundles).values(bundle).onConflictDoUpdate({ target: bundles.id, set: bundle })
    );
    if (operatorId === undefined) return;
    recordAudit(tx, {
      operatorId,
      action: 'bundles.save',
      summary: {
        en: `Saved the bundle ${bundle.name.en} at ${formatMoney(bundle.price, 'YER', 'en')}`,
        ar: `حفظ باقة ${bundle.name.ar} بسعر ${formatMoney(bundle.price, 'YER', 'ar')}`,
      },
      refId: bundle.id,
    });
  }).catch(translateSaveError);
  bundlesById.invalidate(context.db);
  return bundle;
}
