import {
  ACCOUNT_ROUTES,
  ASSIGNMENT_ROUTES,
  CAMPAIGN_ROUTES,
  MINISTRY_ROUTES,
  NOTICE_ROUTES,
  PARISH_ROUTES,
  SLOT_ROUTES,
} from '@lucerna/contract';

import { LECTORS } from '../../dev/server/demo/demo-content';
import { TEST_START_TIME, type TestServer } from '../../dev/testing/test-server';
import { seedCampaign, seedEvent } from '../../server/tests/support/parish-content';
import {
  addMinistryMember,
  createParishioner,
  createTestMinistry,
  createTestParish,
  createVolunteer,
  inviteVolunteer,
  seedSlot,
  takeSlot,
} from '../support/fixtures';

/** Each is close to its field's maximum length: 100 characters for a person, 120 for other names. */
export const LONG_TEXT = {
  person:
    'Adelaide Maria da Conceição Vasconcelos de Albuquerque Fitzgerald Montgomery Wojciechowska dos Anjos',
  parish:
    'Cathedral Parish of Our Lady of the Immaculate Conception and Saint John the Evangelist at the Harbor of Good Hope',
  community:
    'Chapel of the Presentation of the Lord at the Sisters of Saint Joseph Retirement Community and Nursing Residence',
  ministry:
    'Extraordinary Ministers of Holy Communion to the Sick, the Homebound and the Residents of Our Nursing Homes',
  slot: 'Solemn Bilingual Mass of Thanksgiving with the Sacrament of Confirmation, Procession and Blessing of Families',
  event:
    'Annual Multicultural Harvest Festival, Candlelight Procession and Supper for Parishioners and Their Neighbors',
  campaign:
    'Restoration of the Historic Stained Glass Windows, the Bell Tower and the Accessible Entrance on Chapel Street',
  notice:
    'Important Changes to the Weekend Schedule of Masses and Confessions During the Restoration of the Main Church',
};
export const LONG_EMAIL =
  'adelaidemariadaconceicaovasconcelosdealbuquerquefitzgerald@cathedralparishoftheimmaculateconception.example.org';
const description =
  'Please come to the sacristy fifteen minutes early, and use the side door on Chapel Street. '.repeat(3);

function createInterval(date: string, startTime = '09:00', endTime = '10:00') {
  return { localStartsAt: `${date}T${startTime}`, localEndsAt: `${date}T${endTime}` };
}

async function seedPeople(server: TestServer) {
  const parish = await createTestParish(server, { name: LONG_TEXT.parish });
  const { admin } = parish;
  const community = await admin.callRoute(PARISH_ROUTES.createCommunity, {
    params: { id: parish.id },
    body: { name: LONG_TEXT.community, address: '1240 Commonwealth Avenue, behind the school' },
  });
  const ministry = await createTestMinistry(parish, { name: LONG_TEXT.ministry, description });
  await admin.callRoute(MINISTRY_ROUTES.appointCoordinator, {
    params: { id: ministry.id, userId: admin.id },
  });

  const volunteer = await createVolunteer(ministry, LONG_TEXT.person);
  await volunteer.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { phone: '+1 617-555-0100' } });
  await server.database.$client.query('update users set email = $1 where id = $2', [
    LONG_EMAIL,
    volunteer.id,
  ]);
  volunteer.email = LONG_EMAIL;

  const members = await Promise.all(LECTORS.memberNames.map((name) => createVolunteer(ministry, name)));
  const requester = await createParishioner(parish, 'Helen Brooks');
  await requester.callRoute(MINISTRY_ROUTES.joinMinistry, { params: { id: ministry.id } });
  return { parish, admin, communityId: community.id, ministry, volunteer, members, requester };
}

