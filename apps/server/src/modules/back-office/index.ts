import { auditEndpoints } from '@qamariya/contracts/audit';
import { customerEndpoints } from '@qamariya/contracts/customers';
import { settingsEndpoints } from '@qamariya/contracts/settings';

import { createActivityLister } from '#modules/activity';
import { listDevices } from '#modules/identity';
import { defineRoute, type Feature } from '#platform';

import { searchAuditLog } from './audit-log';
import { searchCustomers } from './customer-search';
import { setCustomerFrozen } from './freeze-customer';
import { getCustomer } from './get-customer';
import { setCustomerRole } from './set-role';
import { listOpenSetupSteps } from './setup-steps';

export function createBackOfficeFeature(features: readonly Feature[]): Feature {
  const listActivity = createActivityLister(
    features.flatMap((feature) => feature.activitySources ?? [])
  );
  return {
    routes: [
      defineRoute(auditEndpoints.list, searchAuditLog),
      defineRoute(settingsEndpoints.getSetup, async ({ context }) => ({
        openSteps: await listOpenSetupSteps(context),
      })),
      defineRoute(customerEndpoints.list, searchCustomers),
      defineRoute(customerEndpoints.get, getCustomer),
      defineRoute(customerEndpoints.listActivity, (request) =>
        listActivity(request.params.id, request)
      ),
      defineRoute(customerEndpoints.listDevices, (request) =>
        listDevices(request.params.id, request)
      ),
      defineRoute(customerEndpoints.setFrozen, async (request) => {
        await setCustomerFrozen(request);
        return {};
      }),
      defineRoute(customerEndpoints.setRole, async (request) => {
        await setCustomerRole(request);
        return {};
      }),
    ],
  };
}
