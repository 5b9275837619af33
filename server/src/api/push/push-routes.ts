import { PUSH_ROUTES } from '@lucerna/contract';

import { defineEndpoint } from '../../http/endpoint';
import { acknowledgePushMessages, deletePushToken, listPushMessages, registerPushToken } from './outbox';

export const pushEndpoints = [
  defineEndpoint(PUSH_ROUTES.registerPushToken, { scope: 'account' }, registerPushToken),
  defineEndpoint(PUSH_ROUTES.deletePushToken, { scope: 'account' }, deletePushToken),
  defineEndpoint(PUSH_ROUTES.listPushMessages, { scope: 'account' }, listPushMessages),
  defineEndpoint(PUSH_ROUTES.acknowledgePushMessages, { scope: 'account' }, (context, { body }) =>
    acknowledgePushMessages(context, body.ids),
  ),
];
