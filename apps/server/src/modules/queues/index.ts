import { queueEndpoints } from '@qamariya/contracts/queues';

import { buildSinglePage, defineRoute, type Feature } from '#platform';

export { buildCaseFilter, buildCaseOrder, type CaseColumns, summarizeCases } from './case-queries';
export { assertCanDecide, createQueue, type Decision } from './create-queue';

/** Serves the routes and the summaries of every queue that `features` declare. */
export function createQueuesFeature(features: readonly Feature[]): Feature {
  const queues = features.flatMap((feature) => feature.queues ?? []);
  const summariesRoute = defineRoute(queueEndpoints.listSummaries, async ({ context }) =>
    buildSinglePage(
      await Promise.all(
        queues.map(async (queue) => ({ name: queue.name, ...(await queue.summarize(context.db)) }))
      )
    )
  );
  return { routes: [summariesRoute, ...queues.flatMap((queue) => queue.routes)] };
}
