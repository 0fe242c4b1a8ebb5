import { z } from 'zod';

import { governorateSchema } from '../geography';
import { idSchema, type Wire } from '../http';
import type { LocalizedText } from '../language';
import { sumBy } from '../money';
import { timestampSchema } from '../time';
import { addressSchema } from './addresses';
import {
  CANCEL_CAUSES,
  type CancelCause,
  ORDER_ACTIONS,
  ORDER_STATUSES,
  ORDER_VIEWERS,
} from './transitions';

export const PAY_METHODS = ['wallet', 'cod'] as const;
export type PayMethod = (typeof PAY_METHODS)[number];

export const CANCEL_CAUSE_TEXTS: Record<CancelCause, LocalizedText> = {
  buyer: { en: 'Cancelled at the buyer’s request', ar: 'أُلغي بطلب من المشتري' },
  trader: { en: 'The shop declined it', ar: 'اعتذر المتجر عن تنفيذه' },
  operator: { en: 'Our staff cancelled it', ar: 'ألغاه موظفو قمرية' },
  not_accepted: { en: 'The shop did not accept it in time', ar: 'لم يقبله المتجر في الوقت المحدد' },
  not_picked_up: {
    en: 'It did not leave the shop in time',
    ar: 'لم يخرج من المتجر في الوقت المحدد',
  },
  returned: {
    en: 'It could not be delivered and went back to the shop',
    ar: 'تعذّر تسليمه وأُعيد إلى المتجر',
  },
};

/** A line as it was at checkout. Later edits of the product do not change it. */
export const orderLineSchema = z.object({
  productId: idSchema,
  optionId: idSchema.nullable(),
  qty: z.int(),
  price: z.int(),
  title: z.string(),
  optionName: z.string().nullable(),
  photo: idSchema.nullable(),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export function sumLines(lines: readonly Pick<OrderLine, 'qty' | 'price'>[]): number {
  return sumBy(lines, ({ qty, price }) => qty * price);
}

/** All amounts are in YER. */
export const orderSchema = z.object({
  id: idSchema,
  number: z.int(),
  status: z.enum(ORDER_STATUSES),
  /** The caller's part in the order. */
  viewer: z.enum(ORDER_VIEWERS),
  actions: z.array(z.enum(ORDER_ACTIONS)),
  buyerId: idSchema,
  buyerName: z.string(),
  shopId: idSchema,
  shopName: z.string(),
  courierId: idSchema.nullable(),
  items: z.array(orderLineSchema),
  deliveryFee: z.int(),
  /** The goods plus `deliveryFee`. */
  total: z.int(),
  payMethod: z.enum(PAY_METHODS),
  codCollected: z.int().nullable(),
  destination: governorateSchema,
  /** Null for the trader and the courier once the order is closed, and after erasure. */
  address: addressSchema.nullable(),
  /** The buyer's note. It is empty whenever `address` is null. */
  note: z.string(),
  usualDays: z.int(),
  /** Only for the buyer of an open wallet order. */
  handoverCode: z.string().nullable(),
  /** Only for the trader and operators. `proceeds` is the goods less the other two amounts. */
  sale: z
    .object({
      commission: z.int(),
      debtRepaid: z.int(),
      proceeds: z.int(),
      /** The trader's share of the refunds that were paid. */
      refundedShare: z.int(),
      paidAt: timestampSchema.nullable(),
    })
    .nullable(),
  cancelCause: z.enum(CANCEL_CAUSES).nullable(),
  cancelReason: z.string().nullable(),
  /** When the order cancels itself unless it moves on. */
  expiresAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  acceptedAt: timestampSchema.nullable(),
  readyAt: timestampSchema.nullable(),
  pickedUpAt: timestampSchema.nullable(),
  deliveredAt: timestampSchema.nullable(),
  cancelledAt: timestampSchema.nullable(),
});
export type Order = Wire<typeof orderSchema>;
