import { activityEndpoints } from '@qamariya/contracts/activity';

import { defineRoute, type Feature } from '#platform';

import { createActivityLister } from './list-activity';

export { createActivityLister };

export function createActivityFeature(features: readonly Feature[]): Feature {
  const listActivity = createActivityLister(
    features.flatMap((feature) => feature.activitySources ?? [])
  );
  return {
    routes: [
      defineRoute(activityEndpoints.list, (request) =>
        listActivity(request.session.userId, request)
      ),
    ],
  };
}
