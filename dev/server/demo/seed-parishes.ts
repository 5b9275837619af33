import { readFile } from 'node:fs/promises';

import {
  ACCOUNT_ROUTES,
  addLocalDays,
  CAMPAIGN_ROUTES,
  type Community,
  getDatePart,
  MEDIA_ROUTES,
  MINISTRY_ROUTES,
  PARISH_ROUTES,
} from '@lucerna/contract';
import { createUser } from '@lucerna/server/api/accounts/accounts';
import { hashPassword } from '@lucerna/server/api/auth/passwords';
import { createParish } from '@lucerna/server/api/parishes/parish-profile';

import { readResponse } from '../api-client';
import {
  ADMIN_NAME,
  DEMO_CAMPAIGNS,
  DEMO_COMMUNITIES,
  DEMO_MINISTRIES,
  DEMO_PARISHES,
  type DemoMinistry,
  PARISHIONER_NAMES,
} from './demo-content';
import { type DemoSession, getDemoEmail } from './demo-session';
import { TEST_PASSWORD } from './test-logins';

async function seedMinistry(
  session: DemoSession,
  parishId: string,
  demoMinistry: DemoMinistry,
): Promise<void> {
  const { name, description, autoApprove, coordinatorName, memberNames, requesterNames } = demoMinistry;
  const admin = await session.getUser(ADMIN_NAME);
  const coordinator = await session.getUser(coordinatorName);
  const { id } = await admin.callRoute(MINISTRY_ROUTES.createMinistry, {
    params: { id: parishId },
    body: { name, description, autoApprove },
  });
  await admin.callRoute(MINISTRY_ROUTES.appointCoordinator, { params: { id, userId: coordinator.id } });

  for (const displayName of [...memberNames, ...requesterNames]) {
    const user = await session.getUser(displayName);
    await user.callRoute(MINISTRY_ROUTES.joinMinistry, { params: { id } });
    if (memberNames.includes(displayName))
      await coordinator.callRoute(MINISTRY_ROUTES.approveMinistryMember, { params: { id, userId: user.id } });
  }
}

async function seedCampaigns(session: DemoSession, parishId: string): Promise<void> {
  const admin = await session.getUser(ADMIN_NAME);
  const startsOn = getDatePart(session.server.clock.getCurrentTime().toISOString());

  for (const { imageName, coordinatorName, durationDays, ...campaign } of DEMO_CAMPAIGNS) {
    const form = new FormData();
    form.append(
      'file',
      new Blob([await readFile(new URL(`images/${imageName}.png`, import.meta.url))]),
      `${imageName}.png`,
    );
    const { key: imageKey } = readResponse(
      MEDIA_ROUTES.uploadMedia,
      await admin.sendRequest(MEDIA_ROUTES.uploadMedia, { body: form }),
    );
    const { id: coordinatorId } = await session.getUser(coordinatorName);
    const { id } = await admin.callRoute(CAMPAIGN_ROUTES.createCampaign, {
      params: { id: parishId },
      body: {
        ...campaign,
        startsOn,
        endsOn: durationDays ? addLocalDays(startsOn, durationDays) : null,
        imageKey,
        coordinatorId,
      },
    });

    for (const displayName of PARISHIONER_NAMES.slice(1)) {
      await (
        await session.getUser(displayName)
      ).callRoute(CAMPAIGN_ROUTES.recordCampaignInterest, { params: { id } });
    }
  }
}

/** Creates the records that have no date: parishes, people, ministries and campaigns. Returns the main parish's id. */
export async function seedParishes(session: DemoSession): Promise<string> {
  const context = { database: session.server.database, now: session.server.clock.getCurrentTime() };
  const passwordHash = await hashPassword(TEST_PASSWORD);
  const displayNames = [
    ...new Set([
      ADMIN_NAME,
      ...PARISHIONER_NAMES,
      ...DEMO_MINISTRIES.flatMap(({ coordinatorName, memberNames }) => [coordinatorName, ...memberNames]),
    ]),
  ];
  for (const displayName of displayNames)
    await createUser(context, { email: getDemoEmail(displayName), displayName, passwordHash });

  const admin = await session.getUser(ADMIN_NAME);
  const [mainParish, secondParish, ...otherParishes] = DEMO_PARISHES;
  const params = { id: await createParish(context, mainParish, admin.id) };
  const officeId = await createUser(context, {
    email: 'office@example.org',
    displayName: 'Parish office',
    passwordHash,
  });
  const secondParishId = await createParish(context, secondParish, officeId);
  for (const parish of otherParishes) await createParish(context, parish, officeId);

  const communities: Community[] = [];
  for (const body of DEMO_COMMUNITIES)
    communities.push(await admin.callRoute(PARISH_ROUTES.createCommunity, { params, body }));
  for (const [index, displayName] of displayNames.entries()) {
    const user = await session.getUser(displayName);
    await user.callRoute(PARISH_ROUTES.joinParish, {
      params,
      body: { communityId: communities[index % communities.length]?.id },
    });
    await user.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { phone: `617-555-0${100 + index}` } });
  }
  for (const demoMinistry of DEMO_MINISTRIES) await seedMinistry(session, params.id, demoMinistry);
  await seedCampaigns(session, params.id);
  await admin.callRoute(PARISH_ROUTES.joinParish, { params: { id: secondParishId } });
  return params.id;
}
