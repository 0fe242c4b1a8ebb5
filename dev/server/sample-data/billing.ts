import { billEndpoints, bundleEndpoints, savedNumberEndpoints } from '@qamariya/contracts/billing';
import { HOUR_MS } from '@qamariya/contracts/time';
import { billingFeature } from '@qamariya/server/modules/billing';

import type { DevAccount } from '../accounts';
import type { DevServer } from '../dev-server';
import type { People } from './people';

const MOTHER_BILL_ACCOUNT = { provider: 'yemen-mobile', accountNo: '777245310' };
const HOME_PHONE = { provider: 'fixed-line', accountNo: '01445870' };
const HOME_INTERNET = { provider: 'yemen-net', accountNo: '01445870' };

const SAVED_NUMBERS = [
  { ...MOTHER_BILL_ACCOUNT, label: 'الوالدة' },
  { ...HOME_PHONE, label: 'هاتف البيت' },
  { ...HOME_INTERNET, label: 'نت البيت' },
];

const BILLS = [
  { ...HOME_PHONE, amount: 2850, hoursAgo: 700, outcome: 'success' },
  { ...MOTHER_BILL_ACCOUNT, amount: 1000, hoursAgo: 330, outcome: 'success' },
  { ...HOME_INTERNET, amount: 3150, hoursAgo: 172, outcome: 'failed' },
  { ...HOME_INTERNET, amount: 3150, hoursAgo: 170, outcome: 'success' },
  { provider: 'sabafon', accountNo: '711630452', amount: 2000, hoursAgo: 31, outcome: 'pending' },
] as const;

async function loadBills(server: DevServer, { call, pinDigest }: DevAccount): Promise<void> {
  for (const { hoursAgo, outcome, ...bill } of BILLS) {
    server.biller.outcome = outcome;
    await server.clock.runInPast(hoursAgo * HOUR_MS, () =>
      call(billEndpoints.payBill, { body: { ...bill, pinDigest } })
    );
  }
  // The last bill is over a day old and still pending, so a check puts it in the operators' queue.
  for (const sweep of billingFeature.sweeps ?? []) await sweep.run(server.context);
  server.biller.outcome = 'success';
}

async function loadBundlePurchases(
  server: DevServer,
  { call, pinDigest }: DevAccount
): Promise<void> {
  const { items } = await call(bundleEndpoints.list, {
    query: { operator: MOTHER_BILL_ACCOUNT.provider },
  });
  for (const [index, bundle] of items.slice(-2).entries()) {
    const body = { bundleId: bundle.id, number: MOTHER_BILL_ACCOUNT.accountNo, pinDigest };
    await server.clock.runInPast((20 + index * 500) * HOUR_MS, () =>
      call(billEndpoints.buyBundle, { body })
    );
  }
}

export async function loadBilling(server: DevServer, { regular }: People): Promise<void> {
  for (const body of SAVED_NUMBERS) await regular.call(savedNumberEndpoints.save, { body });
  await loadBills(server, regular);
  await loadBundlePurchases(server, regular);
}
