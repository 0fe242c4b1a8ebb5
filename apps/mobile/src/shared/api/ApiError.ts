import type { RefusalBody } from '@qamariya/contracts/http';

/** A failed call. It holds no part of the request, so a PIN digest cannot reach a log through it. */
export class ApiError extends Error {
  /** `refusal` is absent when the outcome is unknown: a timeout, a lost connection or a 5xx. */
  constructor(
    readonly refusal?: RefusalBody,
    readonly serverErrorStatus?: number
  ) {
    super(refusal ? `Request refused with code ${refusal.code}` : 'Request got no usable reply');
    this.name = 'ApiError';
  }
}

export function isRefusal(error: unknown): error is ApiError & { refusal: RefusalBody } {
  return error instanceof ApiError && error.refusal !== undefined;
}

export function hasRefusalCode(error: unknown, ...refusals: { code: string }[]): boolean {
  return isRefusal(error) && refusals.some(({ code }) => code === error.refusal.code);
}
