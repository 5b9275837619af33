import { type ErrorBody, getErrorMessage } from '@lucerna/contract';

const CONNECTION_MESSAGES = {
  offline: 'You’re offline. Connect to make changes',
  unreachable: "Can't connect",
  timeout: 'The server is taking too long to answer',
} as const;

/** Serializable, so that the query cache can hold it. */
export interface RequestFailure extends Omit<ErrorBody, 'error'> {
  /** The HTTP status, or the reason why no response arrived. */
  status: number | keyof typeof CONNECTION_MESSAGES;
  /** Text for the user. */
  message: string;
}

export class RequestError extends Error {
  readonly failure: RequestFailure;

  constructor(failure: RequestFailure) {
    super(failure.message);
    this.failure = failure;
  }
}

export function createConnectionError(status: keyof typeof CONNECTION_MESSAGES): RequestError {
  return new RequestError({ status, message: CONNECTION_MESSAGES[status] });
}

/** A rejection handler for background requests, which a later attempt repeats. Other errors are logged. */
export function ignoreRequestError(error: unknown): void {
  if (!(error instanceof RequestError)) console.error(error);
}

export function getRequestFailure(error: unknown): RequestFailure {
  if (error instanceof RequestError) return error.failure;
  console.error(error);
  return { status: 500, message: getErrorMessage('internal') };
}

export function isConnectionFailure({ status }: RequestFailure): boolean {
  return typeof status === 'string';
}

/** Whether the server no longer gives this user the record, so that a cached copy must not be shown. */
export function isAccessFailure(failure: RequestFailure | undefined): boolean {
  return failure?.status === 403 || failure?.status === 404;
}
