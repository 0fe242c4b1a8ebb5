import { remittanceEndpoints } from '@qamariya/contracts/remittances';

import { defineRoute, type Route } from '#platform';

import { cancelRemittance } from './cancel-remittance';
import { createRemittance } from './create-remittance';
import { getRemittance, listIncoming, listRecentReceivers } from './queries';
import { receiveRemittance } from './receive-remittance';
import { getTariff } from './tariff';

export const routes: Route[] = [
  defineRoute(remittanceEndpoints.create, createRemittance),
  defineRoute(remittanceEndpoints.receive, receiveRemittance),
  defineRoute(remittanceEndpoints.getTariff, ({ context }) => getTariff(context.db)),
  defineRoute(remittanceEndpoints.listRecentReceivers, listRecentReceivers),
  defineRoute(remittanceEndpoints.listIncoming, listIncoming),
  defineRoute(remittanceEndpoints.get, getRemittance),
  defineRoute(remittanceEndpoints.cancel, cancelRemittance),
];
