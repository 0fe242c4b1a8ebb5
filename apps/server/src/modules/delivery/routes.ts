import { courierEndpoints, jobEndpoints, trackingEndpoints } from '@qamariya/contracts/delivery';
import { orderEndpoints } from '@qamariya/contracts/orders';

import { defineRoute, type Route } from '#platform';

import { getCourierProfile, submitApplication, updateCourierProfile } from './courier-profile';
import { updateOrder } from './update-order';
import { disputeProof, submitProof } from './wallet-delivery';

export const routes: Route[] = [
  defineRoute(orderEndpoints.update, updateOrder),
  defineRoute(courierEndpoints.getProfile, ({ context, session }) =>
    getCourierProfile(context, session.userId)
  ),
  defineRoute(courierEndpoints.apply, submitApplication),
  defineRoute(courierEndpoints.update, updateCourierProfile),
  defineRoute(jobEndpoints.submitProof, submitProof),
  defineRoute(trackingEndpoints.disputeProof, disputeProof),
];
