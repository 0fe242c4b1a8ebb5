import pg from 'pg';

/** Returns the PostgreSQL error that `error` is or wraps. */
export function getDatabaseError(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? getDatabaseError(error.cause) : undefined;
}

export function getViolatedConstraint(error: unknown): string | undefined {
  return getDatabaseError(error)?.constraint;
}
