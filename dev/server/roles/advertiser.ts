import { grantRole } from '@qamariya/server/modules/identity';
import { runTransaction } from '@qamariya/server/platform';

import type { RoleSetup } from './role-setup';

export function setUpAdvertiser({ server, account }: RoleSetup): Promise<void> {
  return runTransaction(server.context, (tx) => grantRole(tx, account.id, 'advertiser'));
}
