import { ledgerEndpoints } from '@qamariya/contracts/ledger';
import { features } from '@qamariya/server';
import { formatLedgerDifference, verifyLedger } from '@qamariya/server/modules/books';

import { waitForJobs } from '../../dev/server/background-work';

export async function getBalance(account, currency = 'YER') {
  const { items } = await account.call(ledgerEndpoints.listWallets);
  return items.find((wallet) => wallet.currency === currency).balance;
}

/** Returns the texts sent to `phone`, newest first. */
export async function readSms(server, phone) {
  await waitForJobs(server);
  return server.smsInbox.listMessages(phone).map((message) => message.text);
}

export async function readSignInCode(server, phone) {
  const [latestText] = await readSms(server, phone);
  return /\d{6}/.exec(latestText)[0];
}

/** Starts `count` calls at once and returns their promises. */
export function runConcurrently(count, startCall) {
  return Array.from({ length: count }, (_, index) => startCall(index));
}

/** Counts settled calls by outcome, such as `{ ok: 9, insufficient_balance: 91 }`. */
export async function countOutcomes(calls) {
  const counts = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome =
      result.status === 'fulfilled' ? 'ok' : (result.reason.code ?? result.reason.message);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Runs the ledger verifier and describes each difference that it finds. */
export async function listLedgerErrors(server) {
  const { differences } = await verifyLedger(server.context.db, features);
  return differences.map(formatLedgerDifference);
}
