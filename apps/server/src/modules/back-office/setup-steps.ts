import { SETUP_STEPS, type SetupStep } from '@qamariya/contracts/settings';
import { eq } from 'drizzle-orm';

import { hasRole } from '#modules/identity';
import { hasTradableRates } from '#modules/rates';
import type { Context } from '#platform';
import { bundles } from '#schema/billing';
import { branches } from '#schema/branches';
import { categories } from '#schema/catalog';
import { deliveryRoutes } from '#schema/coverage';
import { users } from '#schema/identity';
import { partners } from '#schema/partners';
import { companyContacts } from '#schema/settings';

const COMPLETION_CHECKS: Record<SetupStep, (context: Context) => Promise<boolean>> = {
  branches: async ({ db }) => (await db.$count(branches, eq(branches.active, true))) > 0,
  rates: ({ db, clock }) => hasTradableRates(db, clock.now()),
  operators: async ({ db }) => (await db.$count(users, hasRole('operator'))) > 1,
  contacts: async ({ db }) => (await db.$count(companyContacts)) > 0,
  biller: ({ biller }) => Promise.resolve(Boolean(biller)),
  bundles: async ({ db }) => (await db.$count(bundles)) > 0,
  partners: async ({ db }) => (await db.$count(partners)) > 0,
  routes: async ({ db }) => (await db.$count(deliveryRoutes, eq(deliveryRoutes.active, true))) > 0,
  categories: async ({ db }) => (await db.$count(categories)) > 0,
};

export async function listOpenSetupSteps(context: Context): Promise<SetupStep[]> {
  const isComplete = await Promise.all(SETUP_STEPS.map((step) => COMPLETION_CHECKS[step](context)));
  return SETUP_STEPS.filter((_step, index) => !isComplete[index]);
}
