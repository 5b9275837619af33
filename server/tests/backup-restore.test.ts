import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';

import { CAMPAIGN_ROUTES, HOME_ROUTES, NOTICE_ROUTES, PARISH_ROUTES, PUSH_ROUTES } from '@lucerna/contract';
import { expect, onTestFinished, test } from 'vitest';

import { type ApiUser, createApiUser } from '../../dev/server/api-client';
import { dropDatabase, replaceDatabaseName, runMaintenanceStatement } from '../../dev/server/database-admin';
import { readDevConfig } from '../../dev/server/dev-config';
import { logInUser, submitPasswordLink } from './support/auth-requests';
import {
  createUpcomingInterval,
  downloadImage,
  seedCampaign,
  seedEvent,
  uploadImage,
} from './support/parish-content';
import {
  createSettings,
  POLL_OPTIONS,
  readPasswordLink,
  runEntryPoint,
  startServerProcess,
} from './support/production-process';
import {
  createTestMinistry,
  createVolunteer,
  seedSlot,
  takeSlot,
  type TestParish,
} from './support/test-server';

/** Creates a role with no privileges and an empty database that it owns, and returns that role's URL. */
async function createOwnedDatabase() {
  const name = `lucerna_test_${randomBytes(16).toString('hex')}`;
  const password = randomBytes(16).toString('hex');
  const adminUrl = replaceDatabaseName(readDevConfig().databaseUrl, name);
  const runStatement = (statement: string) => runMaintenanceStatement(adminUrl, () => statement);

  await runStatement(`create role ${name} login password '${password}'`);
  onTestFinished(() => runStatement(`drop role ${name}`));
  await runStatement(`create database ${name} owner ${name} template template0 encoding 'UTF8'`);
  onTestFinished(() => dropDatabase(adminUrl));
  return Object.assign(new URL(adminUrl), { username: name, password }).href;
}

test(
  'a non-superuser’s database, dumped and restored for another, serves the same data and images',
  { timeout: 180_000 },
  async () => {
    const [sourceUrl, restoredUrl] = [await createOwnedDatabase(), await createOwnedDatabase()];
    const commandLine =
      'create-parish --name Brígid --city Boston --time-zone UTC --admin-email office@example.org';
    // Both migrate the empty database at once.
    const [sourceProcess, { stdout }] = await Promise.all([
      startServerProcess(createSettings(sourceUrl)),
      runEntryPoint('cli.js', commandLine.split(' '), createSettings(sourceUrl)),
    ]);
    await submitPasswordLink(sourceProcess, readPasswordLink(stdout), 'a new password');
    const admin = await logInUser(sourceProcess, 'office@example.org', 'a new password');
    const id = String(/^Parish id: (.+)$/m.exec(stdout)?.[1]);
    const parish = { id, admin, server: { baseUrl: sourceProcess.baseUrl } } as TestParish;
    const ministry = await createTestMinistry(parish);
    const volunteer = await createVolunteer(ministry);
    const interval = createUpcomingInterval();
    await takeSlot(volunteer, await seedSlot(ministry, interval));
    await seedEvent(parish, interval);
    const imageKey = await uploadImage(admin);
    await seedCampaign(parish, { imageKey });

    const readData = async (origin: { baseUrl: string }, { callRoute }: ApiUser) => ({
      home: await callRoute(HOME_ROUTES.getHome, {
        params: { id },
        query: { date: interval.localStartsAt.slice(0, 10) },
      }),
      campaigns: await callRoute(CAMPAIGN_ROUTES.listCampaigns, { params: { id } }),
      parishes: await callRoute(PARISH_ROUTES.searchParishes, { query: { q: 'brigid' } }),
      image: (await downloadImage(origin, imageKey)).content,
    });
    const sourceData = await readData(sourceProcess, volunteer);
    expect(sourceData).toMatchObject({
      home: { nextAssignment: { status: 'confirmed' } },
      parishes: { items: [{ id }] },
    });

    const archive = execFileSync('pg_dump', ['--format=custom', sourceUrl], { maxBuffer: Infinity });
    execFileSync('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${restoredUrl}`], {
      input: archive,
    });

    const restoredProcess = await startServerProcess(createSettings(restoredUrl));
    const restoredVolunteer = await createApiUser(restoredProcess.baseUrl, volunteer.tokens);
    expect(await readData(restoredProcess, restoredVolunteer)).toEqual(sourceData);

    await restoredVolunteer.callRoute(PUSH_ROUTES.registerPushToken);
    const body = { parishId: id, title: 'Restored', body: 'The job queue runs', sendPush: true };
    await (
      await createApiUser(restoredProcess.baseUrl, admin.tokens)
    ).callRoute(NOTICE_ROUTES.postNotice, { body });
    await expect
      .poll(async () => (await restoredVolunteer.callRoute(PUSH_ROUTES.listPushMessages)).items, POLL_OPTIONS)
      .toContainEqual(expect.objectContaining({ title: 'Restored' }));
  },
);
