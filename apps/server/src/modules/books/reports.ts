import {
  ACCOUNT_NAMES,
  type booksEndpoints,
  type DayFigures,
  type PartnerPosition,
} from '@qamariya/contracts/books';
import type { EntryKind } from '@qamariya/contracts/ledger';
import { type Currency, type Money, sumBy } from '@qamariya/contracts/money';
import { addDays, getAdenDate } from '@qamariya/contracts/time';
import { and, eq } from 'drizzle-orm';

import { convertToYer } from '#modules/rates';
import {
  buildSinglePage,
  type Database,
  requireRow,
  type RouteReply,
  type RouteRequest,
} from '#platform';
import { branches } from '#schema/branches';
import { cashOperations } from '#schema/cash-desk';
import { partners } from '#schema/partners';

import { sumLedger } from './day-totals';

type Request<Name extends keyof typeof booksEndpoints> = RouteRequest<
  (typeof booksEndpoints)[Name]
>;
type Reply<Name extends keyof typeof booksEndpoints> = RouteReply<(typeof booksEndpoints)[Name]>;

const CHARTED_DAY_COUNT = 14;

/** Volume is what customers deposited plus what they paid from their wallets. */
function getVolume(walletTotal: { kind: EntryKind; credits: number; debits: number }): number {
  if (walletTotal.kind === 'reversal') return 0;
  return walletTotal.kind === 'deposit' ? walletTotal.credits : walletTotal.debits;
}

export async function getDailyFigures({
  context,
}: Request<'getDailyFigures'>): Promise<Reply<'getDailyFigures'>> {
  const from = addDays(getAdenDate(context.clock.now()), 1 - CHARTED_DAY_COUNT);
  const [walletTotals, feeTotals] = await Promise.all([
    sumLedger(context.db, ['date', 'currency', 'kind'], { account: 'wallet', from }),
    sumLedger(context.db, ['date', 'currency'], { account: 'fees', from }),
  ]);

  function listDays(currency: Currency): DayFigures[] {
    return Array.from({ length: CHARTED_DAY_COUNT }, (_, dayIndex) => {
      const date = addDays(from, dayIndex);
      const isMatch = (total: { date: string; currency: Currency }): boolean =>
        total.date === date && total.currency === currency;
      return {
        date,
        volume: sumBy(walletTotals.filter(isMatch), getVolume),
        income: feeTotals.find(isMatch)?.amount ?? 0,
      };
    });
  }

  return { YER: listDays('YER'), USD: listDays('USD'), SAR: listDays('SAR') };
}

export async function getTrialBalance({
  context,
  query,
}: Request<'getTrialBalance'>): Promise<Reply<'getTrialBalance'>> {
  const totals = await sumLedger(context.db, ['account', 'currency'], { to: query.date });
  return buildSinglePage(
    totals
      .filter(({ amount }) => amount !== 0)
      .map(({ account, currency, amount }) => ({ account, currency, amount }))
  );
}

export async function getIncome({
  context,
  query,
}: Request<'getIncome'>): Promise<Reply<'getIncome'>> {
  const [income, losses, exchangeFlows] = await Promise.all([
    sumLedger(context.db, ['kind', 'currency'], { ...query, account: 'fees' }),
    sumLedger(context.db, ['currency'], { ...query, account: 'losses' }),
    sumLedger(context.db, ['currency'], { ...query, account: 'exchange_position' }),
  ]);

  let exchangeResult = 0;
  for (const { currency, amount } of exchangeFlows) {
    const yerValue = await convertToYer(context.db, { currency, amount: Math.abs(amount) });
    exchangeResult += Math.sign(amount) * yerValue;
  }
  return {
    exchangeResult,
    income: income.map(({ kind, currency, amount }) => ({ kind, currency, amount })),
    losses: losses.map(({ currency, amount }) => ({ currency, amount })),
  };
}

async function sumPendingDeposits(
  db: Database,
  branchId: string,
  currency: Currency
): Promise<number> {
  const deposits = await db
    .select({ amount: cashOperations.amount })
    .from(cashOperations)
    .where(
      and(
        eq(cashOperations.requiresApproval, true),
        eq(cashOperations.status, 'pending'),
        eq(cashOperations.type, 'deposit'),
        eq(cashOperations.branchId, branchId),
        eq(cashOperations.currency, currency)
      )
    );
  return sumBy(deposits, (deposit) => deposit.amount);
}

/** Cash in a till is a debit balance, so the report negates the ledger's signs. */
export async function getTillReport({
  context: { db, clock },
  params,
  query: { currency, date = getAdenDate(clock.now()) },
}: Request<'getTillReport'>): Promise<Reply<'getTillReport'>> {
  const branch = requireRow(await db.select().from(branches).where(eq(branches.id, params.id)));
  const till = { account: 'till', ownerId: branch.id, currency } as const;
  const [earlierTotals, dayTotals, pendingDeposits] = await Promise.all([
    sumLedger(db, ['currency'], { ...till, to: addDays(date, -1) }),
    sumLedger(db, ['kind'], { ...till, from: date, to: date }),
    sumPendingDeposits(db, branch.id, currency),
  ]);

  const openingBalance = sumBy(earlierTotals, (total) => -total.amount);
  const moneyIn = sumBy(dayTotals, (total) => total.debits);
  const moneyOut = sumBy(dayTotals, (total) => total.credits);
  return {
    openingBalance,
    moneyIn,
    moneyOut,
    closingBalance: openingBalance + moneyIn - moneyOut,
    pendingDeposits,
    movements: dayTotals.map(({ kind, amount, entryCount }) => ({
      kind,
      currency,
      amount: -amount,
      entryCount,
    })),
  };
}

function listOpenBalances(totals: readonly Money[]): Money[] {
  return totals
    .filter(({ amount }) => amount !== 0)
    .map(({ currency, amount }) => ({ currency, amount }));
}

export async function listPartnerPositions({
  context: { db },
  language,
}: Request<'listPartnerPositions'>): Promise<Reply<'listPartnerPositions'>> {
  const [partnerRows, partnerTotals, billerTotals] = await Promise.all([
    db.select({ id: partners.id, name: partners.name }).from(partners).orderBy(partners.id),
    sumLedger(db, ['ownerId', 'currency'], { account: 'partner' }),
    sumLedger(db, ['currency'], { account: 'billers' }),
  ]);
  const partnerPositions = partnerRows.map(({ id, name }): PartnerPosition => ({
    account: 'partner',
    id,
    name: name[language],
    balances: listOpenBalances(partnerTotals.filter(({ ownerId }) => ownerId === id)),
  }));
  const billerPosition: PartnerPosition = {
    account: 'billers',
    id: null,
    name: ACCOUNT_NAMES.billers[language],
    balances: listOpenBalances(billerTotals),
  };
  return buildSinglePage([...partnerPositions, billerPosition]);
}
