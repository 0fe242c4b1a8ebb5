import { type ExceptionKind, exceptionQueue, RESOLUTIONS } from '@qamariya/contracts/delivery';
import { type Language, type LocalizedText } from '@qamariya/contracts/language';
import type { queueCaseSchema } from '@qamariya/contracts/queues';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';

import { buildUserSearch, selectUserName } from '#modules/identity';
import { buildNumberSearch } from '#modules/orders';
import {
  buildCaseFilter,
  buildCaseOrder,
  type CaseColumns,
  createQueue,
  summarizeCases,
} from '#modules/queues';
import { buildPage, type Queue, requireRow } from '#platform';
import { shops } from '#schema/catalog';
import { deliveries, deliveryExceptions as exceptions } from '#schema/delivery';
import { users } from '#schema/identity';
import { orders } from '#schema/orders';

import { type ExceptionRow, IS_PENDING } from './exception-rows';
import { listResolutions, resolveException } from './resolve-exception';

const KIND_TITLES: Record<ExceptionKind, LocalizedText> = {
  short_cash: { en: 'Short cash', ar: 'تحصيل ناقص' },
  proof_photo: { en: 'Photo proof', ar: 'تسليم بصورة' },
  conflict: { en: 'Late report', ar: 'بلاغ متأخر' },
};

const caseColumns: CaseColumns = {
  id: exceptions.id,
  createdAt: exceptions.createdAt,
  isOpen: IS_PENDING,
};

function buildCase(
  {
    exception,
    number,
    courierName,
  }: { exception: ExceptionRow; number: number; courierName: string },
  language: Language
): z.output<typeof queueCaseSchema> {
  const { id, kind, status, reason, amount, isDisputed, createdAt } = exception;
  return {
    id,
    title: `${KIND_TITLES[kind][language]} · ${number}`,
    subtitle: courierName,
    status,
    reason,
    flagCount: isDisputed ? 1 : 0,
    version: String(amount),
    createdAt,
  };
}

export const deliveryExceptionQueue: Queue = createQueue(exceptionQueue, {
  summarize: (executor) => summarizeCases(executor, caseColumns),

  async list({ db }, query, { language }) {
    const rows = await db
      .select({
        exception: exceptions,
        number: orders.number,
        courierName: selectUserName(exceptions.courierId, language),
      })
      .from(exceptions)
      .innerJoin(orders, eq(orders.id, exceptions.orderId))
      .innerJoin(users, eq(users.id, exceptions.courierId))
      .where(
        and(
          buildCaseFilter(caseColumns, query),
          buildNumberSearch(query.q) ?? buildUserSearch(query.q)
        )
      )
      .orderBy(buildCaseOrder(caseColumns, query))
      .limit(query.limit + 1);
    return buildPage(
      rows.map((row) => buildCase(row, language)),
      query.limit,
      (item) => item.id
    );
  },

  async get({ db }, id, { language }) {
    const { exception, order, delivery, ...parties } = requireRow(
      await db
        .select({
          exception: exceptions,
          order: orders,
          delivery: deliveries,
          shopName: shops.name,
          buyerName: selectUserName(orders.buyerId, language),
          courierName: selectUserName(exceptions.courierId, language),
          courierPhone: users.phone,
        })
        .from(exceptions)
        .innerJoin(orders, eq(orders.id, exceptions.orderId))
        .innerJoin(deliveries, eq(deliveries.orderId, orders.id))
        .innerJoin(shops, eq(shops.id, orders.shopId))
        .innerJoin(users, eq(users.id, exceptions.courierId))
        .where(eq(exceptions.id, id))
    );
    const { kind, orderId, amount, reportedAction, photoRef, isDisputed, resolution } = exception;
    return {
      ...buildCase({ exception, number: order.number, courierName: parties.courierName }, language),
      subtitle: null,
      details: {
        ...parties,
        kind,
        orderId,
        amount,
        reportedAction,
        attemptReason: exception.attemptReason,
        photoRef,
        isDisputed,
        resolution,
        number: order.number,
        orderStatus: order.status,
        total: order.total,
        codCollected: order.codCollected ?? 0,
        buyerPhone: order.address?.phone ?? null,
        resolutions: listResolutions(exception, { order, delivery }),
      },
    };
  },

  decide: (tx, decision) =>
    resolveException(
      tx,
      decision,
      (resolution) => RESOLUTIONS[resolution].status === decision.status
    ),
});
