import { courierEndpoints, courierQueue } from '@qamariya/contracts/delivery';
import { GOVERNORATES } from '@qamariya/contracts/geography';
import { HOUR_MS } from '@qamariya/contracts/time';

import { createAccount } from '../../accounts';
import type { DevServer } from '../../dev-server';
import type { People } from '../people';
import { loadDeliveredOrders } from './delivered-orders';
import { loadOpenJobs } from './open-jobs';

/** Neither goes on duty, so every ready order goes to the test courier. */
const OTHER_COURIERS = [
  {
    fullName: 'وضاح سالم اليافعي',
    governorates: ['YE-AD', 'YE-LA'],
    vehicle: 'van',
    ageHours: 200,
    isApproved: true,
  },
  {
    fullName: 'هشام عبده الصبري',
    governorates: ['YE-TA', 'YE-IB'],
    vehicle: 'car',
    ageHours: 4,
    isApproved: false,
  },
] as const;

export async function loadDeliveries(server: DevServer, people: People): Promise<void> {
  await people.courier.call(courierEndpoints.update, { body: { governorates: GOVERNORATES } });
  for (const { fullName, governorates, vehicle, ageHours, isApproved } of OTHER_COURIERS) {
    await server.clock.runInPast(ageHours * HOUR_MS, async () => {
      const { id, call } = await createAccount(server, { fullName });
      await call(courierEndpoints.apply, { body: { governorates: [...governorates], vehicle } });
      if (isApproved) await people.operator.call(courierQueue.approve, { params: { id } });
    });
  }
  await loadDeliveredOrders(server, people);
  await loadOpenJobs(server, people);
}
