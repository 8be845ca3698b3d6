import type { ErrorRequestHandler, Request } from 'express';
import type { z } from 'zod';

/** An error response of the API. */
export class ApiError extends Error {
  constructor(
    readonly httpStatus: number,
    readonly code: string,
  ) {
    super(code);
  }
}

export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const hasUnknownField = result.error.issues.some(({ code }) => code === 'unrecognized_keys');
  throw new ApiError(400, hasUnknownField ? 'unsupported_properties' : 'property_value');
}

export const getBearerToken = (request: Request) =>
  request.get('authorization')?.replace(/^Bearer /, '');

export const sendApiError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof ApiError)) return next(error);
  response.status(error.httpStatus).json({ errors: [{ code: error.code, message: error.code }] });
};
