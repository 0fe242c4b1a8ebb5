import { ledgerEndpoints } from '@qamariya/contracts/ledger';
import { features } from '@qamariya/server';
import { formatLedgerDifference, verifyLedger } from '@qamariya/server/modules/books';

export async function getBalance(account, currency = 'YER') {
  const { items } = await account.call(ledgerEndpoints.listWallets);
  return items.find((wallet) => wallet.currency === currency).balance;
}

/** Runs the ledger verifier and describes each difference that it finds. */
export async function listLedgerErrors(server) {
  const { differences } = await verifyLedger(server.context.db, features);
  return differences.map(formatLedgerDifference);
}
