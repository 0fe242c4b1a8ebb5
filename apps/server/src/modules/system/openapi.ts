import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
  type ZodRequestBody,
} from '@asteasolutions/zod-to-openapi';
import { type Access, type Endpoint, fileSchema, refusalSchema } from '@qamariya/contracts/http';
import { z } from 'zod';

const binarySchema = z.string().meta({ format: 'binary' });

function describeBody({ body, upload }: Endpoint): ZodRequestBody | undefined {
  if (upload) {
    const fields = body instanceof z.ZodObject ? body : z.object({});
    return {
      content: { 'multipart/form-data': { schema: fields.extend({ file: binarySchema }) } },
    };
  }
  return body && { content: { 'application/json': { schema: body } } };
}

function describeSecurity(access: Access): RouteConfig['security'] {
  if (access === 'public' || access === 'partner') return [];
  return access === 'optional' ? [{}, { session: [] }] : [{ session: [access] }];
}

function describeEndpoint(endpoint: Endpoint): RouteConfig {
  const { idempotency, response } = endpoint;
  const keySchema = idempotency === 'required' ? z.string() : z.string().optional();
  return {
    method: endpoint.method.toLowerCase() as RouteConfig['method'],
    path: endpoint.path.replace(/:(\w+)/g, '{$1}'),
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}`,
    security: describeSecurity(endpoint.access),
    request: {
      params: endpoint.params,
      query: endpoint.query,
      headers: idempotency && z.object({ 'Idempotency-Key': keySchema }),
      body: describeBody(endpoint),
    },
    responses: {
      200: {
        description: 'Success',
        content:
          response === fileSchema
            ? { '*/*': { schema: binarySchema } }
            : { 'application/json': { schema: response } },
      },
      '4XX': { description: 'Refusal', content: { 'application/json': { schema: refusalSchema } } },
    },
  };
}

export function buildOpenApiDocument(endpoints: readonly Endpoint[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const endpoint of endpoints) registry.registerPath(describeEndpoint(endpoint));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Qamariya API', version: '1' },
  });
}
