import type * as z from 'zod';
import type { Access } from '../accounts/access';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

export const API_PREFIX = '/api/v1';

export interface Endpoint {
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a file's bytes rather than JSON, and at most this many. */
  uploadLimit?: number;
  /** Without one, success is 204 and has no body. */
  reply?: z.ZodType;
}

/** Endpoints by method and path, such as "GET /places/:id". */
export type Endpoints = Record<`${Method} /${string}`, Endpoint>;
