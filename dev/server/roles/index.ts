import type { Role } from '@qamariya/contracts/http';

import { setUpAdvertiser } from './advertiser';
import { setUpCourier } from './courier';
import { setUpOperator } from './operator';
import type { RoleSetup } from './role-setup';
import { setUpTrader } from './trader';

/** How an account comes to hold each role. Every account is already a subscriber. */
export const ROLE_SETUPS: Partial<Record<Role, (setup: RoleSetup) => Promise<void>>> = {
  trader: setUpTrader,
  courier: setUpCourier,
  advertiser: setUpAdvertiser,
  operator: setUpOperator,
};
