import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  emptySchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  type Wire,
} from '../http';
import { ACCOUNTS, ENTRY_KINDS } from '../ledger';
import { amountSchema, currencySchema, moneySchema } from '../money';
import { createTextSchema } from '../text';
import { dateSchema, timestampSchema } from '../time';
import { periodSchema } from './period';
import { balanceSummarySchema } from './statement';

const accountSchema = z.enum(ACCOUNTS);
const kindTotalSchema = moneySchema.extend({ kind: z.enum(ENTRY_KINDS) });

const differenceSchema = z.object({
  invariant: z.enum(['posting', 'wallet', 'holding', 'day_totals']),
  account: accountSchema.nullable(),
  /** The id of the posting, or of the user, branch or partner that owns the account. */
  subjectId: idSchema.nullable(),
  currency: currencySchema,
  expected: z.number(),
  actual: z.number(),
});
export type LedgerDifference = z.infer<typeof differenceSchema>;

const ledgerCheckSchema = z.object({
  id: idSchema,
  entryCount: z.int(),
  walletCount: z.int(),
  differenceCount: z.int(),
  /** The first of the `differenceCount` differences. */
  differences: z.array(differenceSchema),
  createdAt: timestampSchema,
});
export type LedgerCheck = Wire<typeof ledgerCheckSchema>;

export const SETTLED_ACCOUNTS = ['partner', 'till', 'billers'] as const;
/** As the treasury sees it. */
export const SETTLEMENT_DIRECTIONS = ['paid', 'received'] as const;

const settlementInputSchema = z.object({
  account: z.enum(SETTLED_ACCOUNTS),
  /** The partner or the branch. Null for `billers`, which has no owner. */
  ownerId: idSchema.nullable(),
  direction: z.enum(SETTLEMENT_DIRECTIONS),
  amount: amountSchema,
  currency: currencySchema,
  /** The number of the bank transfer or of the paper voucher. */
  reference: createTextSchema({ max: 80 }),
});
const settlementSchema = settlementInputSchema.extend({ id: idSchema, createdAt: timestampSchema });
export type Settlement = Wire<typeof settlementSchema>;

const partnerPositionSchema = z.object({
  account: z.enum(SETTLED_ACCOUNTS).exclude(['till']),
  /** Null for `billers`. */
  id: idSchema.nullable(),
  name: z.string(),
  /** Positive when the company owes the partner. A settled currency is left out. */
  balances: z.array(moneySchema),
});
export type PartnerPosition = z.infer<typeof partnerPositionSchema>;

const dayFiguresSchema = z.object({ date: z.string(), volume: z.int(), income: z.int() });
export type DayFigures = z.infer<typeof dayFiguresSchema>;

export const booksEndpoints = {
  getDailyFigures: defineEndpoint({
    method: 'GET',
    path: '/admin/books/daily-figures',
    summary: 'Get the volume and income of recent days in each currency, oldest first',
    access: 'operator',
    response: z.record(currencySchema, z.array(dayFiguresSchema)),
  }),
  getTrialBalance: defineEndpoint({
    method: 'GET',
    path: '/admin/books/trial-balance',
    summary: 'Get the balance of every account at the end of a date. A credit is positive',
    access: 'operator',
    query: z.object({ date: dateSchema.optional() }),
    response: createPageSchema(moneySchema.extend({ account: accountSchema })),
  }),
  getIncome: defineEndpoint({
    method: 'GET',
    path: '/admin/books/income',
    summary: 'Get the income by kind, and the losses, of a period',
    access: 'operator',
    query: periodSchema,
    response: z.object({
      income: z.array(kindTotalSchema),
      losses: z.array(moneySchema),
      /** The period's net exchange flows, valued in YER at the current buy rates. */
      exchangeResult: z.int(),
    }),
  }),
  getTillReport: defineEndpoint({
    method: 'GET',
    path: '/admin/books/tills/:id',
    summary: 'Get the day report of the till of a branch. Cash held or taken in is positive',
    access: 'operator',
    params: idParamsSchema,
    query: z.object({ date: dateSchema.optional(), currency: currencySchema.default('YER') }),
    response: balanceSummarySchema.extend({
      movements: z.array(kindTotalSchema.extend({ entryCount: z.int() })),
      /** Cash that is in the till now but is not posted until a second operator approves. */
      pendingDeposits: z.int(),
    }),
  }),
  listPartnerPositions: defineEndpoint({
    method: 'GET',
    path: '/admin/books/partners',
    summary: 'List what the company owes each partner and the biller, or is owed by them',
    access: 'operator',
    response: createPageSchema(partnerPositionSchema),
  }),
  listSettlements: defineEndpoint({
    method: 'GET',
    path: '/admin/books/settlements',
    summary: 'List the settlements with a partner or a branch, or without ownerId the biller',
    access: 'operator',
    query: pageQuerySchema.extend({ ownerId: idSchema.optional() }),
    response: createPageSchema(settlementSchema),
  }),
  recordSettlement: defineEndpoint({
    method: 'POST',
    path: '/admin/books/settlements',
    summary: 'Record money moved between the treasury and a partner, a till or the biller',
    access: 'operator',
    idempotency: 'required',
    body: settlementInputSchema,
    response: settlementSchema,
  }),
  listChecks: defineEndpoint({
    method: 'GET',
    path: '/admin/books/checks',
    summary: 'List the results of ledger checks, newest first',
    access: 'operator',
    query: pageQuerySchema,
    response: createPageSchema(ledgerCheckSchema),
  }),
  requestCheck: defineEndpoint({
    method: 'POST',
    path: '/admin/books/checks',
    summary: 'Start a ledger check in the background',
    access: 'operator',
    response: emptySchema,
  }),
};
