import type { Feature } from '#platform';

import { activitySources } from './activity';
import { expiredOrdersSweep } from './expire-orders';
import { holdings } from './holdings';
import { personalData } from './personal-data';
import { routes } from './routes';

export { type EscrowFunding, fundEscrow, payProceeds } from './escrow';
export {
  buildNumberSearch,
  IS_UNSETTLED,
  lockOrder,
  type OrderRow,
  setOrderCourier,
} from './order-rows';
export { getOrderViewer, presentOrder } from './present-order';
export { addTraderDebt, getTraderDebt } from './trader-debt';
export { transitionOrder } from './transition-order';

export const ordersFeature: Feature = {
  routes,
  sweeps: [expiredOrdersSweep],
  activitySources,
  holdings,
  personalData,
};
