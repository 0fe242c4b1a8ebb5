import { statementEndpoints, type StatementQuery } from '@qamariya/contracts/books';

import { callEndpoint } from '~/shared/api';
import { printHtml, shareFile } from '~/shared/device';

export async function printStatement(query: StatementQuery): Promise<void> {
  const content = await callEndpoint(statementEndpoints.renderHtml, { query });
  await printHtml(new TextDecoder().decode(content));
}

export async function saveStatementCsv(query: StatementQuery): Promise<void> {
  await shareFile({
    filename: `qamariya-${query.currency}-${query.from}-${query.to}.csv`,
    mimeType: 'text/csv',
    content: await callEndpoint(statementEndpoints.downloadCsv, { query }),
  });
}
