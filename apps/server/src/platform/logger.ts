import { redactSecrets } from '@qamariya/contracts/text';
import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/** Drizzle puts query parameters in its message and pg puts row values in `detail`. Omit both. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { ...serializeError(error.cause), query: error.query };
  if (!(error instanceof Error)) return { type: typeof error };
  // PostgreSQL and gateways may quote the value that they rejected.
  const message = redactSecrets(error.message);
  return {
    type: error.name,
    message,
    stack: error.stack?.replace(error.message, () => message),
    code: 'code' in error ? error.code : undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
