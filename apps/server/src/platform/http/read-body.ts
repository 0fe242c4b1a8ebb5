import type { IncomingMessage } from 'node:http';
import { promisify } from 'node:util';

import { commonRefusals, type Endpoint } from '@qamariya/contracts/http';
import { json, type Request, type RequestHandler, type Response } from 'express';
import multer from 'multer';

const MAX_JSON_BYTES = 100_000;

interface RequestBody {
  fields: unknown;
  file?: Buffer;
  rawBody?: Buffer;
}

const rawBodies = new WeakMap<IncomingMessage, Buffer>();

function createParser({ upload, access }: Endpoint): RequestHandler {
  if (upload) {
    return multer({
      limits: { fileSize: upload.maxBytes, files: 1, fields: 10, fieldSize: 1000 },
    }).single('file');
  }
  return json({
    limit: MAX_JSON_BYTES,
    verify:
      access === 'partner'
        ? (request, _response, bytes) => rawBodies.set(request, bytes)
        : undefined,
  });
}

function isSizeError(error: unknown): boolean {
  const { type, code } = error as { type?: string; code?: string };
  return type === 'entity.too.large' || code === 'LIMIT_FILE_SIZE';
}

export function createBodyReader(
  endpoint: Endpoint
): (request: Request, response: Response) => Promise<RequestBody> {
  const parseBody = promisify(createParser(endpoint));
  const maxBytes = endpoint.upload?.maxBytes ?? MAX_JSON_BYTES;

  return async (request, response) => {
    if (!endpoint.body && !endpoint.upload) return { fields: undefined };
    try {
      await parseBody(request, response);
    } catch (error) {
      throw isSizeError(error)
        ? commonRefusals.payloadTooLarge({ maxBytes })
        : commonRefusals.malformedRequest();
    }
    if (endpoint.upload && !request.file) throw commonRefusals.malformedRequest();
    return {
      fields: request.body ?? {},
      file: request.file?.buffer,
      rawBody: rawBodies.get(request),
    };
  };
}
