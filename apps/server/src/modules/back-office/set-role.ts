import {
  type customerEndpoints,
  customerRefusals,
  type GrantableRole,
  ROLE_NAMES,
} from '@qamariya/contracts/customers';
import type { LocalizedText } from '@qamariya/contracts/language';
import { queueRefusals } from '@qamariya/contracts/queues';

import { recordAudit } from '#modules/audit';
import { getUser, grantRole, lockUser, revokeRole } from '#modules/identity';
import { sendNotice } from '#modules/notices';
import { type RouteRequest, runTransaction } from '#platform';

import { ROLE_RULES } from './role-rules';

function describeChange(
  role: GrantableRole,
  granted: boolean
): { action: string; summary: LocalizedText; notice: LocalizedText } {
  const { en, ar } = ROLE_NAMES[role];
  return granted
    ? {
        action: 'roles.grant',
        summary: { en: `Granted a role: ${en}`, ar: `منح صلاحية: ${ar}` },
        notice: { en: `Your account was given a role: ${en}`, ar: `مُنح حسابك صلاحية «${ar}»` },
      }
    : {
        action: 'roles.revoke',
        summary: { en: `Removed a role: ${en}`, ar: `سحب صلاحية: ${ar}` },
        notice: {
          en: `A role was removed from your account: ${en}`,
          ar: `سُحبت من حسابك صلاحية «${ar}»`,
        },
      };
}

export function setCustomerRole({
  context,
  session,
  params: { id: userId },
  body: { role, granted },
}: RouteRequest<typeof customerEndpoints.setRole>): Promise<void> {
  if (granted && userId === session.userId) throw queueRefusals.ownCase();
  const rule = ROLE_RULES[role];

  return runTransaction(context, async (tx) => {
    await lockUser(tx, userId);
    const { roles } = await getUser(tx, userId);
    if (roles.includes(role) === granted) return;

    if (granted) {
      if (!(await rule.isEligible(tx, userId))) throw customerRefusals.roleIneligible({ role });
      grantRole(tx, userId, role);
    } else {
      if (await rule.isInUse(tx, userId)) throw customerRefusals.roleInUse({ role });
      revokeRole(tx, userId, role);
    }
    const { action, summary, notice } = describeChange(role, granted);
    recordAudit(tx, { operatorId: session.userId, action, summary, subjectUserId: userId });
    sendNotice(tx, { userId, kind: 'security', text: notice, path: '/profile' });
  });
}
