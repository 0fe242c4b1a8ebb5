import { ACCOUNTS } from '@qamariya/contracts/ledger';
import { CURRENCIES, formatMoney } from '@qamariya/contracts/money';
import { and, eq } from 'drizzle-orm';

import type { PersonalDataPolicy } from '#platform';
import { getCreationKey, streamRows } from '#platform';
import { idempotencyRecords, ledgerEntries, wallets } from '#schema/ledger';

import { listWallets } from './wallets';

export const personalData: PersonalDataPolicy = {
  name: 'ledger',
  tables: [wallets, ledgerEntries, idempotencyRecords],
  exportData: async (executor, user) => ({
    wallets: await listWallets(executor, user.id),
    entries: streamRows(
      executor.select().from(ledgerEntries),
      getCreationKey(ledgerEntries),
      ...ACCOUNTS.flatMap((account) =>
        CURRENCIES.map((currency) =>
          and(
            eq(ledgerEntries.ownerId, user.id),
            eq(ledgerEntries.account, account),
            eq(ledgerEntries.currency, currency)
          )
        )
      )
    ),
  }),
  async listClosureBlockers(tx, user) {
    const fundedWallets = (await listWallets(tx, user.id)).filter(({ balance }) => balance > 0);
    return fundedWallets.map(({ balance, currency }) => ({
      code: 'balance',
      text: {
        en: `Withdraw or send your balance of ${formatMoney(balance, currency, 'en')}`,
        ar: `اسحب أو أرسل رصيدك البالغ ${formatMoney(balance, currency, 'ar')}`,
      },
      path: `/cash/withdraw?currency=${currency}`,
    }));
  },
  async eraseData(tx, user) {
    await tx.update(wallets).set({ closed: true }).where(eq(wallets.userId, user.id));
    await tx.delete(idempotencyRecords).where(eq(idempotencyRecords.userId, user.id));
  },
};
