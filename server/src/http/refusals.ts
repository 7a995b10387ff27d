import { ApiError } from '@pizza/core/api/api-error';

export const notFound = (what: string): ApiError =>
  new ApiError(404, `This ${what} does not exist, or no longer does.`);

export const invalid = (field: string, message: string): ApiError =>
  new ApiError(400, message, { [field]: message });

export const conflict = (message: string, field?: string): ApiError =>
  new ApiError(409, message, field ? { [field]: message } : undefined);

export const unavailable = (message = 'The server is busy. Try again in a moment.'): ApiError =>
  new ApiError(503, message);

export class TooManyRequests extends ApiError {
  constructor(
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super(429, message);
  }
}

export const editedMeanwhile = (what: string): ApiError =>
  conflict(`Another curator has changed this ${what} since you opened it. Nothing was saved.`);
