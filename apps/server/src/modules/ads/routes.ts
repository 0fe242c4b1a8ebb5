import { adEndpoints } from '@qamariya/contracts/ads';

import { defineRoute, type Route } from '#platform';

import { getCompany, saveCompany } from './companies';
import { createAd } from './create-ad';
import { listFeed } from './feed';
import { getOwnAd, listOwnAds } from './own-ads';
import { recordReports } from './record-reports';
import { removeAd, stopAd } from './stop-ad';

export const routes: Route[] = [
  defineRoute(adEndpoints.getCompany, ({ context, session }) =>
    getCompany(context.db, session.userId)
  ),
  defineRoute(adEndpoints.saveCompany, saveCompany),
  defineRoute(adEndpoints.listFeed, listFeed),
  defineRoute(adEndpoints.report, async (request) => {
    await recordReports(request);
    return {};
  }),
  defineRoute(adEndpoints.create, createAd),
  defineRoute(adEndpoints.list, listOwnAds),
  defineRoute(adEndpoints.get, getOwnAd),
  defineRoute(adEndpoints.stop, stopAd),
  defineRoute(adEndpoints.remove, removeAd),
];
