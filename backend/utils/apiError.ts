import type { ErrorBody } from '@gym/domain/contracts/common';

/** A refusal that the caller is meant to read. Anything else that is thrown becomes a 500. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Pick<ErrorBody, 'fields'> & { retryAfterSec?: number } = {},
  ) {
    super(message);
  }
}

export function badRequest(message: string, code = 'invalid', fields = {}): ApiError {
  return new ApiError(400, code, message, { fields });
}

/** A 400 that a form shows beside one field. */
export function badField(field: string, message: string, code = 'invalid'): ApiError {
  return badRequest(message, code, { [field]: message });
}

/** The app signs out on a 401, so it is for a bad token and nothing else. */
export function notSignedIn(): ApiError {
  return new ApiError(401, 'not_signed_in', 'Sign in to continue');
}

export function forbidden(message: string, code = 'forbidden'): ApiError {
  return new ApiError(403, code, message);
}

/** `notFound('Program')` says "Program not found". Also the answer for another member's record. */
export function notFound(what: string): ApiError {
  return new ApiError(404, 'not_found', `${what} not found`);
}

export function conflict(message: string, code: string): ApiError {
  return new ApiError(409, code, message);
}

export function tooLarge(message: string): ApiError {
  return new ApiError(413, 'too_large', message);
}

export function unavailable(message = 'The server is busy. Try again in a moment'): ApiError {
  return new ApiError(503, 'unavailable', message, { retryAfterSec: 5 });
}

/** `found(await Club.findById(id).lean(), 'Club')` is the row, or a 404. */
export function found<Row>(row: Row | null | undefined, what: string): Row {
  if (row === null || row === undefined) throw notFound(what);
  return row;
}
