import {
  ACTIVITY_TYPE_BY_KIND,
  type activityEndpoints,
  type ActivityType,
} from '@qamariya/contracts/activity';
import type { Page } from '@qamariya/contracts/http';
import { CLOSED_ACCOUNT_NAME } from '@qamariya/contracts/identity';
import type { Language } from '@qamariya/contracts/language';
import { maskName } from '@qamariya/contracts/text';
import { MAX as MAX_UUID } from 'uuid';

import {
  type ActivitySource,
  buildTimePage,
  decodeCursor,
  type RouteRequest,
  timeCursorSchema,
} from '#platform';

import {
  type ActivityQuery,
  type ActivityRow,
  type ActivityVariant,
  prepareActivityQuery,
} from './activity-query';

type ActivityRequest = Pick<
  RouteRequest<typeof activityEndpoints.list>,
  'context' | 'query' | 'language'
>;

export function createActivityLister(
  sources: readonly ActivitySource[]
): (userId: string, request: ActivityRequest) => Promise<Page<ActivityRow>> {
  const maskedKinds = new Set(
    sources.filter((source) => source.masksCounterparty).map((source) => source.kind)
  );
  const queriesByVariant = new Map<string, ActivityQuery>();

  function findQuery(
    type: ActivityType | undefined,
    { language, status }: ActivityVariant
  ): ActivityQuery | undefined {
    const variant = `${type}:${status}:${language}`;
    if (!queriesByVariant.has(variant)) {
      const matchingSources = sources.filter(
        ({ kind }) => !type || ACTIVITY_TYPE_BY_KIND[kind] === type
      );
      if (matchingSources.length > 0)
        queriesByVariant.set(variant, prepareActivityQuery(matchingSources, { language, status }));
    }
    return queriesByVariant.get(variant);
  }

  function maskCounterparty(row: ActivityRow, language: Language): ActivityRow {
    const { kind, counterparty } = row;
    if (!maskedKinds.has(kind) || !counterparty || counterparty === CLOSED_ACCOUNT_NAME[language])
      return row;
    return { ...row, counterparty: maskName(counterparty) };
  }

  return async (userId, { context, query, language }) => {
    const [beforeTime, beforeId] = query.cursor
      ? decodeCursor(query.cursor, timeCursorSchema)
      : ['infinity', MAX_UUID];
    const rows = await findQuery(query.type, { language, status: query.status })?.(context.db, {
      userId,
      beforeTime,
      beforeId,
      limit: query.limit + 1,
    });
    const maskedRows = (rows ?? []).map((row) => maskCounterparty(row, language));
    return buildTimePage(maskedRows, query.limit);
  };
}
