import { refundEndpoints } from '@qamariya/contracts/refunds';

import { defineRoute, type Route } from '#platform';

import { agreeToRefund, disputeRefund, withdrawRefund } from './answer-refund';
import { getRefundPhoto } from './get-photo';
import { listOpenShopRefunds, listOrderRefunds } from './list-refunds';
import { requestRefund } from './request-refund';

export const routes: Route[] = [
  defineRoute(refundEndpoints.listForOrder, listOrderRefunds),
  defineRoute(refundEndpoints.getPhoto, getRefundPhoto),
  defineRoute(refundEndpoints.create, requestRefund),
  defineRoute(refundEndpoints.listOpenForShop, listOpenShopRefunds),
  defineRoute(refundEndpoints.agree, agreeToRefund),
  defineRoute(refundEndpoints.dispute, disputeRefund),
  defineRoute(refundEndpoints.withdraw, withdrawRefund),
];
