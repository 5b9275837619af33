import { PARISH_ROUTES, type RouteRequest } from '@lucerna/contract';
import { expect, test } from 'vitest';

import { createTestParish, createTestUser, setUpTestServer } from '../../../tests/support/test-server';

type SearchQuery = RouteRequest<typeof PARISH_ROUTES.searchParishes>['query'];

const NEW_YORK = { lat: 40.7128, lng: -74.006 };
const LONGEST_NAME = '聖'.repeat(120);

const server = await setUpTestServer();
const user = await createTestUser(server);
for (const profile of [
  { name: 'St. Brigid Parish', city: 'Boston', lat: 42.3601, lng: -71.0589 },
  { name: 'Saint Mary’s', city: 'Wilkes-Barre', lat: 41.2459, lng: -75.8813 },
  { name: 'Paróquia São José', city: 'São Paulo', lat: -23.5505, lng: -46.6333 },
  { name: 'Holy Cross', city: 'Taveuni', lat: -16.8, lng: -179.99 },
  { name: '100% Youth', city: 'Łódź' },
  { name: 'Youth_Chapel', city: 'Київ' },
  { name: LONGEST_NAME, city: LONGEST_NAME },
  { name: LONGEST_NAME, city: LONGEST_NAME },
]) {
  await createTestParish(server, profile);
}

function searchParishes(query: SearchQuery) {
  return user.callRoute(PARISH_ROUTES.searchParishes, { query });
}

test.each([
  [
    'St. Brigid Parish',
    ['BRIGID', ' boston ', 'saint brigid', 'St Brigid, Boston', 'St.Brigid', 'St. Brigid’s'],
  ],
  ['Saint Mary’s', ["st. mary's", 'st marys', 'Saint Mary', 'wilkes barre', 'Wilkes–Barre']],
  ['Paróquia São José', ['sao jose', 'SÃO JOSÉ', 'Jose\u0301', 'paulo jos']],
  ['100% Youth', ['%', '100%', 'lodz']],
  ['Youth_Chapel', ['_', 'київ']],
])('%s is the only result for %j', async (expectedName, queries) => {
  for (const q of queries)
    expect
      .soft(
        (await searchParishes({ q })).items.map(({ name }) => name),
        q,
      )
      .toEqual([expectedName]);
});

test.each(['\\', 'B%d', 'Br_gid', '" or 1=1', '<b>', '🙏'])('%s is searched as text', async (q) => {
  expect(await searchParishes({ q })).toEqual({ items: [], nextCursor: null });
});

test('"Near me" sorts by distance, and parishes without coordinates come last', async () => {
  const { items } = await searchParishes(NEW_YORK);

  expect(items.slice(0, 5).map(({ city }) => city)).toEqual([
    'Wilkes-Barre',
    'Boston',
    'São Paulo',
    'Taveuni',
    'Łódź',
  ]);
  expect(items[1]?.distanceKm).toBeCloseTo(306, 0);
  expect(items[4]?.distanceKm).toBeNull();
});

test('distance is measured across the 180th meridian and at the antipode', async () => {
  const getDistance = async (lat: number, lng: number) =>
    (await searchParishes({ q: 'Taveuni', lat, lng })).items[0]?.distanceKm;

  expect(await getDistance(-16.8, 179.99)).toBeCloseTo(2.1, 1);
  expect(await getDistance(16.8, 0.01)).toBeCloseTo(20015, 0);
});

test.each([
  [{ lat: '40.7' }, 'lng'],
  [{ lat: '', lng: '' }, 'lat'],
  [{ lat: '40,7', lng: '-74' }, 'lat'],
  [{ lat: '40.7', lng: '181' }, 'lng'],
])('the coordinates %j are refused', async (query, fieldName) => {
  expect(await user.sendRequest(PARISH_ROUTES.searchParishes, { query })).toMatchObject({
    status: 400,
    body: { fields: { [fieldName]: expect.any(String) } },
  });
});

test.each([{}, NEW_YORK])('pages of the search %j hold every parish once', async (query) => {
  const pagedItems = [];
  let cursor: string | undefined;
  do {
    const page = await searchParishes({ ...query, limit: 1, cursor });
    pagedItems.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  expect(pagedItems).toHaveLength(8);
  expect(pagedItems).toEqual((await searchParishes(query)).items);
});
