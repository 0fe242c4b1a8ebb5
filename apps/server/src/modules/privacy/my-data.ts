import type { privacyEndpoints } from '@qamariya/contracts/privacy';
import { and, desc, eq, inArray, isNull, like, lt, max, not, type SQL } from 'drizzle-orm';

import { DOCUMENT_VIEW_ACTION } from '#modules/media';
import { getItemsByFileId, IDENTITY_VIEW_ACTION } from '#modules/verification';
import { buildPage, type RouteReply, type RouteRequest } from '#platform';
import { auditEvents } from '#schema/audit';
import { devices } from '#schema/identity';
import { files } from '#schema/media';

type Endpoints = typeof privacyEndpoints;

const isVideo = like(files.contentType, 'video/%');

function isPrivateFileOf(userId: string): SQL | undefined {
  return and(eq(files.ownerId, userId), eq(files.visibility, 'private'), isNull(files.expiresAt));
}

function isViewOf(userId: string): SQL | undefined {
  return and(
    eq(auditEvents.subjectUserId, userId),
    inArray(auditEvents.action, [DOCUMENT_VIEW_ACTION, IDENTITY_VIEW_ACTION])
  );
}

export async function getSummary({
  context: { db },
  session: { userId },
}: RouteRequest<Endpoints['getSummary']>): Promise<RouteReply<Endpoints['getSummary']>> {
  const [photoCount, videoCount, deviceCount, [views]] = await Promise.all([
    db.$count(files, and(isPrivateFileOf(userId), not(isVideo))),
    db.$count(files, and(isPrivateFileOf(userId), isVideo)),
    db.$count(devices, eq(devices.userId, userId)),
    db
      .select({ lastViewedAt: max(auditEvents.createdAt) })
      .from(auditEvents)
      .where(isViewOf(userId)),
  ]);
  return { photoCount, videoCount, deviceCount, lastViewedAt: views?.lastViewedAt ?? null };
}

export async function listFiles({
  context: { db },
  session: { userId },
  query,
}: RouteRequest<Endpoints['listFiles']>): Promise<RouteReply<Endpoints['listFiles']>> {
  const [rows, itemsByFileId] = await Promise.all([
    db
      .select({ id: files.id, isVideo: isVideo.mapWith(Boolean), createdAt: files.createdAt })
      .from(files)
      .where(and(isPrivateFileOf(userId), query.cursor ? lt(files.id, query.cursor) : undefined))
      .orderBy(desc(files.id))
      .limit(query.limit + 1),
    getItemsByFileId(db, userId),
  ]);
  const items = rows.map((row) => ({ ...row, item: itemsByFileId.get(row.id) ?? null }));
  return buildPage(items, query.limit, (item) => item.id);
}

/** The reply names no operator: staff are accountable through the audit log. */
export async function listViews({
  context: { db },
  session: { userId },
  query,
}: RouteRequest<Endpoints['listViews']>): Promise<RouteReply<Endpoints['listViews']>> {
  const [events, itemsByFileId] = await Promise.all([
    db
      .select()
      .from(auditEvents)
      .where(and(isViewOf(userId), query.cursor ? lt(auditEvents.id, query.cursor) : undefined))
      .orderBy(desc(auditEvents.id))
      .limit(query.limit + 1),
    getItemsByFileId(db, userId),
  ]);
  const views = events.map(({ id, action, refId, createdAt }) => ({
    id,
    isFile: action === DOCUMENT_VIEW_ACTION,
    item: itemsByFileId.get(refId ?? '') ?? null,
    viewedAt: createdAt,
  }));
  return buildPage(views, query.limit, (view) => view.id);
}
