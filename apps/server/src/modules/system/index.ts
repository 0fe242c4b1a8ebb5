import { systemEndpoints } from '@qamariya/contracts/system';

import { abandonedJobSweep, defineRoute, type Feature, rateLimitSweep } from '#platform';

import { buildOpenApiDocument } from './openapi';

export function createSystemFeature(features: readonly Feature[]): Feature {
  const endpoints = [
    ...features.flatMap((feature) => feature.routes ?? []).map((route) => route.endpoint),
    ...Object.values(systemEndpoints),
  ];
  let openApiDocument: object | undefined;

  return {
    routes: [
      defineRoute(systemEndpoints.getReadiness, async ({ context }) => {
        await context.db.execute('select 1');
        return { status: 'ok' as const };
      }),
      defineRoute(systemEndpoints.getHealth, () => ({ status: 'ok' as const })),
      defineRoute(
        systemEndpoints.getOpenApiDocument,
        () => (openApiDocument ??= buildOpenApiDocument(endpoints))
      ),
    ],
    sweeps: [abandonedJobSweep, rateLimitSweep],
  };
}
