import {
  billingRefusals,
  bundleEndpoints,
  type ManagedBundle,
  type Provider,
  providerEndpoints,
} from '@qamariya/contracts/billing';
import { commonRefusals } from '@qamariya/contracts/http';

import { buildSinglePage, type Context, createId, defineRoute, type Route } from '#platform';

import { findBundle, listBundles, presentBundle, saveBundle } from './bundles';
import { assertProviderExists, findProvider, listProviders, saveProvider } from './providers';

async function listPayableProviders({ db, biller }: Context): Promise<Provider[]> {
  return biller ? (await listProviders(db)).filter(({ active }) => active) : [];
}

async function listBundlesOnSale(context: Context): Promise<ManagedBundle[]> {
  const providerIds = new Set((await listPayableProviders(context)).map(({ id }) => id));
  const bundles = await listBundles(context.db);
  return bundles.filter(({ active, operator }) => active && providerIds.has(operator));
}

export const catalogRoutes: Route[] = [
  defineRoute(providerEndpoints.list, async ({ context }) => {
    const providers = await listPayableProviders(context);
    const bundleSellerIds = new Set(
      (await listBundlesOnSale(context)).map(({ operator }) => operator)
    );
    return buildSinglePage(
      providers.map((provider) => ({ ...provider, hasBundles: bundleSellerIds.has(provider.id) }))
    );
  }),
  defineRoute(providerEndpoints.listManaged, async ({ context }) => ({
    ...buildSinglePage(await listProviders(context.db)),
    hasBiller: context.biller !== undefined,
  })),
  defineRoute(providerEndpoints.create, async ({ context, session, body }) => {
    if (await findProvider(context.db, body.id)) throw billingRefusals.providerIdTaken();
    return saveProvider(context, body, session.userId);
  }),
  defineRoute(providerEndpoints.update, async ({ context, session, params, body }) => {
    await assertProviderExists(context.db, params.id);
    return saveProvider(context, { ...body, id: params.id }, session.userId);
  }),

  defineRoute(bundleEndpoints.list, async ({ context, query, language }) =>
    buildSinglePage(
      (await listBundlesOnSale(context))
        .filter(({ operator }) => !query.operator || operator === query.operator)
        .map((bundle) => presentBundle(bundle, language))
    )
  ),
  defineRoute(bundleEndpoints.listManaged, async ({ context }) =>
    buildSinglePage(await listBundles(context.db))
  ),
  defineRoute(bundleEndpoints.create, ({ context, session, body }) =>
    saveBundle(context, { ...body, id: createId() }, session.userId)
  ),
  defineRoute(bundleEndpoints.update, async ({ context, session, params, body }) => {
    if (!(await findBundle(context.db, params.id))) throw commonRefusals.notFound();
    return saveBundle(context, { ...body, id: params.id }, session.userId);
  }),
];
