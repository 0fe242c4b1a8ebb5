import { courierEndpoints, courierQueue } from '@qamariya/contracts/delivery';

import type { RoleSetup } from './role-setup';

/** Makes the account an on-duty courier in `YE-SA`. */
export async function setUpCourier({ account, operator }: RoleSetup): Promise<void> {
  await account.call(courierEndpoints.apply, {
    body: { governorates: ['YE-SA'], vehicle: 'motorbike' },
  });
  await operator.call(courierQueue.approve, { params: { id: account.id } });
  await account.call(courierEndpoints.update, { body: { onDuty: true } });
}
