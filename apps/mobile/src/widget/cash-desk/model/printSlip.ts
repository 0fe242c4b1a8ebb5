import { escapeHtml } from '@qamariya/contracts/text';

import type { ReceiptRow } from '~/entity/payment';
import { printHtml } from '~/shared/device';
import { getLanguage } from '~/shared/i18n';

interface Slip {
  companyName: string;
  title: string;
  rows: ReceiptRow[];
  signatureLabel: string;
}

/** It fits the 80 mm roll of a counter printer. */
const STYLES = `
  body { max-width: 72mm; margin: 0 auto; font: 12px/1.5 system-ui, sans-serif; }
  h1, h2 { margin: 4px 0; text-align: center; }
  p { display: flex; justify-content: space-between; gap: 12px; margin: 0; padding: 4px 0; border-bottom: 1px dotted; }
  footer { padding: 16px 0 32px; border-bottom: 1px solid; }`;

export function printSlip({ companyName, title, rows, signatureLabel }: Slip): Promise<void> {
  const language = getLanguage();
  const lines = rows.map(({ label, value }) =>
    value ? `<p>${escapeHtml(label)} <b>${escapeHtml(value)}</b></p>` : ''
  );
  return printHtml(`<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<head><meta charset="utf-8"><style>${STYLES}</style></head>
<body>
<h1>${escapeHtml(companyName)}</h1><h2>${escapeHtml(title)}</h2>
${lines.join('')}
<footer>${escapeHtml(signatureLabel)}</footer>
</body>
</html>`);
}
