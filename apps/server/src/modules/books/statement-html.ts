import { STATEMENT_LABELS } from '@qamariya/contracts/books';
import { BRAND_NAME, type LocalizedText } from '@qamariya/contracts/language';
import { CURRENCY_NAMES, formatAmount } from '@qamariya/contracts/money';
import { escapeHtml, formatPhone } from '@qamariya/contracts/text';

import type { UserRow } from '#modules/identity';

import type { StatementScope } from './statement';
import type { TableRow } from './statement-table';

const DATE_LOCALES: LocalizedText = { en: 'en-GB', ar: 'ar-YE-u-nu-latn' };

const STYLES = `
  @page { size: A4; margin: 14mm; }
  body { font: 11px/1.5 'IBM Plex Sans Arabic', system-ui, sans-serif; color: #17211f; }
  header { display: flex; justify-content: space-between; margin-bottom: 16px; }
  h1, h2, p { margin: 0; }
  h2 { color: #0b6b59; font-size: 24px; }
  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 6px; border-bottom: 1px solid #e9edec; text-align: start; }
  th { border-bottom: 2px solid #0b6b59; }
  tr > :first-child { white-space: nowrap; }
  tr > :nth-child(n + 5) { text-align: right; }
  tbody tr:first-child, tbody tr:last-child { font-weight: bold; }`;

function renderRow(row: TableRow, tag: 'th' | 'td'): string {
  const cells = row.map((cell) => {
    const isMoney = cell !== null && typeof cell === 'object';
    const text = isMoney ? formatAmount(cell.amount, cell.currency) : (cell ?? '');
    return `<${tag}><bdi>${escapeHtml(text)}</bdi></${tag}>`;
  });
  return `<tr>${cells.join('')}</tr>`;
}

export async function renderStatementHtml(
  { from, to, currency, language }: StatementScope,
  owner: UserRow,
  table: AsyncIterable<TableRow>
): Promise<string> {
  const rows: string[] = [];
  for await (const row of table) rows.push(renderRow(row, rows.length === 0 ? 'th' : 'td'));
  const [headingRow, ...bodyRows] = rows;
  const title = STATEMENT_LABELS.title[language];
  const period = new Intl.DateTimeFormat(DATE_LOCALES[language], {
    dateStyle: 'long',
    timeZone: 'UTC',
  }).formatRange(new Date(from), new Date(to));

  return `<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<head><meta charset="utf-8"><title>${title}</title><style>${STYLES}</style></head>
<body>
<header>
  <div>
    <h1>${title}</h1>
    <p><bdi>${escapeHtml(owner.fullName)}</bdi> · ${escapeHtml(formatPhone(owner.phone))}</p>
    <p>${CURRENCY_NAMES[currency][language]} · ${period}</p>
  </div>
  <h2>${BRAND_NAME[language]}</h2>
</header>
<table><thead>${headingRow}</thead><tbody>${bodyRows.join('\n')}</tbody></table>
</body>
</html>`;
}
