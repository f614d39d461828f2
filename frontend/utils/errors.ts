import type { ErrorBody } from '@gym/domain/contracts/common';

export const OFFLINE_MESSAGE = 'You are offline';

/** The API itself answered, and said no. */
export class Refusal extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

const NO_ANSWER_MESSAGES = {
  offline: OFFLINE_MESSAGE,
  timeout: 'The server took too long to answer',
  unavailable: 'The server is not available right now',
};

/** Nothing came back that the API is known to have written, so the call may or may not have run. */
export class NoAnswer extends Error {
  constructor(readonly reason: keyof typeof NO_ANSWER_MESSAGES) {
    super(NO_ANSWER_MESSAGES[reason]);
  }
}

export function isOffline(error: unknown): boolean {
  return error instanceof NoAnswer && error.reason === 'offline';
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : 'Something went wrong';
}
