import type { GrantableRole } from '@qamariya/contracts/customers';
import { and, eq, gt, inArray, isNull, or, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { isAdOpen } from '#modules/ads';
import { isLastOperator } from '#modules/identity';
import { getTraderDebt, IS_UNSETTLED } from '#modules/orders';
import { hasRefundableSales } from '#modules/refunds';
import type { Transaction } from '#platform';
import { ads, advertisers } from '#schema/ads';
import { shops } from '#schema/catalog';
import { couriers, deliveryExceptions as exceptions } from '#schema/delivery';
import { users } from '#schema/identity';
import { orders } from '#schema/orders';
import { refunds } from '#schema/refunds';

interface RoleRule {
  /** Whether the user has the record that the role's screens and endpoints work on. */
  isEligible(tx: Transaction, userId: string): Promise<boolean>;
  /** Whether removing the role would leave work or money that nobody can act on. */
  isInUse(tx: Transaction, userId: string): Promise<boolean>;
}

async function hasRow(
  tx: Transaction,
  table: PgTable,
  ...conditions: (SQL | undefined)[]
): Promise<boolean> {
  return (await tx.$count(table, and(...conditions))) > 0;
}

export const ROLE_RULES: Record<GrantableRole, RoleRule> = {
  operator: {
    isEligible: (tx, userId) =>
      hasRow(tx, users, eq(users.id, userId), eq(users.kycStatus, 'verified')),
    isInUse: isLastOperator,
  },
  trader: {
    isEligible: (tx, userId) =>
      hasRow(
        tx,
        shops,
        eq(shops.ownerId, userId),
        inArray(shops.status, ['approved', 'suspended'])
      ),
    isInUse: async (tx, userId) =>
      (await hasRow(tx, shops, eq(shops.ownerId, userId), eq(shops.status, 'approved'))) ||
      (await hasRow(tx, orders, eq(orders.traderId, userId), IS_UNSETTLED)) ||
      (await hasRefundableSales(tx, userId)) ||
      (await hasRow(tx, refunds, eq(refunds.traderId, userId), isNull(refunds.closedAt))) ||
      (await getTraderDebt(tx, userId)) > 0,
  },
  courier: {
    isEligible: (tx, userId) =>
      hasRow(
        tx,
        couriers,
        eq(couriers.id, userId),
        inArray(couriers.status, ['approved', 'suspended'])
      ),
    isInUse: async (tx, userId) =>
      (await hasRow(
        tx,
        couriers,
        eq(couriers.id, userId),
        or(eq(couriers.status, 'approved'), gt(couriers.cashInHand, 0))
      )) ||
      (await hasRow(
        tx,
        exceptions,
        eq(exceptions.courierId, userId),
        eq(exceptions.status, 'pending')
      )) ||
      hasRow(
        tx,
        orders,
        eq(orders.courierId, userId),
        inArray(orders.status, ['ready', 'picked_up'])
      ),
  },
  advertiser: {
    isEligible: (tx, userId) => hasRow(tx, advertisers, eq(advertisers.userId, userId)),
    isInUse: (tx, userId) => hasRow(tx, ads, eq(ads.advertiserId, userId), isAdOpen),
  },
};
