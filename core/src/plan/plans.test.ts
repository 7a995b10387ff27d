import fc from 'fast-check';
import { aPlace, aPrice, catalogOf, NOW } from '../../../test/support/catalogs';
import { USUAL_PORTIONS } from '../value/portions';
import { offersOf } from './offers';
import { readPlanParams, toPlanParams } from './plan-request';
import { rankPlans } from './plans';

const THURSDAY = 4;
const USUAL = readPlanParams({}, { ...USUAL_PORTIONS, radiusMiles: null });

const plan = (prices, query = {}, limit = 10) =>
  rankPlans(
    offersOf(catalogOf(prices), NOW),
    { ...USUAL, origin: null, weekday: THURSDAY, memberships: [], ...query },
    limit,
  );

/** Feeds two adults exactly. */
const forTwo = (place, sketch = {}) => aPrice(place, { areaSqIn: 116, ...sketch });

const sketches = fc.record({
  priceCents: fc.oneof(fc.integer({ min: 400, max: 2_500 }), fc.constantFrom(500, 1_000)),
  category: fc.constantFrom('whole_pizza', 'frozen'),
  areaSqIn: fc.option(
    fc.integer({ min: 500, max: 2_600 }).map((tenths) => tenths / 10),
    { freq: 3 },
  ),
  weightOz: fc.integer({ min: 10, max: 45 }),
  deal: fc
    .record(
      {
        minQuantity: fc.integer({ min: 2, max: 4 }),
        only: fc.constantFrom('carryout', 'delivery'),
        weekdays: fc.constantFrom([THURSDAY], [THURSDAY, 5], [1]),
      },
      { requiredKeys: [] },
    )
    .chain((deal) => fc.constantFrom(deal, {})),
});

const menus = fc
  .tuple(
    fc.array(sketches, { minLength: 1, maxLength: 5 }),
    fc.constantFrom(null, 1_500, 2_500, 4_000),
    fc.constantFrom(0, 399),
  )
  .map(([items, deliveryMinimumCents, deliveryFeeCents]) => {
    const place = aPlace({ deliveryMinimumCents, deliveryFeeCents });
    return items.map((sketch) => aPrice(place, sketch));
  });

const queries = fc.record({
  adults: fc.integer({ min: 1, max: 6 }),
  children: fc.nat(3),
  handoff: fc.constantFrom('pickup', 'delivery'),
});

/** Tries every quantity of every item, by the rules as a person would state them. */
function bruteForceTotal(prices, { adults, children, handoff }) {
  const { deliveryFeeCents, deliveryMinimumCents } = prices[0].place;
  const [fee, minimum] = handoff === 'delivery' ? [deliveryFeeCents, deliveryMinimumCents] : [0, 0];
  const usable = prices.filter(
    ({ deal }) =>
      (deal.weekdays ?? [THURSDAY]).includes(THURSDAY) &&
      deal.only !== (handoff === 'pickup' ? 'delivery' : 'carryout'),
  );

  function best([entry, ...rest], portions, cents, taxPercentCents) {
    const isEnough = portions >= adults + (children * 2) / 3 - 1e-9 && cents >= minimum;
    if (isEnough) return cents + Math.round(taxPercentCents / 100) + fee;
    if (!entry) return Infinity;
    const each = entry.size.areaSqIn ? entry.size.areaSqIn / 58 : entry.size.weightOz / 11;
    const percent = entry.item.category === 'frozen' ? 1 : 10;
    const quantities = [...Array(12).keys()].filter(
      (quantity) => quantity === 0 || quantity >= (entry.deal.minQuantity ?? 1),
    );
    return Math.min(
      ...quantities.map((quantity) => {
        const spent = quantity * entry.priceCents;
        return best(
          rest,
          portions + quantity * each,
          cents + spent,
          taxPercentCents + spent * percent,
        );
      }),
    );
  }
  return best(usable, 0, 0, 0);
}

