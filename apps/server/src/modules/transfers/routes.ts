import { transferEndpoints } from '@qamariya/contracts/transfers';

import { defineRoute, type Route } from '#platform';

import { createTransfer } from './create-transfer';
import { getTransfer } from './get-transfer';
import { findRecipient, listRecentRecipients } from './recipients';

export const routes: Route[] = [
  defineRoute(transferEndpoints.findRecipient, findRecipient),
  defineRoute(transferEndpoints.listRecentRecipients, listRecentRecipients),
  defineRoute(transferEndpoints.create, createTransfer),
  defineRoute(transferEndpoints.get, getTransfer),
];
