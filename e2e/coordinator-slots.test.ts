import { ACCOUNT_ROUTES, MINISTRY_ROUTES, PARISH_ROUTES, SLOT_ROUTES } from '@lucerna/contract';
import type { Page } from '@playwright/test';

import {
  getButton,
  getVisibleText,
  selectTabs,
  setClocks,
  tapButton,
  tapSheetButton,
} from './support/actions';
import {
  createParishioner,
  createVolunteer,
  expect,
  inviteVolunteer,
  seedSlot,
  takeSlot,
  type TestMinistry,
} from './support/fixtures';
import { createOctoberSchedule, doubleTapButton, listAssignmentStatuses, test } from './support/rostering';
import { expectTexts, tapButtons } from './support/screen-steps';

async function listSlots({ id, coordinator }: TestMinistry) {
  return (await coordinator.callRoute(SLOT_ROUTES.listSlots, { query: { ministryId: id } })).items;
}

function listExternalRequests(page: Page) {
  return page.evaluate(() => window.previewDevice.externalRequests);
}

test('editing or cancelling one slot or the rest of a series states the consequences first', async ({
  ministry,
  volunteer,
  openPhone,
}) => {
  await seedSlot(ministry, { repeatWeeklyUntil: '2027-11-07' });
  const [, secondSlot, thirdSlot] = await listSlots(ministry);
  await takeSlot(volunteer, secondSlot);
  await takeSlot(await createVolunteer(ministry, 'Grace Mensah'), secondSlot);
  await takeSlot(await createVolunteer(ministry, 'Paul Okafor'), thirdSlot);
  const listTimes = async () =>
    (await listSlots(ministry)).map(
      ({ localStartsAt, localEndsAt }) => `${localStartsAt.slice(5)}/${localEndsAt.slice(11)}`,
    );
  const phone = await openPhone({ user: ministry.coordinator });
  await tapButton(phone, 'Lectors');
  await getButton(phone, 'Sunday Mass').nth(1).click();

  await test.step('fewer places than assignees are refused, and the form keeps its input', async () => {
    await tapButton(phone, 'Edit slot');
    await phone.getByLabel('Starts').fill('10:30');
    await tapButtons(phone, 'Decrease Places', 'Save');
    await tapSheetButton(phone, 'Change this slot');
    await expectTexts(phone, 'More people are assigned than that');
    await tapSheetButton(phone, 'Go back');
    await tapButton(phone, 'Increase Places');
  });

  await test.step('edit', async () => {
    await tapButton(phone, 'Save');
    await expectTexts(
      phone,
      'New time: Sunday, October 17, 10:30 – 11:30 AM',
      'This slot: 2 volunteers will be told.',
      'This and following (4 slots): 3 volunteers will be told.',
    );
    await tapSheetButton(phone, 'Change this and following');
    await expectTexts(phone, /^10:30 – 11:30 AM$/);

    await tapButton(phone, 'Edit slot');
    await phone.getByLabel('Ends').fill('12:00');
    await tapButton(phone, 'Save');
    await tapSheetButton(phone, 'Change this slot');
    await expectTexts(phone, /^10:30 AM – 12:00 PM$/);
    expect(await listTimes()).toEqual([
      '10-10T09:00/10:00',
      '10-17T10:30/12:00',
      '10-24T10:30/11:30',
      '10-31T10:30/11:30',
      '11-07T10:30/11:30',
    ]);
  });

  await test.step('cancel', async () => {
    await tapButton(phone, 'Cancel slot');
    await expectTexts(phone, 'This can’t be undone.', 'This slot: 2 volunteers will be told.');
    await tapSheetButton(phone, 'Cancel this slot');
    await expect(getButton(phone, 'Sunday Mass')).toHaveCount(3);

    await getButton(phone, 'Sunday Mass').last().click();
    await tapButton(phone, 'Cancel slot');
    await expectTexts(phone, 'This and following (2 slots): nobody is assigned.');
    await tapSheetButton(phone, 'Cancel this and following');
    await expect(getButton(phone, 'Sunday Mass')).toHaveCount(2);
    expect(await listTimes()).toEqual(['10-10T09:00/10:00', '10-24T10:30/11:30']);
    expect(await listAssignmentStatuses(volunteer, 'roster')).toEqual([]);
  });
});

