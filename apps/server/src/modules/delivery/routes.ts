import {
  courierCashEndpoints,
  courierEndpoints,
  dispatchEndpoints,
  exceptionEndpoints,
  jobEndpoints,
  trackingEndpoints,
} from '@qamariya/contracts/delivery';
import { orderEndpoints } from '@qamariya/contracts/orders';
import { eq } from 'drizzle-orm';

import { defineRoute, type Route } from '#platform';
import { orders } from '#schema/orders';

import { getHandInReceipt, listCashMovements, listShortfalls } from './cash-queries';
import { getCourierProfile, submitApplication, updateCourierProfile } from './courier-profile';
import { assignManually, countBoardJobs, listBoardCouriers, listBoardJobs } from './dispatch-board';
import { handInAtBranch, handInFromWallet } from './hand-ins';
import { declineJob, reportAttempt, reportCashDelivery, reportPickup } from './job-reports';
import { listOpenJobs, listTrips } from './list-jobs';
import { reinstateCourier, setCashLimit, suspendCourier } from './manage-couriers';
import { chooseResolution } from './resolve-exception';
import { getProofPhoto, getTracking, rateDelivery } from './tracking';
import { updateOrder } from './update-order';
import { disputeProof, submitProof } from './wallet-delivery';

export const routes: Route[] = [
  defineRoute(orderEndpoints.update, updateOrder),

  defineRoute(courierEndpoints.getProfile, ({ context, session }) =>
    getCourierProfile(context, session.userId)
  ),
  defineRoute(courierEndpoints.apply, submitApplication),
  defineRoute(courierEndpoints.update, updateCourierProfile),
  defineRoute(courierEndpoints.setCashLimit, setCashLimit),
  defineRoute(courierEndpoints.suspend, suspendCourier),
  defineRoute(courierEndpoints.reinstate, reinstateCourier),

  defineRoute(jobEndpoints.list, (request) =>
    listOpenJobs(request, 'courier', eq(orders.courierId, request.session.userId))
  ),
  defineRoute(jobEndpoints.listHistory, listTrips),
  defineRoute(jobEndpoints.decline, declineJob),
  defineRoute(jobEndpoints.submitProof, submitProof),
  defineRoute(jobEndpoints.reportPickup, reportPickup),
  defineRoute(jobEndpoints.reportAttempt, reportAttempt),
  defineRoute(jobEndpoints.reportCashDelivery, reportCashDelivery),

  defineRoute(courierCashEndpoints.listMovements, listCashMovements),
  defineRoute(courierCashEndpoints.listShortfalls, listShortfalls),
  defineRoute(courierCashEndpoints.getReceipt, getHandInReceipt),
  defineRoute(courierCashEndpoints.handInFromWallet, handInFromWallet),
  defineRoute(courierCashEndpoints.handInAtBranch, handInAtBranch),

  defineRoute(dispatchEndpoints.countJobs, ({ context }) => countBoardJobs(context)),
  defineRoute(dispatchEndpoints.listJobs, listBoardJobs),
  defineRoute(dispatchEndpoints.listCouriers, listBoardCouriers),
  defineRoute(dispatchEndpoints.assign, assignManually),
  defineRoute(exceptionEndpoints.resolve, chooseResolution),

  defineRoute(trackingEndpoints.get, getTracking),
  defineRoute(trackingEndpoints.getProofPhoto, getProofPhoto),
  defineRoute(trackingEndpoints.disputeProof, disputeProof),
  defineRoute(trackingEndpoints.rate, rateDelivery),
];
