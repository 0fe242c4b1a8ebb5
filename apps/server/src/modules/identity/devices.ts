import type { deviceEndpoints, DeviceInfo } from '@qamariya/contracts/identity';
import { isolateText } from '@qamariya/contracts/language';
import { and, desc, eq, exists, gt, lt, type SQL } from 'drizzle-orm';
import { NIL as NIL_UUID } from 'uuid';

import { enqueueSms, sendNotice } from '#modules/notices';
import {
  buildPage,
  createId,
  requireRow,
  type RouteReply,
  type RouteRequest,
  runTransaction,
  type Transaction,
} from '#platform';
import { devices, sessions } from '#schema/identity';

import type { UserRow } from './users';

/** Stands for every client that does not describe itself. It is never trusted. */
export const UNKNOWN_DEVICE: DeviceInfo = {
  installationId: NIL_UUID,
  model: '',
  system: '',
  appVersion: '',
};

export function recordDevice(tx: Transaction, userId: string, device: DeviceInfo): void {
  const changes = {
    ...device,
    isTrusted: device.installationId !== NIL_UUID,
    lastSignInAt: tx.now,
  };
  tx.defer(
    tx
      .insert(devices)
      .values({ ...changes, id: createId(), userId })
      .onConflictDoUpdate({ target: [devices.userId, devices.installationId], set: changes })
  );
}

export async function isTrustedDevice(
  tx: Transaction,
  userId: string,
  { installationId }: DeviceInfo = UNKNOWN_DEVICE
): Promise<boolean> {
  const matchCount = await tx.$count(
    devices,
    and(
      eq(devices.userId, userId),
      eq(devices.installationId, installationId),
      eq(devices.isTrusted, true)
    )
  );
  return matchCount > 0;
}

export function sendNewDeviceAlert(
  tx: Transaction,
  user: UserRow,
  { model }: DeviceInfo = UNKNOWN_DEVICE
): void {
  const text = {
    en: `Your Qamariya account was opened on a new device${model && ` (${isolateText(model, 'en')})`}. If this was not you, change your PIN now.`,
    ar: `تم الدخول إلى حسابك في قمرية من جهاز جديد${model && ` (${isolateText(model, 'ar')})`}. إن لم تكن أنت فغيّر رمزك السري الآن.`,
  };
  enqueueSms(tx, { phone: user.phone, text: text[user.lang] });
  sendNotice(tx, { userId: user.id, kind: 'security', text, path: '/my-data/devices' });
}

export async function listDevices(
  userId: string,
  {
    context: { db, clock },
    session,
    query,
  }: Pick<RouteRequest<typeof deviceEndpoints.list>, 'context' | 'session' | 'query'>
): Promise<RouteReply<typeof deviceEndpoints.list>> {
  const hasSession = (condition: SQL): SQL<boolean> =>
    exists(
      db
        .select({ id: sessions.id })
        .from(sessions)
        .where(
          and(
            eq(sessions.userId, devices.userId),
            eq(sessions.installationId, devices.installationId),
            condition
          )
        )
    ).mapWith(Boolean);

  const { id, model, system, appVersion, lastSignInAt } = devices;
  const rows = await db
    .select({
      id,
      model,
      system,
      appVersion,
      lastSignInAt,
      isCurrent: hasSession(eq(sessions.id, session.id)),
      isSignedIn: hasSession(gt(sessions.expiresAt, clock.now())),
    })
    .from(devices)
    .where(and(eq(devices.userId, userId), query.cursor ? lt(id, query.cursor) : undefined))
    .orderBy(desc(id))
    .limit(query.limit + 1);
  return buildPage(rows, query.limit, (row) => row.id);
}

/** Ends the sessions of a device. Its next sign-in raises the new-device alert again. */
export function signOutDevice({
  context,
  session: { userId },
  params,
}: RouteRequest<typeof deviceEndpoints.signOut>): Promise<void> {
  return runTransaction(context, async (tx) => {
    const { installationId } = requireRow(
      await tx
        .update(devices)
        .set({ isTrusted: false })
        .where(and(eq(devices.id, params.id), eq(devices.userId, userId)))
        .returning()
    );
    tx.defer(
      tx
        .delete(sessions)
        .where(and(eq(sessions.userId, userId), eq(sessions.installationId, installationId)))
    );
  });
}
