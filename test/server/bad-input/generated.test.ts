import { startServer } from '../../support/server';
import { fuzzerOf, type Exchange } from './fuzzer';
import { ROLES } from './scene';

const REQUESTS = Number(process.env.FUZZ_REQUESTS ?? 300);
const SEED = process.env.FUZZ_SEED ?? 'anchovy';
const TIMEOUT_MS = 60_000 + REQUESTS * 100;

// Overpass is switched off, as every outside service is in tests.
const isSwitchedOff = ({ operation, status }: Exchange) =>
  operation === 'POST /curator/imports/find-places' && status === 503;

const succeeded = ({ status }: Exchange) => status < 400;
const wasRefused = ({ status, text }: Exchange) => status < 500 && /^{"message":"[^"]/.test(text);

test(
  `each of ${REQUESTS} requests with one thing broken succeeds or is refused in words`,
  async () => {
    const server = await startServer({ TRUST_PROXY: '1' });
    const fuzzer = await fuzzerOf(server, SEED);

    // An operation that is listed here needs a record or a value that scene.ts does not yet give.
    const unbroken = [];
    for (const operation of fuzzer.operations) unbroken.push(await fuzzer.sendValid(operation));
    expect(unbroken.filter((each) => !succeeded(each) && !isSwitchedOff(each))).toEqual([]);

    const rounds = [];
    while (rounds.length < REQUESTS) rounds.push(await fuzzer.sendFlawed());
    const results = rounds.map(({ result }) => result);

    const failures = rounds
      .flatMap(({ result, readings }) => [result, ...readings])
      .filter((each) => !succeeded(each) && !wasRefused(each) && !isSwitchedOff(each));
    expect(failures.slice(0, 5)).toEqual([]);
    // An import fails after its request has been answered.
    expect(server.log.filter((line) => line.includes('"level":50')).slice(0, 5)).toEqual([]);

    expect(results.filter(succeeded).length / REQUESTS).toBeGreaterThan(0.08);
    expect(new Set(results.map(({ role }) => role))).toEqual(new Set(ROLES));
    expect(results.map(({ status }) => status)).toEqual(
      expect.arrayContaining([400, 401, 403, 404, 413, 415]),
    );
  },
  TIMEOUT_MS,
);
