import {
  addLocalDays,
  CAMPAIGN_ROUTES,
  EVENT_ROUTES,
  getDatePart,
  MEDIA_ROUTES,
  PARISH_ROUTES,
  type RouteRequest,
} from '@lucerna/contract';
import sharp from 'sharp';

import { type ApiUser, readResponse } from '../../../dev/server/api-client';
import type { TestParish } from './test-server';

type ManagedParish = Pick<TestParish, 'id' | 'admin'>;

export const EVENT_INPUT = {
  type: 'meeting',
  title: 'Parish council',
  localStartsAt: '2027-10-12T19:00',
  localEndsAt: '2027-10-12T20:30',
} as const;

export const CAMPAIGN_INPUT = { title: 'Winter pantry', startsOn: '2027-10-01' };

/** 09:00 to 10:00, ten days after the system's date, for a process that runs on the system clock. */
export function createUpcomingInterval() {
  const date = addLocalDays(getDatePart(new Date().toISOString()), 10);
  return { localStartsAt: `${date}T09:00`, localEndsAt: `${date}T10:00` };
}

export function seedCommunity({ id, admin }: ManagedParish, name = 'Harbor Chapel') {
  return admin.callRoute(PARISH_ROUTES.createCommunity, { params: { id }, body: { name } });
}

export function seedEvent(
  { id, admin }: ManagedParish,
  overrides: Partial<RouteRequest<typeof EVENT_ROUTES.createEvent>['body']> = {},
) {
  return admin.callRoute(EVENT_ROUTES.createEvent, {
    params: { id },
    body: { ...EVENT_INPUT, ...overrides },
  });
}

export function seedCampaign(
  { id, admin }: ManagedParish,
  overrides: Partial<RouteRequest<typeof CAMPAIGN_ROUTES.createCampaign>['body']> = {},
) {
  const body = { ...CAMPAIGN_INPUT, ...overrides };
  return admin.callRoute(CAMPAIGN_ROUTES.createCampaign, { params: { id }, body });
}

export async function grantAdminRole({ id, admin }: ManagedParish, user: ApiUser) {
  await admin.callRoute(PARISH_ROUTES.appointAdmin, { params: { id, userId: user.id } });
  return user;
}

export function createImage(width = 40, height = 20, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function createUploadForm(content: Buffer | string) {
  const form = new FormData();
  form.set('file', new Blob([Buffer.from(content)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export async function uploadImage(admin: ApiUser, content?: Buffer) {
  const body = createUploadForm(content ?? (await createImage().png().toBuffer()));
  const route = MEDIA_ROUTES.uploadMedia;
  return readResponse(route, await admin.sendRequest(route, { body })).key;
}

export async function downloadImage({ baseUrl }: { baseUrl: string }, key: string) {
  const response = await fetch(`${baseUrl}/media/${key}`);
  const content = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), content };
}
