import { ApiError, type Problem } from '@pizza/core/api/api-error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import {
  errorCode,
  FOREIGN_KEY_VIOLATION,
  isDatabaseUnavailable,
  UNIQUE_VIOLATION,
} from '../db/errors';
import { conflict, notFound, TooManyRequests, unavailable } from './refusals';

function asRefusal(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const faults = error.validation.slice(0, 20).map(({ instancePath, message = 'Not valid.' }) => {
      const field = instancePath.slice(1).replaceAll('/', '.');
      return [field, message] as const;
    });
    return new ApiError(400, faults[0][1], Object.fromEntries(faults.reverse()));
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(error.statusCode, error.message);
  }
  // Handlers check for these first, so they mean that another request won a race.
  if (errorCode(error) === UNIQUE_VIOLATION) return conflict('This already exists.');
  if (errorCode(error) === FOREIGN_KEY_VIOLATION) return notFound('record');
  if (error.statusCode === 503 || isDatabaseUnavailable(error)) return unavailable();
  return new ApiError(500, 'Something went wrong on our side.');
}

/** Answers every failure with a Problem, and never with the server's own details. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  if (refusal.status >= 500 && !(error instanceof ApiError))
    request.log.error({ err: error }, 'Request failed');
  if (refusal.status === 503) reply.header('retry-after', 2);
  if (refusal instanceof TooManyRequests) reply.header('retry-after', refusal.retryAfterSeconds);
  const problem: Problem = { message: refusal.message, fields: refusal.fields };
  void reply.code(refusal.status).header('cache-control', 'no-store').send(problem);
}
