import * as z from 'zod';

import { instantSchema } from './fields';

/** HTTP status and user-facing message of every error that the API returns. */
export const API_ERRORS = {
  invalidInput: [400, 'Please check what you entered'],
  unreadableRequest: [400, 'The request could not be read'],
  wrongCredentials: [401, 'Wrong email or password'],
  signInRequired: [401, 'Please sign in again'],
  notAllowed: [403, 'Not allowed'],
  moduleDisabled: [403, 'Not available in this parish'],
  notFound: [404, 'This is no longer available'],
  liturgyUnavailable: [404, 'Readings not yet available'],
  emailTaken: [409, 'An account with this email already exists'],
  lastAdmin: [409, 'Appoint another administrator first'],
  notParishMember: [409, 'This person is not a member of the parish'],
  notMinistryMember: [409, 'Only members of the ministry can be invited'],
  joinRequestClosed: [409, 'This request is no longer open'],
  ministryInUse: [409, 'A ministry that has rosters can’t be deleted'],
  idempotencyKeyReused: [409, 'This was already saved. Go back to see it and make changes there'],
  slotFull: [409, 'No places left'],
  slotCancelled: [409, 'This slot was cancelled'],
  slotStarted: [409, 'This slot has already started'],
  slotEnded: [409, 'This slot has already ended'],
  slotNotEnded: [409, 'This slot has not ended yet'],
  slotTimeChanged: [409, 'The time has changed. Please check the new time'],
  slotHasCheckins: [409, 'The time can’t change after someone has checked in'],
  placesBelowOccupied: [409, 'More people are assigned than that. Remove someone first'],
  overlap: [409, 'You already serve at that time'],
  assignmentDeclined: [409, 'This assignment was declined'],
  assignmentRevoked: [409, 'The coordinator withdrew this assignment'],
  assignmentExpired: [409, 'This invitation or request has expired'],
  assignmentReleased: [409, 'This assignment ended with the ministry membership'],
  awaitingApproval: [409, 'The coordinator has not approved this request yet'],
  awaitingConfirmation: [409, 'This invitation has not been confirmed yet'],
  alreadyCheckedIn: [409, 'Already checked in'],
  checkinTooEarly: [409, 'Too early: check-in opens 60 minutes before the start'],
  checkinTooLate: [409, 'Too late: check-in closed when the slot ended'],
  checkinDisabled: [409, 'Check-in is not enabled for this slot'],
  attendanceTooEarly: [409, 'Attendance can be recorded from 2 hours after the slot ends'],
  attendanceTooLate: [409, 'Attendance can be recorded for 30 days only'],
  reminderTimePassed: [409, 'It is too late for that reminder'],
  campaignClosed: [409, 'This campaign has ended'],
  payloadTooLarge: [413, 'That is too large to send'],
  imageTooLarge: [413, 'Choose an image of at most 15 MB and 60 megapixels'],
  invalidCode: [422, 'Invalid code'],
  tooManyRequests: [429, 'Too many attempts. Please wait a few minutes'],
  internal: [500, 'Something went wrong. Please try again'],
  unavailable: [503, 'The server is busy. Please try again in a moment'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ApiErrorCode = keyof typeof API_ERRORS;

export function getErrorMessage(code: ApiErrorCode): string {
  return API_ERRORS[code][1];
}

/** One of the user's own assignments that overlaps the slot in question. */
export const conflictSchema = z.object({
  assignmentId: z.string(),
  slotId: z.string(),
  title: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  localStartsAt: z.string(),
  localEndsAt: z.string(),
});
export type Conflict = z.output<typeof conflictSchema>;

export const errorBodySchema = z.object({
  error: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  conflicts: z.array(conflictSchema).optional(),
});
export type ErrorBody = z.output<typeof errorBodySchema>;

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ApiErrorCode, details: Partial<ErrorBody> = {}) {
    const [status, defaultMessage] = API_ERRORS[code];
    super(details.error ?? defaultMessage);
    this.code = code;
    this.status = status;
    this.body = { error: this.message, ...details };
  }
}

export function createFieldError(fieldName: string, message: string): ApiError {
  return new ApiError('invalidInput', { error: message, fields: { [fieldName]: message } });
}
