import * as z from 'zod';

import {
  createLineSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  searchQuerySchema,
  userParamsSchema,
} from './fields';
import { modulesSchema } from './modules';
import type { RouteTable } from './route';

export const parishSchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  timeZone: z.string(),
  utcOffsetMinutes: z.number().describe('The current offset of timeZone, positive east of Greenwich'),
  modules: modulesSchema,
  createdAt: instantSchema,
});
export type Parish = z.output<typeof parishSchema>;

const parishSearchResultSchema = parishSchema.extend({ distanceKm: z.number().nullable() });
export type ParishSearchResult = z.output<typeof parishSearchResultSchema>;

export const communitySchema = z.object({
  id: z.string(),
  parishId: z.string(),
  name: z.string(),
  address: z.string().nullable(),
});
export type Community = z.output<typeof communitySchema>;

export const parishDetailSchema = parishSchema.extend({ communities: z.array(communitySchema) });
export type ParishDetail = z.output<typeof parishDetailSchema>;

const roleSchema = z.enum(['parishioner', 'coordinator', 'admin']);
export type MembershipRole = z.output<typeof roleSchema>;

export const membershipSchema = z.object({
  id: z.string(),
  userId: z.string(),
  parishId: z.string(),
  communityId: z.string().nullable(),
  role: roleSchema,
  status: z.enum(['active', 'left']),
  joinedAt: instantSchema,
});

export type Membership = z.output<typeof membershipSchema>;

const parishMemberSchema = z.object({
  userId: z.string(),
  displayName: z.string(),
  email: z.string(),
  role: roleSchema,
});
export type ParishMember = z.output<typeof parishMemberSchema>;

/** Unlike `Number`, does not read blank text as 0. */
export function parseCoordinate(value: number | string): number {
  return String(value).trim() === '' ? NaN : Number(value);
}

const latitudeSchema = z.number('Enter a number from -90 to 90').min(-90).max(90);
const longitudeSchema = z.number('Enter a number from -180 to 180').min(-180).max(180);

export const parishProfileSchema = z.object({
  name: createLineSchema(120, 'Enter the parish’s name'),
  city: createLineSchema(120, 'Enter the city'),
  timeZone: createLineSchema(64, 'Choose a time zone'),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
});
export type ParishProfile = z.output<typeof parishProfileSchema>;

const communityInputSchema = z.object({
  name: createLineSchema(120, 'Enter the community’s name'),
  address: createLineSchema(200).nullish(),
});

export const PARISH_ROUTES = {
  searchParishes: {
    method: 'GET',
    path: '/parishes',
    summary: 'Search parishes by name or city; nearest first when lat and lng are given',
    query: searchQuerySchema
      .extend({
        lat: z.preprocess(parseCoordinate, latitudeSchema).optional(),
        lng: z.preprocess(parseCoordinate, longitudeSchema).optional(),
      })
      .refine(({ lat, lng }) => lat === undefined || lng !== undefined, {
        path: ['lng'],
        error: 'Required with "lat"',
      })
      .refine(({ lat, lng }) => lng === undefined || lat !== undefined, {
        path: ['lat'],
        error: 'Required with "lng"',
      }),
    response: createPageSchema(parishSearchResultSchema),
  },
  getParish: {
    method: 'GET',
    path: '/parishes/:id',
    summary: 'Get a parish and its communities',
    params: idParamsSchema,
    response: parishDetailSchema,
  },
  updateParish: {
    method: 'PATCH',
    path: '/parishes/:id',
    summary: 'Edit the parish profile and module toggles',
    params: idParamsSchema,
    body: parishProfileSchema.extend({ modules: modulesSchema.partial() }).partial(),
    response: parishDetailSchema,
  },
  listTimeZones: {
    method: 'GET',
    path: '/time-zones',
    summary: 'List the IANA time zones that a parish can use',
    response: z.object({ items: z.array(z.string()) }),
  },
  createCommunity: {
    method: 'POST',
    path: '/parishes/:id/communities',
    summary: 'Add a community. Honours Idempotency-Key',
    acceptsIdempotencyKey: true,
    params: idParamsSchema,
    body: communityInputSchema,
    response: communitySchema,
  },
  updateCommunity: {
    method: 'PATCH',
    path: '/communities/:id',
    summary: 'Edit a community',
    params: idParamsSchema,
    body: communityInputSchema.partial(),
    response: communitySchema,
  },
  deleteCommunity: {
    method: 'DELETE',
    path: '/communities/:id',
    summary: 'Delete a community; its slots, events, ministries and members stay in the parish',
    params: idParamsSchema,
  },
  joinParish: {
    method: 'POST',
    path: '/parishes/:id/join',
    summary: 'Join a parish, or change the community of an existing membership',
    params: idParamsSchema,
    body: z.object({ communityId: idSchema.nullish() }),
    response: membershipSchema,
  },
  leaveParish: {
    method: 'POST',
    path: '/parishes/:id/leave',
    summary: 'Leave a parish and release future assignments',
    params: idParamsSchema,
    response: membershipSchema,
  },
  listParishMembers: {
    method: 'GET',
    path: '/parishes/:id/members',
    summary: 'Search the active members by name or email',
    params: idParamsSchema,
    query: searchQuerySchema,
    response: createPageSchema(parishMemberSchema),
  },
  appointAdmin: {
    method: 'PUT',
    path: '/parishes/:id/admins/:userId',
    summary: 'Make a member an administrator',
    params: userParamsSchema,
  },
  demoteAdmin: {
    method: 'DELETE',
    path: '/parishes/:id/admins/:userId',
    summary: 'End a member’s administrator role',
    params: userParamsSchema,
  },
  issuePasswordLink: {
    method: 'POST',
    path: '/parishes/:id/members/:userId/password-link',
    summary: 'Issue a single-use password link for a non-admin who belongs to this parish alone',
    params: userParamsSchema,
    response: z.object({ url: z.string(), expiresAt: instantSchema }),
  },
} as const satisfies RouteTable;
