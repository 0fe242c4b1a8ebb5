import { ENTRY_KIND_NAMES, STATEMENT_LABELS } from '@qamariya/contracts/books';
import type { LocalizedText } from '@qamariya/contracts/language';
import { CURRENCY_SYMBOLS, type Money } from '@qamariya/contracts/money';
import { formatReference } from '@qamariya/contracts/text';
import { getAdenDate, getAdenTime } from '@qamariya/contracts/time';

import { type StatementScope, streamStatementLines } from './statement';

export type TableRow = (string | Money | null)[];

const TEXT_HEADINGS: LocalizedText[] = [
  { en: 'Date', ar: 'التاريخ' },
  { en: 'Description', ar: 'البيان' },
  { en: 'Details', ar: 'التفاصيل' },
  { en: 'Reference', ar: 'رقم المرجع' },
];
const AMOUNT_HEADINGS: LocalizedText[] = [
  STATEMENT_LABELS.moneyIn,
  STATEMENT_LABELS.moneyOut,
  { en: 'Balance', ar: 'الرصيد' },
];

/** Formats `instant` in Asia/Aden as "2027-01-07 09:41", which spreadsheets parse as a time. */
function formatAdenTime(instant: Date): string {
  return `${getAdenDate(instant)} ${getAdenTime(instant)}`;
}

/** Yields the headings, the opening balance, every line, and the totals with the closing balance. */
export async function* streamStatementTable(
  scope: StatementScope,
  openingBalance: number
): AsyncGenerator<TableRow> {
  const { from, to, currency, language } = scope;
  const createMoney = (amount: number): Money => ({ amount, currency });
  const symbol = CURRENCY_SYMBOLS[currency][language];

  yield [
    ...TEXT_HEADINGS.map((heading) => heading[language]),
    ...AMOUNT_HEADINGS.map((heading) => `${heading[language]} (${symbol})`),
  ];
  const openingLabel = STATEMENT_LABELS.openingBalance[language];
  yield [from, openingLabel, null, null, null, null, createMoney(openingBalance)];

  // The totals are summed from the lines, so they agree even if a payment lands meanwhile.
  let moneyIn = 0;
  let moneyOut = 0;
  for await (const line of streamStatementLines(scope)) {
    const isCredit = line.amount > 0;
    if (isCredit) moneyIn += line.amount;
    else moneyOut -= line.amount;
    yield [
      formatAdenTime(line.createdAt),
      ENTRY_KIND_NAMES[line.kind][language],
      line.counterparty,
      // Without the prefix, a spreadsheet reads a reference such as 12345E67 as a number.
      `#${formatReference(line.refId)}`,
      isCredit ? createMoney(line.amount) : null,
      isCredit ? null : createMoney(-line.amount),
      createMoney(line.balance),
    ];
  }

  const totals = [moneyIn, moneyOut, openingBalance + moneyIn - moneyOut];
  yield [to, STATEMENT_LABELS.closingBalance[language], null, null, ...totals.map(createMoney)];
}