test('a coordinator requires approval, then approves, contacts, revokes and removes volunteers', async ({
  ministry,
  volunteer,
  openPhone,
}) => {
  const slot = await seedSlot(ministry, { places: 4 });
  const teammate = await createVolunteer(ministry, 'Paul Okafor');
  await takeSlot(teammate, slot);
  await inviteVolunteer(ministry, slot, await createVolunteer(ministry, 'Joseph Tran'));
  await volunteer.callRoute(ACCOUNT_ROUTES.updateAccount, { body: { phone: '(617) 555-0142' } });
  const phone = await openPhone({ user: ministry.coordinator });

  await tapButtons(phone, 'Lectors', 'Ministry options');
  await tapSheetButton(phone, 'Turn off automatic approval');
  await expectTexts(phone, 'Volunteers now wait for your approval');
  expect(await takeSlot(volunteer, slot)).toMatchObject({ status: 'open-taken-pending' });

  await tapButton(phone, 'Sunday Mass');
  await expectTexts(phone, 'Asked to serve');
  await tapButton(phone, 'Approve, Ana Costa');
  await expect(getVisibleText(phone, /^Confirmed$/)).toHaveCount(2);

  for (const label of ['Call', 'Send a text']) {
    await tapButton(phone, 'Options for Ana Costa');
    await tapSheetButton(phone, label);
  }
  expect(await listExternalRequests(phone)).toEqual(['tel:6175550142', 'sms:6175550142']);

  await test.step('a double tap on the menu item does not answer the confirmation', async () => {
    await tapButton(phone, 'Options for Ana Costa');
    await doubleTapButton(phone, 'Remove from slot');
    await getButton(phone, 'Remove from slot').click({ trial: true });
    await expectTexts(phone, 'Remove Ana Costa?');
    expect(await listAssignmentStatuses(volunteer, 'roster')).toEqual(['confirmed']);
  });

  await tapSheetButton(phone, 'Remove from slot');
  await expectTexts(phone, 'Removed by the coordinator');
  await tapButton(phone, 'History');
  await expectTexts(phone, 'Removed by Marta Silva', 'Approved by Marta Silva', 'Asked to serve');
  await tapButtons(phone, 'Back', 'Back');

  await selectTabs(phone, 'Members');
  await phone.getByLabel('Search members').fill(' OKAFOR ');
  await expect(getButton(phone, 'Options for')).toHaveCount(1);
  await tapButton(phone, 'Options for Paul Okafor');
  await tapSheetButton(phone, 'Remove from ministry');
  await expectTexts(phone, 'Their future places in this ministry will open to others.');
  await tapSheetButton(phone, 'Remove from ministry');
  await selectTabs(phone, 'Slots');
  await expectTexts(phone, 'Needs 3');
  expect(await listAssignmentStatuses(teammate, 'roster')).toEqual([]);
});

test('the month shows who served, the invitation list shows who is free, and the roster is shared as text', async ({
  server,
  ministry,
  volunteer,
  openPhone,
}) => {
  const pastSlot = await seedSlot(ministry, { checkinEnabled: false });
  const formerVolunteer = await createVolunteer(ministry, 'Paul Okafor');
  for (const user of [volunteer, formerVolunteer]) await takeSlot(user, pastSlot);
  await takeSlot(
    volunteer,
    await seedSlot(ministry, { ...createOctoberSchedule('Sunday Mass', 17), places: 1 }),
  );
  const openSlot = await seedSlot(ministry, createOctoberSchedule('Chapel Mass', 17, '09:30', '10:30'));
  await inviteVolunteer(ministry, openSlot, await createVolunteer(ministry, 'Joseph Tran'));
  await setClocks('2027-10-11T14:00:00Z', server);
  await server.runJobs();
  await formerVolunteer.callRoute(ACCOUNT_ROUTES.deleteAccount);
  const phone = await openPhone({ user: ministry.coordinator });

  await tapButton(phone, 'Lectors');
  await expectTexts(phone, '4 of 5 places filled · 1 awaiting an answer', /^Filled$/, 'Needs 1');
  await tapButton(phone, 'Show 1 earlier slot');
  await expectTexts(phone, 'Ana Costa, Former volunteer');

  await tapButton(phone, 'Ministry options');
  await tapSheetButton(phone, 'Share the roster');
  const expectedLines = [
    'Lectors: October 2027',
    '',
    'Sunday, October 10',
    '9:00 AM Sunday Mass: Ana Costa, Former volunteer',
    '',
    'Sunday, October 17',
    '9:00 AM Sunday Mass: Ana Costa',
    '9:30 AM Chapel Mass: Joseph Tran (not confirmed), 1 place open',
  ];
  expect(await listExternalRequests(phone)).toEqual([expectedLines.join('\n')]);

  await tapButton(phone, 'Fill open places');
  await expect(phone.getByRole('checkbox')).toHaveText([
    /Marta SilvaHas not served yet/,
    /Ana CostaLast served Oct 10 · next Oct 17Busy at this time/,
  ]);

  await test.step('a search keeps the selection', async () => {
    await tapButton(phone, 'Select first 1');
    await phone.getByLabel('Search members').fill('costa');
    await expect(phone.getByRole('checkbox')).toHaveCount(1);
    await tapButton(phone, 'Invite 1 volunteer');
    await expectTexts(phone, 'Marta Silva (not confirmed)', '2 to answer');
  });
});

test('with the serve module off, a coordinator still manages members and notices', async ({
  ministry,
  openPhone,
}) => {
  const { parish, coordinator } = ministry;
  const parishioner = await createParishioner(parish, 'Grace Mensah');
  await parishioner.callRoute(MINISTRY_ROUTES.joinMinistry, { params: { id: ministry.id } });
  await parish.admin.callRoute(PARISH_ROUTES.updateParish, {
    params: { id: parish.id },
    body: { modules: { serve: false } },
  });
  const phone = await openPhone({ user: coordinator });

  await tapButtons(phone, 'Lectors', 'Approve, Grace Mensah');
  await expectTexts(phone, 'Grace Mensah is now a member');
  await expect(phone.getByRole('tab')).toHaveText(['Members', 'Notices']);
  await selectTabs(phone, 'Notices');
  await expect(getButton(phone, 'Post a notice')).toBeVisible();
});
