import { billingRefusals, matchAccountNo, type Provider } from '@qamariya/contracts/billing';
import { commonRefusals } from '@qamariya/contracts/http';

import { recordAudit } from '#modules/audit';
import {
  type BillerAccountKey,
  type Context,
  defineCachedQuery,
  type Executor,
  runTransaction,
} from '#platform';
import { providers } from '#schema/billing';

import { BUILT_IN_PROVIDERS } from './built-in-providers';

const providersById = defineCachedQuery(async (executor) => {
  const storedProviders = await executor.select().from(providers).orderBy(providers.id);
  return new Map(
    [...BUILT_IN_PROVIDERS, ...storedProviders].map((provider) => [provider.id, provider])
  );
});

export async function listProviders(executor: Executor): Promise<Provider[]> {
  return [...(await providersById.get(executor)).values()];
}

export async function findProvider(executor: Executor, id: string): Promise<Provider | undefined> {
  return (await providersById.get(executor)).get(id);
}

export async function assertProviderExists(executor: Executor, id: string): Promise<void> {
  if (!(await findProvider(executor, id))) throw commonRefusals.notFound();
}

/** Returns an active provider with the number in its canonical form, or refuses. */
export async function resolveAccount(
  executor: Executor,
  key: BillerAccountKey
): Promise<{ provider: Provider; accountNo: string }> {
  const provider = await findProvider(executor, key.provider);
  if (!provider?.active) throw billingRefusals.providerUnavailable();

  const accountNo = matchAccountNo(provider, key.accountNo);
  if (accountNo === undefined) {
    throw billingRefusals.invalidAccountNo({ name: provider.name, patterns: provider.patterns });
  }
  return { provider, accountNo };
}

export async function saveProvider(
  context: Context,
  provider: Provider,
  operatorId: string
): Promise<Provider> {
  await runTransaction(context, (tx) => {
    tx.defer(
      tx
        .insert(providers)
        .values(provider)
        .onConflictDoUpdate({ target: providers.id, set: provider })
    );
    recordAudit(tx, {
      operatorId,
      action: 'providers.save',
      summary: {
        en: `Saved the provider ${provider.name.en}`,
        ar: `حفظ بيانات ${provider.name.ar}`,
      },
      refId: provider.id,
    });
  });
  providersById.invalidate(context.db);
  return provider;
}
