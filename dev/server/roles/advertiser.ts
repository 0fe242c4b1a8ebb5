import { adEndpoints } from '@qamariya/contracts/ads';
import { generateCode } from '@qamariya/server/platform';

import type { RoleSetup } from './role-setup';

export async function setUpAdvertiser({ account }: RoleSetup): Promise<void> {
  await account.call(adEndpoints.saveCompany, {
    body: {
      name: 'مؤسسة جبال حراز للتجارة',
      registrationNumber: generateCode(6),
      governorate: 'YE-SA',
    },
  });
}
