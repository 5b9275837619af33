import * as z from 'zod';

import { createLineSchema } from './fields';
import type { RouteTable } from './route';

export const SIGN_IN_PAGE_PATH = '/sign-in';
/** The hosted page redirects here, with the single-use code in the `code` query parameter. */
export const SIGN_IN_COMPLETE_PATH = '/sign-in-complete';

// A copied address can carry invisible direction marks, and phone keyboards curl apostrophes.
export const emailSchema = createLineSchema(254, 'Enter your email')
  .overwrite((text) =>
    text
      .replace(/\p{Cf}/gu, '')
      .replace(/’/g, "'")
      .trim(),
  )
  .toLowerCase()
  .regex(/^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/, 'Enter an email like name@example.org');

export const displayNameSchema = createLineSchema(100, 'Enter your name');

const passwordSchema = z.string('Enter a password').normalize('NFC').max(128, 'Use at most 128 characters');
export const newPasswordSchema = passwordSchema.min(8, 'Use at least 8 characters');
const currentPasswordSchema = passwordSchema.min(1, 'Enter your password');

const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.output<typeof tokenPairSchema>;

const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(1000) });

export const AUTH_ROUTES = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account',
    body: z.object({ email: emailSchema, password: newPasswordSchema, displayName: displayNameSchema }),
    response: tokenPairSchema,
  },
  logIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with an email and a password',
    body: z.object({ email: emailSchema, password: currentPasswordSchema }),
    response: tokenPairSchema,
  },
  exchangeSignInCode: {
    method: 'POST',
    path: '/auth/exchange',
    summary: 'Exchange the hosted sign-in page’s single-use code for tokens',
    body: z.object({ code: z.string().min(1).max(1000) }),
    response: tokenPairSchema,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotate the refresh token',
    body: refreshTokenBodySchema,
    response: tokenPairSchema,
  },
  logOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Revoke the token family',
    body: refreshTokenBodySchema,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: 'Change the password and sign out the other devices',
    body: z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
  },
} as const satisfies RouteTable;
