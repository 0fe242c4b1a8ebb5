import {
  findUserByPhone,
  grantRole,
  hashPin,
  updateIdentity,
  type UserRow,
} from '#modules/identity';
import { type Context, runTransaction } from '#platform';

import { openAccount } from './sign-in-or-register';

/** Creates a verified operator without a review, since the first one has nobody to review it. */
export function createOperator(
  context: Context,
  { phone, fullName, pinDigest }: { phone: string; fullName: string; pinDigest: string }
): Promise<UserRow> {
  return runTransaction(context, async (tx) => {
    if (await findUserByPhone(tx, phone)) {
      throw new Error('This phone already has an account. Grant it the role in the back office.');
    }
    const pinHash = await hashPin(context, pinDigest);
    const user = await openAccount(tx, { phone, pinHash, lang: 'ar' });
    grantRole(tx, user.id, 'operator');
    return updateIdentity(tx, user.id, { fullName, kycStatus: 'verified' });
  });
}
