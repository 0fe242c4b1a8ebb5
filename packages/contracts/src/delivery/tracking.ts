import { z } from 'zod';

import { defineEndpoint, emptySchema, fileSchema, idParamsSchema, type Wire } from '../http';
import { attemptSchema } from './attempts';
import { VEHICLES } from './couriers';
import { JOB_ACTIONS, JOB_STAGES } from './transitions';

const trackingSchema = z.object({
  /** Null when the order has never been ready. */
  stage: z.enum(JOB_STAGES).nullable(),
  actions: z.array(z.enum(JOB_ACTIONS)),
  /** `phone` is null once the job is closed. */
  courier: z
    .object({ firstName: z.string(), phone: z.string().nullable(), vehicle: z.enum(VEHICLES) })
    .nullable(),
  attempts: z.array(attemptSchema),
  isProofDisputed: z.boolean(),
  /** The cash that is missing before the trader is paid, in YER. */
  shortfall: z.int(),
  canRate: z.boolean(),
  rating: z.int().nullable(),
});
export type Tracking = Wire<typeof trackingSchema>;

const orderPartyCall = { access: 'subscriber', params: idParamsSchema } as const;

export const trackingEndpoints = {
  get: defineEndpoint({
    ...orderPartyCall,
    method: 'GET',
    path: '/orders/:id/delivery',
    summary: 'Get the courier, attempts and stage of an order',
    response: trackingSchema,
  }),
  getProofPhoto: defineEndpoint({
    ...orderPartyCall,
    method: 'GET',
    path: '/orders/:id/delivery/proof',
    summary: 'Get the photo that awaits the confirmation of the signed-in buyer',
    response: fileSchema,
  }),
  disputeProof: defineEndpoint({
    ...orderPartyCall,
    method: 'POST',
    path: '/orders/:id/delivery/proof/dispute',
    summary: 'Tell the operators that the photographed order was not received',
    response: emptySchema,
  }),
  rate: defineEndpoint({
    ...orderPartyCall,
    method: 'PUT',
    path: '/orders/:id/delivery/rating',
    summary: 'Rate a delivery as its buyer',
    body: z.object({ rating: z.int().min(1).max(5) }),
    response: emptySchema,
  }),
};
