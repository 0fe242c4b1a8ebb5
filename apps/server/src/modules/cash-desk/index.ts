import type { Feature } from '#platform';

import { activitySources } from './activity';
import { approvalsQueue } from './approvals-queue';
import { personalData } from './personal-data';
import { routes } from './routes';
import { expiredWithdrawalsSweep, withdrawalsHolding } from './withdrawals';

export const cashDeskFeature: Feature = {
  routes,
  sweeps: [expiredWithdrawalsSweep],
  queues: [approvalsQueue],
  activitySources,
  holdings: [withdrawalsHolding],
  personalData,
};
