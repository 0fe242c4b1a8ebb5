import { z } from 'zod';

import { GOVERNORATES, governorateSchema } from '../geography';
import { defineEndpoint, emptySchema, idParamsSchema, idSchema, type Wire } from '../http';
import { MAX_AMOUNT } from '../money';
import { defineQueue, reasonSchema } from '../queues';

export const COURIER_STATUSES = ['pending', 'approved', 'rejected', 'suspended'] as const;
export type CourierStatus = (typeof COURIER_STATUSES)[number];

export const VEHICLES = ['motorbike', 'car', 'van', 'bicycle'] as const;
export type Vehicle = (typeof VEHICLES)[number];

export const courierApplicationSchema = z.object({
  governorates: z
    .array(governorateSchema)
    .min(1)
    .max(GOVERNORATES.length)
    .overwrite((codes) => [...new Set(codes)]),
  vehicle: z.enum(VEHICLES),
});
export type CourierApplication = z.infer<typeof courierApplicationSchema>;

/** All amounts are in YER. */
export const courierSchema = z.object({
  /** The courier's user id. */
  id: idSchema,
  fullName: z.string(),
  phone: z.string(),
  status: z.enum(COURIER_STATUSES),
  /** Why the application was rejected or the courier was suspended. */
  reason: z.string().nullable(),
  governorates: z.array(governorateSchema),
  vehicle: z.enum(VEHICLES),
  onDuty: z.boolean(),
  cashLimit: z.int(),
  cashInHand: z.int(),
  /** The total of the open cash jobs. */
  cashToCollect: z.int(),
  openJobCount: z.int(),
  deliveredCount: z.int(),
  rating: z.number().nullable(),
  ratingCount: z.int(),
});
export type Courier = z.infer<typeof courierSchema>;

export function calculateAvailableCashLimit(
  courier: Pick<Courier, 'cashLimit' | 'cashInHand' | 'cashToCollect'>
): number {
  return Math.max(0, courier.cashLimit - courier.cashInHand - courier.cashToCollect);
}

const courierProfileSchema = z.object({
  /** Null until the user applies. */
  courier: courierSchema.nullable(),
  earnings: z.object({ today: z.int(), lastSevenDays: z.int() }),
});
export type CourierProfile = Wire<typeof courierProfileSchema>;

const operatorChange = {
  access: 'operator',
  params: idParamsSchema,
  response: emptySchema,
} as const;

export const courierEndpoints = {
  getProfile: defineEndpoint({
    method: 'GET',
    path: '/courier',
    summary: 'Get the courier profile of the signed-in user',
    access: 'subscriber',
    response: courierProfileSchema,
  }),
  apply: defineEndpoint({
    method: 'POST',
    path: '/courier',
    summary: 'Apply to be a courier',
    access: 'subscriber',
    body: courierApplicationSchema,
    response: courierProfileSchema,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/courier',
    summary: 'Go on or off duty, or change governorates or vehicle',
    access: 'courier',
    body: courierApplicationSchema.extend({ onDuty: z.boolean() }).partial(),
    response: courierProfileSchema,
  }),
  setCashLimit: defineEndpoint({
    ...operatorChange,
    method: 'PUT',
    path: '/admin/couriers/:id/cash-limit',
    summary: 'Set the cash limit of a courier',
    body: z.object({ cashLimit: z.int().min(0).max(MAX_AMOUNT) }),
  }),
  suspend: defineEndpoint({
    ...operatorChange,
    method: 'POST',
    path: '/admin/couriers/:id/suspend',
    summary: 'Suspend a courier and reassign the jobs that they have not picked up',
    body: z.object({ reason: reasonSchema }),
  }),
  reinstate: defineEndpoint({
    ...operatorChange,
    method: 'POST',
    path: '/admin/couriers/:id/reinstate',
    summary: 'Lift the suspension of a courier',
  }),
};

/** The `:id` of a case is the applicant's user id. */
export const courierQueue = defineQueue({
  name: 'couriers',
  title: { en: 'Couriers', ar: 'المندوبون' },
  details: courierSchema,
});
