import {
  cashApprovalsQueue,
  cashDeskEndpoints,
  cashEndpoints,
} from '@qamariya/contracts/cash-desk';
import { remittanceEndpoints } from '@qamariya/contracts/remittances';
import { HOUR_MS } from '@qamariya/contracts/time';

import type { DevAccount } from '../accounts';
import type { DevServer } from '../dev-server';
import { getMainBranch } from '../reference-data/branches';
import type { People } from './people';

/** In thousands of YER, oldest first. They give the overview's chart a deposit on every day. */
const DAILY_DEPOSITS = [85, 120, 60, 145, 95, 40, 160, 110, 75, 180, 130, 90, 150];

/** Loads two weeks of counter work, and leaves an open voucher and two cases for approval. */
export async function loadCash(server: DevServer, people: People): Promise<void> {
  const { operator, secondOperator: teller, regular, trader, advertiser, abroad } = people;
  const { id: branchId } = await getMainBranch(server);

  function runHoursAgo<Result>(hours: number, action: () => Promise<Result>): Promise<Result> {
    return server.clock.runInPast(hours * HOUR_MS, action);
  }

  function depositCash({ id: userId }: DevAccount, amount: number): Promise<{ id: string }> {
    const body = { userId, branchId, amount, currency: 'YER' } as const;
    return teller.call(cashDeskEndpoints.createDeposit, { body });
  }

  async function createVoucher(amount: number): Promise<string> {
    const { voucher } = await regular.call(cashEndpoints.createWithdrawal, {
      body: { amount, currency: 'YER', pinDigest: regular.pinDigest },
    });
    return voucher?.code ?? '';
  }

  function payVoucher(code: string, idNumber: string): Promise<unknown> {
    return teller.call(cashDeskEndpoints.payVoucher, { body: { code, branchId, idNumber } });
  }

  for (const [index, thousands] of DAILY_DEPOSITS.entries()) {
    const customer = index % 4 === 0 ? regular : advertiser;
    const daysAgo = DAILY_DEPOSITS.length - index;
    await runHoursAgo(daysAgo * 24, () => depositCash(customer, thousands * 1000));
  }
  await runHoursAgo(400, async () => {
    const { id } = await depositCash(advertiser, 1_200_000);
    await operator.call(cashApprovalsQueue.approve, { params: { id } });
  });
  await runHoursAgo(4, async () => payVoucher(await createVoucher(60_000), '01010482913'));
  await runHoursAgo(3, async () => {
    const { trackingCode } = await abroad.call(remittanceEndpoints.create, {
      body: {
        channel: 'own',
        country: 'YE',
        receiverName: 'علي حسن محمد الوصابي',
        receiverPhone: '+967712345690',
        amount: 45_000,
        currency: 'YER',
        purpose: 'family_support',
        pinDigest: abroad.pinDigest,
      },
    });
    await payVoucher(trackingCode, '05110097264');
  });
  await runHoursAgo(2, async () => {
    const { id } = await depositCash(advertiser, 70_000);
    const body = { reason: 'أُودع المبلغ في حساب عميل آخر بالخطأ' };
    await teller.call(cashDeskEndpoints.requestReversal, { params: { id }, body });
  });
  await runHoursAgo(0.7, () => depositCash(trader, 2_500_000));
  await runHoursAgo(0.3, () => createVoucher(25_000));
}
