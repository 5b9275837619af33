import pg from 'pg';

export const SQLSTATE = {
  foreignKeyViolation: '23503',
  deadlockDetected: '40P01',
  invalidCatalogName: '3D000',
} as const;

/** Drizzle and `connectDatabase` wrap the driver's error in `cause`. */
export function getRootCause(error: unknown): unknown {
  return error instanceof Error && error.cause ? getRootCause(error.cause) : error;
}

export function getSqlState(error: unknown): string | undefined {
  const cause = getRootCause(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/** Whether `error` means that the database is unreachable, restarting or out of connections. */
export function isConnectionError(error: unknown): boolean {
  const cause = getRootCause(error);
  if (!(cause instanceof Error)) return false;
  // PostgreSQL closes the connection after a FATAL error, such as a refused login.
  if (cause instanceof pg.DatabaseError && cause.severity === 'FATAL') return true;
  const { code = '', message } = cause as NodeJS.ErrnoException;
  // The driver's own connection errors have no code.
  return (
    /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/.test(code) ||
    /^Connection terminated|not queryable$|trying to connect$/.test(message)
  );
}
