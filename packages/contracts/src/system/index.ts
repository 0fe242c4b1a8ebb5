import { z } from 'zod';

import { defineEndpoint } from '../http';

export const systemEndpoints = {
  getHealth: defineEndpoint({
    method: 'GET',
    path: '/health',
    summary: 'Check that the process is running',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  getReadiness: defineEndpoint({
    method: 'GET',
    path: '/ready',
    summary: 'Check that the process can reach its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  }),
  getOpenApiDocument: defineEndpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'Get the OpenAPI description of this API',
    access: 'public',
    response: z.unknown(),
  }),
};
