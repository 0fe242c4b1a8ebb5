import { saveDeliveryRoutes } from '@qamariya/server/modules/coverage';

import type { DevServer } from '../dev-server';

export function loadDeliveryRoutes({ context }: DevServer): Promise<void> {
  return saveDeliveryRoutes(context, {
    origin: 'YE-SA',
    destinations: ['YE-SA'],
    fee: 0,
    courierPay: 0,
    usualDays: 1,
    active: true,
  });
}
