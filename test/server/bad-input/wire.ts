import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { API_PREFIX } from '@pizza/core/api/endpoint';
import type { Operation } from './operations';
import type { Input } from './valid-input';

/** Text that goes into JSON or an address as it is, for what no value would be written as. */
export class Verbatim {
  constructor(readonly text: string) {}
}

export interface Message {
  method: string;
  path: string;
  headers: Record<string, string>;
  body?: Buffer;
}

function toJson(value: unknown): string {
  if (value instanceof Verbatim) return value.text;
  if (Array.isArray(value)) return `[${value.map(toJson).join()}]`;
  if (typeof value !== 'object' || value === null) return JSON.stringify(value) ?? '';
  const given = Object.entries(value).filter(([, each]) => each !== undefined);
  return `{${given.map(([key, each]) => `"${key}":${toJson(each)}`).join()}}`;
}

// Past 16 kB, Node itself refuses an address and hangs up.
const MAX_COMPONENT = 4_000;

function toComponent(value: unknown) {
  if (value instanceof Verbatim) return value.text.slice(0, MAX_COMPONENT);
  const plain = typeof value === 'string' ? value : toJson(value);
  return encodeURIComponent(plain.toWellFormed());
}

export function toMessage(operation: Operation, input: Input, token: string | null): Message {
  const [method, template] = operation.name.split(' ');
  const path = template.replace(/{(\w+)}/g, (_, name) => toComponent(input.path[name]));
  const query = Object.entries(input.query).flatMap(([name, values]) =>
    [values].flat().map((value) => `${name}=${toComponent(value)}`),
  );
  const { contentType } = operation;
  return {
    method,
    path: `${API_PREFIX}${path}?${query.join('&')}`,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(contentType && { 'content-type': contentType }),
    },
    ...(contentType && {
      body: Buffer.isBuffer(input.body) ? input.body : Buffer.from(toJson(input.body)),
    }),
  };
}

/** Sends a message as it is, where fetch would mend or refuse it. */
export async function send(origin: string, { body = Buffer.alloc(0), ...message }: Message) {
  const headers = { 'content-length': body.length, ...message.headers };
  // On a connection of its own, since a refusal may leave a body unread.
  const sent = request(origin, { ...message, headers, agent: false }).end(body);
  const [response] = (await once(
    sent.on('error', () => {}),
    'response',
  )) as [IncomingMessage];
  const reply = { status: response.statusCode!, text: await text(response) };
  sent.destroy();
  return reply;
}
