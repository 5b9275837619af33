import { ACCOUNT_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { deleteAccount, getAccount, updateAccount } from './accounts';

export const accountEndpoints = [
  defineEndpoint(ACCOUNT_ROUTES.getAccount, { scope: 'account' }, getAccount),
  defineEndpoint(ACCOUNT_ROUTES.updateAccount, { scope: 'account' }, (context, { body }) =>
    updateAccount(context, body),
  ),
  defineEndpoint(ACCOUNT_ROUTES.deleteAccount, { scope: 'account' }, deleteAccount),
];
