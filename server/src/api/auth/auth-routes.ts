import { ApiError, AUTH_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { createUser } from '../accounts/accounts';
import { changePassword, hashPassword, verifyCredentials } from './passwords';
import { createSession, revokeSession, rotateRefreshToken } from './sessions';
import { consumeSingleUseToken } from './single-use-tokens';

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
  defineEndpoint(AUTH_ROUTES.logIn, { scope: 'public' }, async (context, { body, ip }) =>
    createSession(context, await verifyCredentials(context, body, ip)),
  ),
  defineEndpoint(AUTH_ROUTES.exchangeSignInCode, { scope: 'public' }, async (context, { body }) => {
    const record = await consumeSingleUseToken(context, 'sign_in', body.code);
    if (!record) throw new ApiError('signInRequired');
    return createSession(context, record.userId);
  }),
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
