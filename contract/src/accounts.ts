import * as z from 'zod';

import { displayNameSchema } from './auth';
import { createLineSchema, instantSchema } from './fields';
import { membershipSchema, parishDetailSchema } from './parishes';
import type { RouteTable } from './route';

const notifyPrefsSchema = z.object({ rosters: z.boolean(), events: z.boolean(), notices: z.boolean() });
export type NotifyPrefs = z.output<typeof notifyPrefsSchema>;

const userMembershipSchema = membershipSchema.extend({ parish: parishDetailSchema });
export type UserMembership = z.output<typeof userMembershipSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  phone: z.string().nullable(),
  notifyPrefs: notifyPrefsSchema,
  createdAt: instantSchema,
  memberships: z.array(userMembershipSchema).describe('Active memberships, oldest first'),
});
export type User = z.output<typeof userSchema>;

// Contact apps wrap a copied number in direction marks and use typographic hyphens.
const phoneSchema = createLineSchema(30)
  .overwrite((text) => text.replace(/[\u200E\u200F\u202A-\u202E]/g, '').replace(/[\u2010-\u2015]/g, '-'))
  .regex(/^$|^\(?\+?[\s()./-]*(\d[\s()./-]*){5,}$/, 'Enter a phone number like 555-010-0123');

export const ACCOUNT_ROUTES = {
  getAccount: {
    method: 'GET',
    path: '/me',
    summary: 'Get the user and their memberships',
    response: userSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/me',
    summary: 'Edit the profile and notification preferences',
    body: z
      .object({
        displayName: displayNameSchema,
        phone: phoneSchema.nullable(),
        notifyPrefs: notifyPrefsSchema.partial(),
      })
      .partial(),
    response: userSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Erase the account and anonymize its assignments',
  },
} as const satisfies RouteTable;
