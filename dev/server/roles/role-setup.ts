import type { DevAccount } from '../accounts';
import type { DevServer } from '../dev-server';

export interface RoleSetup {
  server: DevServer;
  account: DevAccount;
  operator: DevAccount;
}
