/** The body of every refusal. */
export interface Problem {
  /** A sentence fit to show to the user. */
  message: string;
  /** A message for each field at fault, by its dotted path. */
  fields?: Record<string, string>;
}

export const NOT_ALLOWED = 'Not allowed';

/** A refusal. A handler throws it, and the client throws it again on the other side. */
export class ApiError extends Error implements Problem {
  constructor(
    readonly status: number,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Whether the server understood the request and said no, so that trying again would not help. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500;
}
