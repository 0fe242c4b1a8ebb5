import {
  MAX_PRINTED_LINES,
  statementEndpoints,
  statementRefusals,
} from '@qamariya/contracts/books';

import { getUser } from '#modules/identity';
import { createCsvReply } from '#modules/sheets';
import { type ActivitySource, defineRoute, type Route, type RouteRequest } from '#platform';

import { getStatementSummary, listStatementLines, type StatementScope } from './statement';
import { renderStatementHtml } from './statement-html';
import { streamStatementTable } from './statement-table';

type StatementRequest = Pick<
  RouteRequest<typeof statementEndpoints.getSummary>,
  'context' | 'session' | 'query' | 'language'
>;

export function createStatementRoutes(sources: readonly ActivitySource[]): Route[] {
  function getScope({ context, session, query, language }: StatementRequest): StatementScope {
    return { ...query, db: context.db, userId: session.userId, language, sources };
  }

  return [
    defineRoute(statementEndpoints.getSummary, (request) => getStatementSummary(getScope(request))),
    defineRoute(statementEndpoints.listLines, (request) =>
      listStatementLines(getScope(request), request.query)
    ),
    defineRoute(statementEndpoints.downloadCsv, async (request) => {
      const scope = getScope(request);
      const { openingBalance } = await getStatementSummary(scope);
      return createCsvReply('qamariya-statement.csv', streamStatementTable(scope, openingBalance));
    }),
    defineRoute(statementEndpoints.renderHtml, async (request) => {
      const scope = getScope(request);
      const { openingBalance, lineCount } = await getStatementSummary(scope);
      if (lineCount > MAX_PRINTED_LINES) throw statementRefusals.tooLongToPrint();

      const owner = await getUser(scope.db, scope.userId);
      const table = streamStatementTable(scope, openingBalance);
      return {
        filename: 'qamariya-statement.html',
        contentType: 'text/html; charset=utf-8',
        content: await renderStatementHtml(scope, owner, table),
      };
    }),
  ];
}