test('the planner equals brute force on 2,000 random menus, and every total adds up', () => {
  fc.assert(
    fc.property(menus, queries, (prices, query) => {
      const [best] = plan(prices, query);
      expect(best?.totalCents ?? Infinity).toBe(bruteForceTotal(prices, query));
      if (!best) return;
      expect(
        best.lines.reduce((sum, { entry, quantity }) => sum + entry.priceCents * quantity, 0),
      ).toBe(best.subtotalCents);
      expect(best.subtotalCents + best.taxCents + best.feeCents).toBe(best.totalCents);
    }),
    { seed: 7, numRuns: 2_000 },
  );
});

test('stopping early gives the same top places as planning them all', () => {
  fc.assert(
    fc.property(fc.array(menus, { minLength: 8, maxLength: 12 }), queries, (county, query) => {
      const totals = (limit) =>
        plan(county.flat(), query, limit).map(({ totalCents }) => totalCents);
      expect(totals(3)).toEqual(totals(Infinity).slice(0, 3));
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('a crowd can be planned from a long menu on which every pizza is the same value', () => {
  const place = aPlace({ taxBasisPoints: 0 });
  const prices = Array.from({ length: 30 }, (_, step) =>
    aPrice(place, { weightOz: 10 + 2 * step, priceCents: 250 + 50 * step }),
  );
  // 1,111 ounces are needed, and they come only in even amounts.
  expect(plan(prices, { adults: 101 })[0].totalCents).toBe(1_112 * 25);
});

test('an unknown fee ranks after every known one, and stale prices after that', () => {
  const prices = [
    forTwo(aPlace({ name: 'stale', deliveryFeeCents: 0 }), { priceCents: 100, days: 31 }),
    forTwo(aPlace({ name: 'unknown' }), { priceCents: 200 }),
    forTwo(aPlace({ name: 'known', deliveryFeeCents: 900 })),
  ];
  expect(
    plan(prices, { handoff: 'delivery' }).map(({ place, feeCents }) => [place.name, feeCents]),
  ).toEqual([
    ['known', 900],
    ['unknown', null],
    ['stale', 0],
  ]);
});

test('members’ prices, cookies and unknown sizes stay out unless they may come in', () => {
  const place = aPlace();
  const prices = [
    forTwo(place),
    forTwo(place, { priceCents: 500, deal: { membership: 'Club' } }),
    forTwo(place, { priceCents: 100, isMeal: false }),
    aPrice(place, { priceCents: 100 }),
  ];
  expect(plan(prices)[0].subtotalCents).toBe(1_000);
  expect(plan(prices, { memberships: ['club'] })[0].subtotalCents).toBe(500);
});

test('tax goes by whether the pizza is hot, unless the place has its own rate', () => {
  const store = aPlace({ type: 'grocery' });
  const prices = [forTwo(store), forTwo(store, { category: 'frozen' })];
  expect(['hot', 'bake'].map((style) => plan(prices, { style })[0].taxCents)).toEqual([100, 10]);
  expect(plan([forTwo(aPlace({ taxBasisPoints: 975 }))])[0].taxCents).toBe(98);
});

test('the same order at a chain’s branches is one answer, at the nearest', () => {
  const branches = [38.95, 38.91, 38.99].map((lat) => aPlace({ chainName: 'Chain', lat }));
  expect(
    plan(
      branches.map((branch) => forTwo(branch)),
      { origin: { lat: 38.9, lng: -77.26 } },
      1,
    ),
  ).toMatchObject([{ place: branches[1], otherBranches: 2 }]);
});

test('a request survives its link, and a mangled link still gives a plan', () => {
  const request = { ...USUAL, adults: 7, kind: 'veggie', style: 'hot', adultSlices: 2 };
  expect(readPlanParams(toPlanParams(request), { ...USUAL_PORTIONS, radiusMiles: 3 })).toEqual(
    request,
  );
  expect(readPlanParams({ adults: '1e9', children: '99999', style: 'raw' }, USUAL)).toEqual({
    ...USUAL,
    children: 200,
  });
});
