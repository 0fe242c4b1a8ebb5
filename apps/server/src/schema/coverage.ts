import { GOVERNORATES } from '@qamariya/contracts/geography';
import { boolean, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { amountColumn } from './columns';

export const deliveryRoutes = pgTable(
  'delivery_routes',
  {
    origin: text({ enum: GOVERNORATES }).notNull(),
    destination: text({ enum: GOVERNORATES }).notNull(),
    fee: amountColumn().notNull(),
    courierPay: amountColumn().notNull(),
    usualDays: integer().notNull(),
    active: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.origin, table.destination] })]
);