/** A parish with long names, long lists and an assignment in each status. */
export async function seedFilledParish(server: TestServer) {
  server.clock.setCurrentTime('2027-10-01T14:00:00Z');
  const people = await seedPeople(server);
  const { parish, admin, communityId, ministry, volunteer, members } = people;
  const slotInput = { title: LONG_TEXT.slot, description, communityId, places: 12 };

  const pastAssignment = await takeSlot(
    volunteer,
    await seedSlot(ministry, { ...slotInput, ...createInterval('2027-10-03') }),
  );
  await takeSlot(volunteer, await seedSlot(ministry, createInterval('2027-10-02')));
  server.clock.setCurrentTime(TEST_START_TIME);
  await server.jobRunner.runJob('close_ended_assignments');
  await admin.callRoute(ASSIGNMENT_ROUTES.recordAttendance, { params: { id: pastAssignment.id } });

  const slot = await seedSlot(ministry, {
    ...slotInput,
    ...createInterval('2027-10-04', '10:50', '12:00'),
    repeatWeeklyUntil: '2027-12-27',
  });
  const assignment = await takeSlot(volunteer, slot);
  for (const [index, member] of members.slice(0, 7).entries()) {
    const params = { id: (await inviteVolunteer(ministry, slot, member)).id };
    if (index % 3 === 1) await member.callRoute(ASSIGNMENT_ROUTES.confirmAssignment, { params });
    if (index % 3 === 2)
      await member.callRoute(ASSIGNMENT_ROUTES.declineAssignment, {
        params,
        body: { comment: 'Away that weekend' },
      });
  }

  const lectors = await createTestMinistry(parish, { autoApprove: false });
  await addMinistryMember(lectors, volunteer);
  const requestedSlot = await seedSlot(lectors, { repeatWeeklyUntil: '2027-10-31' });
  await takeSlot(volunteer, requestedSlot);
  const overlappingSlot = await seedSlot(lectors, {
    title: 'Funeral Mass',
    ...createInterval('2027-10-04', '11:30', '12:30'),
  });
  const invitation = await inviteVolunteer(lectors, overlappingSlot, volunteer);
  await inviteVolunteer(
    ministry,
    await seedSlot(ministry, { ...slotInput, ...createInterval('2027-10-09') }),
    volunteer,
  );

  const campaign = await seedCampaign(parish, { title: LONG_TEXT.campaign, description });
  for (const member of [volunteer, ...members])
    await member.callRoute(CAMPAIGN_ROUTES.recordCampaignInterest, { params: { id: campaign.id } });
  const event = await seedEvent(parish, {
    title: LONG_TEXT.event,
    description,
    communityId,
    place: LONG_TEXT.community,
    ...createInterval('2027-10-04', '18:00', '21:00'),
    repeatWeeklyUntil: '2027-12-27',
  });
  const notice = await admin.callRoute(NOTICE_ROUTES.postNotice, {
    body: {
      parishId: parish.id,
      ministryId: ministry.id,
      title: LONG_TEXT.notice,
      body: description,
      sendPush: false,
    },
  });
  const secondParish = await createTestParish(server);
  await admin.callRoute(PARISH_ROUTES.joinParish, { params: { id: secondParish.id } });
  const { payload: checkinCode } = await admin.callRoute(SLOT_ROUTES.getSlotQrCode, {
    params: { id: slot.id },
  });

  return {
    ...people,
    lectors,
    slot,
    requestedSlot,
    assignment,
    invitation,
    campaign,
    event,
    notice,
    checkinCode,
  };
}

/** A parish with no records, and one with a single ministry, slot and campaign that nobody has responded to. */
export async function seedEmptyParishes(server: TestServer) {
  const { admin: emptyParishAdmin } = await createTestParish(server);
  const parish = await createTestParish(server, { name: 'St. Luke Parish' });
  const ministry = await createTestMinistry(parish);
  const { coordinator } = ministry;
  const slot = await seedSlot(ministry, createInterval('2027-11-07'));
  const takenSlot = await seedSlot(ministry, createInterval('2027-11-14'));
  await takeSlot(coordinator, takenSlot);
  const campaign = await seedCampaign(parish, { coordinatorId: coordinator.id });
  return { emptyParishAdmin, coordinator, ministry, slot, takenSlot, campaign };
}
