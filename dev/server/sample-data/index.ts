import type { DevServer } from '../dev-server';
import { runOnce } from '../run-once';
import { loadAds } from './ads';
import { loadBilling } from './billing';
import { loadBooks } from './books';
import { loadCash } from './cash';
import { loadCatalog } from './catalog';
import { loadCoverage } from './coverage';
import { loadDeliveries } from './deliveries';
import { loadExchange } from './exchange';
import { loadOrders } from './orders';
import { loadPeople } from './people';
import { loadPrivacy } from './privacy';
import { loadRefunds } from './refunds';
import { loadRemittances } from './remittances';
import { loadReviews } from './reviews';
import { loadTransfers } from './transfers';

/** Loads the test accounts and their history through the API. */
export function loadSampleData(server: DevServer): Promise<void> {
  return runOnce(server, 'sample', async () => {
    const people = await loadPeople(server);
    await loadTransfers(server, people);
    await loadRemittances(server, people);
    await loadExchange(server, people);
    await loadBilling(server, people);
    await loadCash(server, people);
    await loadCoverage(server);
    await loadCatalog(server, people);
    await loadReviews(server, people);
    await loadOrders(server, people);
    await loadDeliveries(server, people);
    await loadRefunds(server, people);
    await loadAds(server, people);
    await loadPrivacy(server, people);
    await loadBooks(server, people);
  });
}
