import { GOVERNORATES } from '@qamariya/contracts/geography';
import { saveDeliveryRoutes } from '@qamariya/server/modules/coverage';

import type { DevServer } from '../dev-server';

/** Serves every route free of charge. */
export async function loadCoverage({ context }: DevServer): Promise<void> {
  for (const origin of GOVERNORATES) {
    const terms = { origin, fee: 0, active: true };
    await saveDeliveryRoutes(context, {
      ...terms,
      destinations: GOVERNORATES,
      courierPay: 1500,
      usualDays: 3,
    });
    await saveDeliveryRoutes(context, {
      ...terms,
      destinations: [origin],
      courierPay: 500,
      usualDays: 1,
    });
  }
}
