import {
  ACCOUNT_ROUTES,
  CAMPAIGN_ROUTES,
  EVENT_ROUTES,
  MINISTRY_ROUTES,
  NOTICE_ROUTES,
  PARISH_ROUTES,
  type RouteDefinition,
  SLOT_ROUTES,
} from '@lucerna/contract';
import { describe, expect, test } from 'vitest';

import { grantAdminRole } from './support/parish-content';
import { createRouteFixture } from './support/route-fixture';
import { setUpTestServer } from './support/test-server';

const SPECIAL_TEXT = `<b>"Ó'Neill"</b> &amp; 100% a_b \\n $1 {x} 👨‍👩‍👧`;

const server = await setUpTestServer();
const { parish, actors, createValidRequest } = await createRouteFixture(server);
const author = await grantAdminRole(parish, actors.coordinator);

describe.each<[string, string, RouteDefinition, string]>([
  ['user', 'displayName', ACCOUNT_ROUTES.updateAccount, ' '],
  ['parish', 'name', PARISH_ROUTES.updateParish, ' '],
  ['community', 'address', PARISH_ROUTES.updateCommunity, ' '],
  ['ministry', 'name', MINISTRY_ROUTES.createMinistry, ' '],
  ['slot', 'title', SLOT_ROUTES.updateSlot, ' '],
  ['event', 'place', EVENT_ROUTES.createEvent, ' '],
  ['event', 'description', EVENT_ROUTES.updateEvent, '\n'],
  ['campaign', 'goalText', CAMPAIGN_ROUTES.createCampaign, ' '],
  ['campaign', 'description', CAMPAIGN_ROUTES.updateCampaign, '\n'],
  ['notice', 'title', NOTICE_ROUTES.postNotice, ' '],
  ['notice', 'body', NOTICE_ROUTES.postNotice, '\n'],
])('%s %s', (_entityName, fieldName, route, expectedSeparator) => {
  function saveText(text: string) {
    const request = createValidRequest(route);
    return author.sendRequest(route, {
      ...request,
      body: { ...(request.body as object), [fieldName]: text },
    });
  }

  test('keeps markup, quotes, wildcards and emoji as text', async () => {
    expect(await saveText(SPECIAL_TEXT)).toMatchObject({ status: 200, body: { [fieldName]: SPECIAL_TEXT } });
  });

  test('accepts the line ends of text pasted from a word processor', async () => {
    expect((await saveText(' a\r\nb\rc\vd\u2028e\fg\r\n')).body).toMatchObject({
      [fieldName]: [...'abcdeg'].join(expectedSeparator),
    });
  });

  test('refuses NUL, other control characters and an unpaired surrogate', async () => {
    for (const text of ['a\0b', 'a\u001Ab', 'a\uD83Db']) {
      expect(await saveText(text)).toMatchObject({
        status: 400,
        body: { fields: { [fieldName]: 'Remove the hidden control characters' } },
      });
    }
  });
});
