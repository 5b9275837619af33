import type { ErrorBody, RouteDefinition } from '@lucerna/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod';

import type { ApiRequest } from '../../dev/server/api-client';
import { ENDPOINTS } from '../src/api/endpoints';
import { MIN_UUID } from '../src/http/pagination';
import { EXPECTED_ACCESS } from './support/expected-access';
import { setUpRollbackServer } from './support/rollback-server';
import { createRouteFixture, formatRouteName } from './support/route-fixture';
import { setUpTestServer } from './support/test-server';

const SEED = 20271004;

const EDGE_VALUES: unknown[] = [
  ...[null, true, [], [null], [MIN_UUID, MIN_UUID], {}, { serve: 'no', rosters: null }],
  ...[0, -1, 1.5, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE, Number.MIN_VALUE, 'NaN', 'Infinity'],
  ...['', ' ', 'a\0b', '\uD800', '%_\\', '\'"; --', '<b>🙏</b>', '$1 {a,b}', MIN_UUID],
  ...['0000-01-01', '1900-01-01', '2027-02-30', '2199-12-31', '9999-12-31', ['2027-02-30']],
  ...['1900-01-01T00:00', '2028-03-12T02:30', '2027-10-10T24:00', '2199-12-31T23:59'],
  ...['0000-01-01T00:00:00.000Z', '2027-10-10T13:00:00+23:59', `2027-10-10T13:00:00.${'0'.repeat(200)}Z`],
];

const server = await setUpTestServer();
const { actors, createValidRequest } = await createRouteFixture(server);
const sendRolledBackRequest = await setUpRollbackServer(server);

const fieldCases = ENDPOINTS.flatMap(({ route }) =>
  (['params', 'query', 'body'] as const).flatMap((part) => {
    const schema = route[part];
    return Object.entries<z.ZodType>(schema instanceof z.ZodObject ? schema.shape : {}).map(
      ([fieldName, fieldSchema]) => ({
        route,
        routeName: formatRouteName(route),
        part,
        fieldName,
        fieldSchema,
      }),
    );
  }),
);

/** The values on and just outside each bound that `fieldSchema` declares. */
function listBoundaryValues(fieldSchema: z.ZodType): unknown[] {
  const jsonSchema = z.toJSONSchema(fieldSchema, { unrepresentable: 'any' });
  return [jsonSchema, ...(jsonSchema.anyOf ?? [])].flatMap(({ minimum, maximum, maxLength, maxItems }) =>
    [0, 1].flatMap((excess) => [
      ...(minimum === undefined ? [] : [minimum - excess]),
      ...(maximum === undefined ? [] : [maximum + excess]),
      ...(maxLength === undefined ? [] : ['聖'.repeat(maxLength + excess)]),
      ...(maxItems === undefined ? [] : [Array(maxItems + excess).fill(MIN_UUID)]),
    ]),
  );
}

function sendWithField(route: RouteDefinition, part: keyof ApiRequest, fieldName: string, value: unknown) {
  const request = createValidRequest(route);
  const actor = actors[EXPECTED_ACCESS[formatRouteName(route)]?.[0][0] ?? 'anonymous'];
  return sendRolledBackRequest(actor, route, {
    ...request,
    [part]: { ...(request[part] as object), [fieldName]: value },
  });
}

test.each(fieldCases)(
  '$routeName names an invalid $part $fieldName and never answers 500',
  async ({ route, part, fieldName, fieldSchema }) => {
    const arbitrary = fc.oneof(fc.jsonValue({ maxDepth: 0 }), fc.string({ unit: 'binary' }));
    const randomValues = fc.sample(arbitrary, {
      seed: SEED + route.path.length + fieldName.length,
      numRuns: 8,
    });

    for (const candidate of [...EDGE_VALUES, ...listBoundaryValues(fieldSchema), ...randomValues]) {
      // A URL carries well-formed text only.
      const value = part === 'body' ? candidate : Buffer.from(String(candidate)).toString();
      const { status, body } = await sendWithField(route, part, fieldName, value);
      const label = JSON.stringify(value).slice(0, 80);

      if (fieldSchema.safeParse(value).success) expect.soft(status, label).toBeLessThan(500);
      // The router refuses an empty or overlong path segment before validation.
      else if (part === 'params') expect.soft(status, label).toBeOneOf([400, 404]);
      else
        expect
          .soft([status, (body as ErrorBody).fields?.[fieldName]], label)
          .toEqual([400, expect.any(String)]);
    }
  },
);

test.each(fieldCases.filter(({ fieldName }) => fieldName === 'cursor'))(
  '$routeName accepts or refuses a cursor with altered sort keys',
  async ({ route }) => {
    const instant = '2027-10-10T13:00:00.000Z';
    const cursorKeys = EDGE_VALUES.flatMap((value) => [
      [value, MIN_UUID, MIN_UUID],
      [value, instant, MIN_UUID],
      [value, 1],
      [instant, value],
      [1, value, MIN_UUID],
      [true, value, MIN_UUID],
    ]);
    const statuses = new Set<number>();
    for (const keys of cursorKeys) {
      const cursor = Buffer.from(JSON.stringify(keys)).toString('base64url');
      statuses.add((await sendWithField(route, 'query', 'cursor', cursor)).status);
    }
    expect(statuses).toEqual(new Set([200, 400]));
  },
);
