import { ApiError, type Problem } from './api-error';
import type { EndpointName, ReplyOf, RequestOf } from './contract';
import { API_PREFIX } from './endpoint';

const REQUEST_TIMEOUT_MS = 10_000;

/** Other sites cannot make a browser send this header, so it shows that a request is the app's own. */
export const APP_HEADER = 'x-pizza-app';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface ClientOptions {
  origin: string;
  fetch: Fetch;
  /** The session token, where the caller holds one. A browser sends its cookie instead. */
  token?: () => Promise<string | null> | string | null;
}

interface CallOptions {
  timeoutMs?: number;
  headers?: Record<string, string>;
}

export type Arguments<Name extends EndpointName> = keyof RequestOf<Name> extends never
  ? [request?: CallOptions]
  : [request: RequestOf<Name> & CallOptions];

/** Calls an endpoint. Throws ApiError on a refusal, and whatever fetch throws if there is no answer. */
export type Api = <Name extends EndpointName>(
  name: Name,
  ...request: Arguments<Name>
) => Promise<ReplyOf<Name>>;

type Values = Record<string, string | number | boolean | undefined>;

interface AnyRequest extends CallOptions {
  params?: Values;
  query?: Values;
  body?: unknown;
  file?: Uint8Array<ArrayBuffer>;
}

function address(path: string, { params = {}, query = {} }: AnyRequest): string {
  const filled = path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(
    given.map(([name, value]) => [name, String(value)]),
  ).toString();
  return API_PREFIX + filled + (search && `?${search}`);
}

async function refusal(response: Response): Promise<ApiError> {
  // A proxy in front of the server answers in HTML when the server is down.
  const problem = (await response.json().catch(() => ({}))) as Partial<Problem>;
  return new ApiError(response.status, problem.message ?? response.statusText, problem.fields);
}

export function createApi({ origin, fetch, token }: ClientOptions): Api {
  async function call(name: string, request: AnyRequest = {}): Promise<unknown> {
    const [method, path] = name.split(' ');
    const bearer = await token?.();
    const body = request.file ?? (request.body === undefined ? null : JSON.stringify(request.body));
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), request.timeoutMs ?? REQUEST_TIMEOUT_MS);
    try {
      const response = await fetch(origin + address(path, request), {
        method,
        body,
        signal: timeout.signal,
        headers: {
          ...request.headers,
          [APP_HEADER]: '1',
          ...(bearer && { authorization: `Bearer ${bearer}` }),
          ...(body && { 'content-type': `application/${request.file ? 'octet-stream' : 'json'}` }),
        },
      });
      if (!response.ok) throw await refusal(response);
      return response.status === 204 ? undefined : await response.json();
    } finally {
      clearTimeout(timer);
    }
  }
  // The contract's types meet the network here: the server holds each reply to the same schema.
  return call as Api;
}
