import { shopEndpoints, shopQueue } from '@qamariya/contracts/catalog';

import type { RoleSetup } from './role-setup';

/** Gives the account an approved shop in Sana'a City. */
export async function setUpTrader({ account, operator }: RoleSetup): Promise<void> {
  const shop = await account.call(shopEndpoints.apply, {
    body: {
      name: 'مناحل الوادي',
      governorate: 'YE-SA',
      district: 'التحرير',
      landmark: 'شارع جمال، بجوار البريد',
      phone: account.phone,
    },
  });
  await operator.call(shopQueue.approve, { params: { id: shop.id } });
}
