import { type adEndpoints, adRefusals, type Company } from '@qamariya/contracts/ads';
import { eq } from 'drizzle-orm';

import { assertVerified, getUser, grantRole, lockUser } from '#modules/identity';
import { type Executor, type RouteReply, type RouteRequest, runTransaction } from '#platform';
import { advertisers } from '#schema/ads';

export async function findCompany(executor: Executor, userId: string): Promise<Company | null> {
  const { name, registrationNumber, governorate } = advertisers;
  const [company] = await executor
    .select({ name, registrationNumber, governorate })
    .from(advertisers)
    .where(eq(advertisers.userId, userId));
  return company ?? null;
}

/** A company is suspended when an operator has removed the advertiser role from its user. */
export async function getCompany(
  executor: Executor,
  userId: string
): Promise<RouteReply<typeof adEndpoints.getCompany>> {
  const [company, { roles }] = await Promise.all([
    findCompany(executor, userId),
    getUser(executor, userId),
  ]);
  return { company, isSuspended: company !== null && !roles.includes('advertiser') };
}

export function saveCompany({
  context,
  session: { userId },
  body: company,
}: RouteRequest<typeof adEndpoints.saveCompany>): Promise<Company> {
  return runTransaction(context, async (tx) => {
    const user = await lockUser(tx, userId);
    assertVerified(user);
    if (user.country !== 'YE') throw adRefusals.advertiserAbroad();
    if ((await getCompany(tx, userId)).isSuspended) throw adRefusals.advertisingSuspended();

    tx.defer(
      tx
        .insert(advertisers)
        .values({ ...company, userId })
        .onConflictDoUpdate({ target: advertisers.userId, set: company })
    );
    grantRole(tx, userId, 'advertiser');
    return company;
  });
}
