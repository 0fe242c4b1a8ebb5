import { booksEndpoints } from '@qamariya/contracts/books';

import { waitForJobs } from '../background-work';
import type { DevServer } from '../dev-server';
import type { People } from './people';

/** Settles half of the first open balance of each position, then checks the ledger. */
export async function loadBooks(server: DevServer, { operator }: People): Promise<void> {
  const { items: partners } = await operator.call(booksEndpoints.listPartnerPositions);
  for (const [index, { account, id, balances }] of partners.entries()) {
    const [balance] = balances;
    if (!balance) continue;
    await operator.call(booksEndpoints.recordSettlement, {
      body: {
        account,
        ownerId: id,
        direction: balance.amount > 0 ? 'paid' : 'received',
        amount: Math.ceil(Math.abs(balance.amount) / 2),
        currency: balance.currency,
        reference: `TRF-${20_481 + index}`,
      },
    });
  }
  await operator.call(booksEndpoints.requestCheck);
  await waitForJobs(server);
}
