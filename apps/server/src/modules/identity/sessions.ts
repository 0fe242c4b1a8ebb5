import { randomBytes } from 'node:crypto';

import { addMilliseconds, DAY_MS, HOUR_MS } from '@qamariya/contracts/time';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import {
  type Context,
  createId,
  defineBatchLoader,
  type Executor,
  hashSha256,
  type Keyring,
  prepareStatement,
  type Session,
  type Sweep,
  type Transaction,
} from '#platform';
import { sessions, users } from '#schema/identity';

import { recordDevice, UNKNOWN_DEVICE } from './devices';

const SESSION_LIFETIME_MS = 90 * DAY_MS;

export function computePinVerifier(keyring: Keyring, token: string, pinDigest: string): string {
  return keyring.computeHmac(token + pinDigest);
}

/** Creates a session for a user whose PIN has been verified, and returns its token. */
export function createSession(
  tx: Transaction,
  userId: string,
  pinDigest: string,
  device = UNKNOWN_DEVICE
): string {
  const token = randomBytes(32).toString('base64url');
  recordDevice(tx, userId, device);
  tx.deferInsert(sessions, [
    {
      id: createId(),
      userId,
      installationId: device.installationId,
      tokenHash: hashSha256(token),
      pinVerifier: computePinVerifier(tx.context.keyring, token, pinDigest),
      createdAt: tx.now,
      expiresAt: addMilliseconds(tx.now, SESSION_LIFETIME_MS),
    },
  ]);
  return token;
}

const selectSessions = prepareStatement((db) =>
  db
    .select({
      id: sessions.id,
      userId: sessions.userId,
      tokenHash: sessions.tokenHash,
      pinVerifier: sessions.pinVerifier,
      roles: users.roles,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`,
        gt(sessions.expiresAt, sql.placeholder('now'))
      )
    )
);

const loadSessions = defineBatchLoader(
  ({ db, clock }, tokenHashes) => selectSessions(db, { tokenHashes, now: clock.now() }),
  (row) => row.tokenHash
);

export async function findSession(context: Context, token: string): Promise<Session | undefined> {
  const [row] = await loadSessions(context, hashSha256(token));
  return (
    row && { id: row.id, userId: row.userId, roles: row.roles, pinVerifier: row.pinVerifier, token }
  );
}

export async function endSession(executor: Executor, sessionId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
}

export const expiredSessionsSweep: Sweep = {
  name: 'delete-expired-sessions',
  intervalMs: HOUR_MS,
  run: ({ db, clock }) => db.delete(sessions).where(lte(sessions.expiresAt, clock.now())),
};
