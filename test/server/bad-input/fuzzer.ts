import { inspect } from 'node:util';
import { seeded } from '../../../dev/random';
import { PASSWORD } from '../../support/fixtures';
import type { TestServer } from '../../support/server';
import { SPOILERS } from './bad-messages';
import { badValueFor } from './bad-values';
import { operationsOf, type Operation } from './operations';
import { roleFor, ROLES, setScene, type Role } from './scene';
import { validInput, type Input } from './valid-input';
import { send, toMessage, type Message } from './wire';

export interface Exchange {
  operation: string;
  role: Role;
  /** What was wrong with the request, or with the write that it read back. */
  flaw: string;
  status: number;
  text: string;
}

const isRead = ({ name }: Operation) => name.startsWith('GET');
const briefly = (value: unknown) => inspect(value, { maxStringLength: 40, maxArrayLength: 2 });

/** The nouns of a path, such as "places" and "ratings". */
const topicsOf = ({ name }: Operation): string[] => name.match(/[a-z-]+s\b/g) ?? [];

export async function fuzzerOf(server: TestServer, seed: string) {
  const random = seeded(seed);
  const operations = await operationsOf(server.url);
  const passwordHash = await server.hashPassword(PASSWORD);
  let scene = await setScene(server, passwordHash);
  let clients = 0;

  // An operation is drawn as often as it has fields to break.
  const lottery = operations.flatMap((operation) => [
    operation,
    ...validInput(operation, scene, random).fields.map(() => operation),
  ]);

  function compose(operation: Operation, role: Role, input: Input) {
    const message = toMessage(operation, input, scene.tokenOf(role));
    // Each from a client of its own, so that no throttle answers in a handler's place.
    message.headers['x-forwarded-for'] = `2001:db8:${(++clients % 0x10000).toString(16)}::1`;
    return message;
  }

  function composeFlawed(operation: Operation, role: Role): [flaw: string, Message] {
    const { input, fields } = validInput(operation, scene, random);
    if (fields.length > 0 && random.chance(0.85)) {
      const field = random.pick(fields);
      const value = badValueFor(field, random);
      field.replace(value);
      return [`${field.name} = ${briefly(value)}`, compose(operation, role, input)];
    }
    const [flaw, spoil] = random.pick(Object.entries(SPOILERS));
    const message = compose(operation, role, input);
    return [flaw, { ...message, ...spoil(message, random) }];
  }

  async function exchange({ name }: Operation, role: Role, flaw: string, message: Message) {
    const { status, text } = await send(server.url, message);
    return { operation: name, role, flaw, status, text: status < 400 ? '' : text };
  }

  function exchangeValid(operation: Operation, flaw: string) {
    const role = roleFor(operation.access);
    const { input } = validInput(operation, scene, random);
    // The first page is where a new record shows.
    delete input.query.before;
    return exchange(operation, role, flaw, compose(operation, role, input));
  }

  /** A bad value that was stored does its harm when it is read. */
  async function readBack(write: Operation, flaw: string) {
    const topics = topicsOf(write).map((topic) => (topic === 'prices' ? 'places' : topic));
    const reads = operations.filter(isRead).filter((read) => topics.includes(topicsOf(read)[0]));
    return Promise.all(reads.map((read) => exchangeValid(read, `${flaw} in ${write.name}`)));
  }

  return {
    operations,

    async sendValid(operation: Operation): Promise<Exchange> {
      const result = await exchangeValid(operation, 'none');
      if (!isRead(operation)) scene = await setScene(server, passwordHash);
      return result;
    },

    /** Breaks one thing in a valid request. */
    async sendFlawed(): Promise<{ result: Exchange; readings: Exchange[] }> {
      const operation = random.pick(lottery);
      const role = random.chance(0.75) ? roleFor(operation.access) : random.pick(ROLES);
      const result = await exchange(operation, role, ...composeFlawed(operation, role));
      if (isRead(operation) || result.status >= 400) return { result, readings: [] };

      const readings = await readBack(operation, result.flaw);
      scene = await setScene(server, passwordHash);
      return { result, readings };
    },
  };
}
