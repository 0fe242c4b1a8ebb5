import type { Money } from '@qamariya/contracts/money';
import { postEntries } from '@qamariya/server/modules/ledger';
import { createId, runTransaction } from '@qamariya/server/platform';

import type { DevAccount } from './accounts';
import type { DevServer } from './dev-server';

export function fundAccount(
  server: DevServer,
  account: DevAccount,
  { amount, currency }: Money
): Promise<void> {
  return runTransaction(server.context, (tx) =>
    postEntries(tx, {
      kind: 'deposit',
      refId: createId(),
      currency,
      entries: [
        { account: 'till', amount: -amount },
        { account: 'wallet', ownerId: account.id, amount },
      ],
    })
  );
}
