import { ApiError } from '@lucerna/contract';

/** A failure that the operator can correct. It is printed as one line, with no stack trace. */
export class OperatorError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError || error instanceof ApiError ? error.message : error);
  process.exit(1);
}
