import type { DevServer } from '../dev-server';
import { runOnce } from '../run-once';
import { loadBranches } from './branches';
import { loadCategories } from './categories';
import { loadCompany } from './company';
import { loadDeliveryRoutes } from './delivery-routes';
import { loadPartners } from './partners';
import { loadProviders } from './providers';
import { loadRates } from './rates';

/** Loads what a company configures before its first customer. It creates no people or goods. */
export function loadReferenceData(server: DevServer): Promise<void> {
  return runOnce(server, 'reference', async () => {
    await loadRates(server);
    await loadBranches(server);
    await loadPartners(server);
    await loadProviders(server);
    await loadCategories(server);
    await loadDeliveryRoutes(server);
    await loadCompany(server);
  });
}
