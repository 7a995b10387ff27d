import { createServer } from 'node:http';
import { listenOnLoopback } from '../../../dev/ports';
import { afterTest } from '../../support/clean-up';
import { startServer } from '../../support/server';

const ADDRESS = '12000 Government Center Pkwy #2 & Annex, Fairfax, VA';
const IN_FAIRFAX = { x: -77.35712345678, y: 38.85398765432 };
const IN_MARYLAND = { x: -76.92748724230096, y: 38.84601622386617 };

const matchesAt = (...points: (typeof IN_FAIRFAX)[]) =>
  JSON.stringify({
    result: {
      input: {
        address: { address: ADDRESS },
        benchmark: { id: '4', benchmarkName: 'Public_AR_Current' },
      },
      addressMatches: points.map((coordinates) => ({
        tigerLine: { side: 'L', tigerLineId: '76355984' },
        coordinates,
        matchedAddress: '12000 GOVERNMENT CENTER PKWY, FAIRFAX, VA, 22035',
      })),
    },
  });

/** The real server, whose Census geocoder is a local one that gives the answer it is told to. */
async function startWithCensus() {
  const asked: URL[] = [];
  let answer = { status: 200, body: '' };
  const census = createServer((request, response) => {
    asked.push(new URL(request.url!, GEOCODER_URL));
    response.writeHead(answer.status, { connection: 'close' }).end(answer.body);
  });
  const GEOCODER_URL = `http://127.0.0.1:${await listenOnLoopback(census)}`;
  afterTest(() => census.close());
  const { api } = await (await startServer({ GEOCODER_URL })).addCurator();

  function lookUp(status: number, body: string) {
    answer = { status, body };
    return api('GET /curator/geocode', { query: { address: ADDRESS } });
  }
  return { asked, lookUp };
}

test('a look-up asks as documented, reads x as longitude, and prefers a match in the county', async () => {
  const { asked, lookUp } = await startWithCensus();

  const { match } = await lookUp(200, matchesAt(IN_MARYLAND, IN_FAIRFAX));

  expect(match).toEqual({ lat: 38.853988, lng: -77.357123 });
  expect(asked[0].pathname).toBe('/geocoder/locations/onelineaddress');
  expect(Object.fromEntries(asked[0].searchParams)).toEqual({
    address: ADDRESS,
    benchmark: 'Public_AR_Current',
    format: 'json',
  });
});

test('an unknown address is told apart from a geocoder that is out of order', async () => {
  const { lookUp } = await startWithCensus();
  const refusal = {
    errors: ['Address cannot be empty and cannot exceed 100 characters'],
    status: '400',
  };
  const outOfOrder = { status: 503, message: expect.stringContaining('type the coordinates') };

  expect(await lookUp(200, matchesAt())).toEqual({ match: null });
  expect(await lookUp(400, JSON.stringify(refusal))).toEqual({ match: null });
  await expect(lookUp(502, 'Bad Gateway')).rejects.toMatchObject(outOfOrder);
  await expect(lookUp(200, '<html>Request Rejected</html>')).rejects.toMatchObject(outOfOrder);
  await expect(lookUp(200, '{"result":{}}')).rejects.toMatchObject(outOfOrder);
});
