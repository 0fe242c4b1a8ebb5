import type { identityEndpoints } from '@qamariya/contracts/identity';
import { and, eq, ne } from 'drizzle-orm';

import { sendNotice } from '#modules/notices';
import type { RouteRequest } from '#platform';
import { sessions, users } from '#schema/identity';

import { hashPin, runWithPin } from './pin';
import { computePinVerifier } from './sessions';

export function changePin(
  request: RouteRequest<typeof identityEndpoints.changePin>
): Promise<void> {
  const { context, session, body } = request;
  return runWithPin(request, async (tx, user) => {
    const pinHash = await hashPin(context, body.newPinDigest);
    const pinVerifier = computePinVerifier(context.keyring, session.token, body.newPinDigest);

    tx.defer(tx.update(users).set({ pinHash }).where(eq(users.id, user.id)));
    tx.defer(tx.update(sessions).set({ pinVerifier }).where(eq(sessions.id, session.id)));
    tx.defer(
      tx.delete(sessions).where(and(eq(sessions.userId, user.id), ne(sessions.id, session.id)))
    );
    sendNotice(tx, {
      userId: user.id,
      kind: 'security',
      text: {
        en: 'Your PIN was changed and your other devices were signed out',
        ar: 'تم تغيير رمزك السري وتسجيل الخروج من أجهزتك الأخرى',
      },
      path: '/profile',
    });
  });
}
