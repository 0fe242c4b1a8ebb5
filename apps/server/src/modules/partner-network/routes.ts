import {
  inboundEndpoints,
  inboundSheetImport,
  partnerMessageEndpoint,
} from '@qamariya/contracts/partner-network';

import { defineRoute, type Route } from '#platform';

import { importSheet } from './import-sheet';
import { createInbound, listInbound, returnInbound } from './inbound-records';
import { receiveMessage } from './receive-message';

export const routes: Route[] = [
  defineRoute(partnerMessageEndpoint, receiveMessage),
  defineRoute(inboundEndpoints.list, listInbound),
  defineRoute(inboundEndpoints.create, createInbound),
  defineRoute(inboundEndpoints.cancel, returnInbound),
  defineRoute(inboundSheetImport, importSheet),
];
