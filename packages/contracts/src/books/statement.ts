import { z } from 'zod';

import {
  createPageSchema,
  defineEndpoint,
  defineRefusal,
  fileSchema,
  idSchema,
  pageQuerySchema,
  type Wire,
} from '../http';
import type { LocalizedText } from '../language';
import { ENTRY_KINDS } from '../ledger';
import { currencySchema } from '../money';
import { timestampSchema } from '../time';
import { periodSchema } from './period';

export const MAX_PRINTED_LINES = 2000;

/** The words that the screen, the printed page and the CSV file share. */
export const STATEMENT_LABELS = {
  title: { en: 'Statement', ar: 'كشف حساب' },
  openingBalance: { en: 'Opening balance', ar: 'رصيد أول المدة' },
  closingBalance: { en: 'Closing balance', ar: 'رصيد آخر المدة' },
  moneyIn: { en: 'Money in', ar: 'الوارد' },
  moneyOut: { en: 'Money out', ar: 'الصادر' },
} satisfies Record<string, LocalizedText>;

const statementQuerySchema = periodSchema.safeExtend({ currency: currencySchema.default('YER') });
export type StatementQuery = z.output<typeof statementQuerySchema>;

/** `moneyIn` and `moneyOut` are both positive. */
export const balanceSummarySchema = z.object({
  openingBalance: z.int(),
  moneyIn: z.int(),
  moneyOut: z.int(),
  closingBalance: z.int(),
});

const statementLineSchema = z.object({
  id: z.int(),
  kind: z.enum(ENTRY_KINDS),
  refId: idSchema,
  counterparty: z.string().nullable(),
  amount: z.int(),
  /** The wallet's balance after this entry. */
  balance: z.int(),
  createdAt: timestampSchema,
});
export type StatementLine = Wire<typeof statementLineSchema>;

export const statementEndpoints = {
  getSummary: defineEndpoint({
    method: 'GET',
    path: '/statement',
    summary: 'Get the opening and closing balance of a wallet for a period',
    access: 'subscriber',
    query: statementQuerySchema,
    response: balanceSummarySchema.extend({ lineCount: z.int() }),
  }),
  listLines: defineEndpoint({
    method: 'GET',
    path: '/statement/lines',
    summary: 'List the ledger entries of a wallet for a period, oldest first',
    access: 'subscriber',
    query: statementQuerySchema.safeExtend({
      cursor: z.string().max(200).optional(),
      limit: pageQuerySchema.shape.limit,
    }),
    response: createPageSchema(statementLineSchema),
  }),
  downloadCsv: defineEndpoint({
    method: 'GET',
    path: '/statement/csv',
    summary: 'Download a statement as CSV',
    access: 'subscriber',
    query: statementQuerySchema,
    response: fileSchema,
  }),
  renderHtml: defineEndpoint({
    method: 'GET',
    path: '/statement/html',
    summary: 'Get a statement as a printable HTML document',
    access: 'subscriber',
    query: statementQuerySchema,
    response: fileSchema,
  }),
};

export const statementRefusals = {
  tooLongToPrint: defineRefusal('statement_too_long', 422, {
    en: `A printed statement holds at most ${MAX_PRINTED_LINES} lines. Choose a shorter period or save it as CSV`,
    ar: `يتسع الكشف المطبوع لـ ${MAX_PRINTED_LINES} حركة فقط. اختر فترة أقصر أو احفظه كملف CSV`,
  }),
};
