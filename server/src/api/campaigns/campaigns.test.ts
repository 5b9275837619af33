import { ACCOUNT_ROUTES, CAMPAIGN_ROUTES, NOTICE_ROUTES, PARISH_ROUTES } from '@lucerna/contract';
import { beforeEach, expect, test } from 'vitest';

import type { ApiUser } from '../../../../dev/server/api-client';
import { seedCampaign } from '../../../tests/support/parish-content';
import {
  createParishioner,
  createTestParish,
  expectErrorResponse,
  setUpTestServer,
  type TestParish,
} from '../../../tests/support/test-server';

const server = await setUpTestServer();
let parish: TestParish;
let member: ApiUser;
beforeEach(async () => {
  parish = await createTestParish(server);
  member = await createParishioner(parish);
});

async function listNoticeBodies(user: ApiUser) {
  return (await user.callRoute(NOTICE_ROUTES.listNotices)).items.map(({ body }) => body);
}

test('campaigns are listed by latest start, and only an admin can list inactive ones', async () => {
  await seedCampaign(parish, { title: 'Roof', startsOn: '2027-01-01' });
  await seedCampaign(parish, { title: 'Pantry' });
  const { id } = await seedCampaign(parish, { title: 'Draft', startsOn: '2027-06-01', active: false });
  const listCampaigns = (user: ApiUser, cursor?: string) =>
    user.callRoute(CAMPAIGN_ROUTES.listCampaigns, {
      params: { id: parish.id },
      query: { includeInactive: '1', limit: 2, cursor },
    });

  expect(await listCampaigns(member)).toMatchObject({
    items: [{ title: 'Pantry' }, { title: 'Roof' }],
    nextCursor: null,
  });
  const { items, nextCursor } = await listCampaigns(parish.admin);
  expect(items).toMatchObject([{ title: 'Pantry' }, { title: 'Draft' }]);
  expect((await listCampaigns(parish.admin, String(nextCursor))).items).toMatchObject([{ title: 'Roof' }]);
  for (const route of [CAMPAIGN_ROUTES.getCampaign, CAMPAIGN_ROUTES.recordCampaignInterest])
    expect((await member.sendRequest(route, { params: { id } })).status).toBe(404);
});

test('an edit keeps the other fields, and cannot put the end before the start', async () => {
  const campaign = await seedCampaign(parish, { goalText: '200 baskets', endsOn: '2027-12-20' });
  const updateCampaign = (body: object) =>
    parish.admin.callRoute(CAMPAIGN_ROUTES.updateCampaign, { params: { id: campaign.id }, body });

  await expect(updateCampaign({ title: 'Renamed', startsOn: '2027-12-21' })).rejects.toMatchObject({
    body: { fields: { endsOn: 'The end must not be before the start' } },
  });
  expect(await updateCampaign({ endsOn: null })).toEqual({ ...campaign, endsOn: null });
});

test('repeated offers notify the coordinator once, who alone sees the contact details', async () => {
  const coordinator = await createParishioner(parish, 'Marta Silva');
  const params = { id: (await seedCampaign(parish, { coordinatorId: coordinator.id })).id };
  await member.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { phone: '555-010-0123' } });

  const campaigns = await Promise.all(
    [1, 2, 3].map(() => member.callRoute(CAMPAIGN_ROUTES.recordCampaignInterest, { params })),
  );

  expect(campaigns).toMatchObject(Array(3).fill({ isInterested: true, coordinatorName: 'Marta Silva' }));
  expect(await listNoticeBodies(coordinator)).toEqual(['Ana Costa wants to help.']);
  expect(await listNoticeBodies(parish.admin)).toEqual([]);
  expect(
    (await coordinator.callRoute(CAMPAIGN_ROUTES.listCampaignInterests, { params })).items,
  ).toMatchObject([{ displayName: 'Ana Costa', email: member.email, phone: '555-010-0123' }]);
  expect((await parish.admin.sendRequest(CAMPAIGN_ROUTES.listCampaignInterests, { params })).status).toBe(
    403,
  );
});

test('without a coordinator, the admins get an offer and see it until its author leaves', async () => {
  const params = { id: (await seedCampaign(parish)).id };
  const listInterests = () => parish.admin.callRoute(CAMPAIGN_ROUTES.listCampaignInterests, { params });

  await member.callRoute(CAMPAIGN_ROUTES.recordCampaignInterest, { params });
  expect(await listNoticeBodies(parish.admin)).toEqual(['Ana Costa wants to help.']);
  expect((await listInterests()).items).toMatchObject([{ userId: member.id }]);

  await member.callRoute(PARISH_ROUTES.leaveParish, { params: { id: parish.id } });
  expect((await listInterests()).items).toEqual([]);
});

test('a campaign takes offers until the end of its last day in the parish’s zone', async () => {
  const params = { id: (await seedCampaign(parish, { endsOn: '2027-10-10' })).id };
  const route = CAMPAIGN_ROUTES.recordCampaignInterest;

  server.clock.setCurrentTime('2027-10-11T03:55:00Z');
  expect((await parish.admin.callRoute(route, { params })).isOpen).toBe(true);
  server.clock.setCurrentTime('2027-10-11T04:00:00Z');
  await expectErrorResponse(member.sendRequest(route, { params }), 409, 'This campaign has ended');
});
