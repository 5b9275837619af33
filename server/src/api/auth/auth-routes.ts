import { AUTH_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { createUser } from '../accounts/accounts';
import { changePassword, hashPassword, runWithPassword } from './passwords';
import { createSession, exchangeSignInCode, revokeSession, rotateRefreshToken } from './sessions';

export const authEndpoints = [
  defineEndpoint(
    AUTH_ROUTES.signUp,
    { scope: 'public' },
    async (context, { body: { password, ...profile } }) =>
      createSession(
        context,
        await createUser(context, { ...profile, passwordHash: await hashPassword(password) }),
      ),
  ),
  defineEndpoint(AUTH_ROUTES.logIn, { scope: 'public' }, (context, { body, ip }) =>
    runWithPassword(context, { ...body, clientAddress: ip }, createSession),
  ),
  defineEndpoint(AUTH_ROUTES.exchangeSignInCode, { scope: 'public' }, (context, { body }) =>
    exchangeSignInCode(context, body.code),
  ),
  defineEndpoint(AUTH_ROUTES.refreshTokens, { scope: 'public' }, (context, { body }) =>
    rotateRefreshToken(context, body.refreshToken),
  ),
  defineEndpoint(AUTH_ROUTES.logOut, { scope: 'public' }, (context, { body }) =>
    revokeSession(context, body.refreshToken),
  ),
  defineEndpoint(AUTH_ROUTES.changePassword, { scope: 'account' }, (context, { body, ip }) =>
    changePassword(context, body, ip),
  ),
];
