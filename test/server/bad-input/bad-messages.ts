import type { Random } from '../../../dev/random';
import type { Message } from './wire';

const HEADERS = {
  'content-type': [
    ...['', ';', 'text/plain', 'application/xml', 'application/x-www-form-urlencoded'],
    ...['multipart/form-data; boundary=', 'application/json; charset=utf-16'],
    ...['application/json', 'application/octet-stream', '__proto__'],
  ],
  'content-encoding': ['gzip'],
  'accept-encoding': ['', '*;q=0', 'br;q=x,,;', 'constructor'],
  'if-none-match': ['*', 'W/"', ','.repeat(4_000)],
  'x-forwarded-for': ['', 'unknown', '1', '::ffff:1', 'fe80::1%eth0', '203.0.113.7:80', ',,'],
  authorization: ['', 'Bearer', 'Bearer ÿ', 'Basic Og==', `Bearer ${'x'.repeat(4_000)}`],
  cookie: ['=', 'session=%', 'session=%00', 'session="', '__proto__=1; session=a; session=b'],
};

const QUERIES = ['__proto__=1', 'constructor[prototype]=1', 'before=1&before=2', '%=%', '&=&'];

function splice(random: Random, { body = Buffer.from('{}') }: Message, bytes: number[]) {
  const at = random.between(0, body.length);
  return Buffer.concat([body.subarray(0, at), Buffer.from(bytes), body.subarray(at)]);
}

/** Ways to spoil a message as a whole, whatever its fields. */
export const SPOILERS: Record<string, (message: Message, random: Random) => Partial<Message>> = {
  'an odd header'({ headers }, random) {
    const [name, values] = random.pick(Object.entries(HEADERS));
    return { headers: { ...headers, [name]: random.pick(values) } };
  },
  'another content type': ({ headers }, random) => ({
    headers: { ...headers, 'content-type': random.pick(HEADERS['content-type']) },
  }),
  'an odd query': ({ path }, random) => ({ path: `${path}&${random.pick(QUERIES)}` }),
  'half a body': ({ body }) => ({ body: body?.subarray(0, body.length / 2) }),
  'no body': () => ({ body: undefined }),
  'a NUL byte': (message, random) => ({ body: splice(random, message, [0]) }),
  'broken UTF-8': (message, random) => ({ body: splice(random, message, [0xed, 0xa0, 0xff]) }),
  // The rest is never sent: the server must refuse on reading the length.
  'an oversized body': ({ headers, body }) =>
    body ? { headers: { ...headers, 'content-length': String(2 ** 30) } } : {},
};
