import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import formBody from '@fastify/formbody';
import { AUTH_ROUTES, newPasswordSchema, SIGN_IN_COMPLETE_PATH, SIGN_IN_PAGE_PATH } from '@lucerna/contract';
import { Eta } from 'eta';
import type { FastifyInstance, FastifyReply, RouteShorthandOptions } from 'fastify';
import * as z from 'zod';

import type { OperationContext, ServerDependencies } from '../../context';
import { PUBLIC_ROUTE_OPTIONS } from '../../http/endpoint';
import { convertToApiError } from '../../http/error-handler';
import { resolveServerPath } from '../../server-path';
import { isPasswordLinkValid, redeemPasswordLink, SET_PASSWORD_PATH } from './password-links';
import { runWithPassword } from './passwords';
import { issueSingleUseToken } from './single-use-tokens';

const FONT_FILES = {
  heading: '@fontsource/playfair-display/files/playfair-display-latin-800-normal.woff2',
  title: '@fontsource/eb-garamond/files/eb-garamond-latin-600-normal.woff2',
  body: '@fontsource/roboto/files/roboto-latin-400-normal.woff2',
};

const EXPIRED_LINK_MESSAGE = {
  heading: 'This link no longer works',
  message: 'A password link works once, for 24 hours. Ask the parish office for a new one.',
};

const tokenSchema = z.object({ token: z.string().trim().catch('') });
const setPasswordSchema = tokenSchema.extend({ password: newPasswordSchema });
/** The submitted values that a form shows again after a failure. */
const retainedInputSchema = tokenSchema
  .extend({ email: z.string().catch('') })
  .catch({ token: '', email: '' });

const templates = new Eta({ views: resolveServerPath('templates'), cache: true });

function sendPage(reply: FastifyReply, templateName: string, data: object): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(templates.render(templateName, data));
}

function createFormOptions(templateName: string, body: z.ZodType): RouteShorthandOptions {
  return {
    ...PUBLIC_ROUTE_OPTIONS,
    schema: { hide: true, body },
    errorHandler(error, request, reply) {
      const apiError = convertToApiError(error, request);
      void sendPage(reply.code(apiError.status), templateName, {
        ...retainedInputSchema.parse(request.body),
        ...apiError.body,
      });
    },
  };
}

/** The hosted sign-in page and the page behind a password link. All of their URLs are relative. */
export async function registerAuthPages(
  app: FastifyInstance,
  { database, clock }: ServerDependencies,
): Promise<void> {
  const createContext = (): OperationContext => ({ database, now: clock.getCurrentTime() });
  await app.register(formBody);

  for (const [fontName, specifier] of Object.entries(FONT_FILES)) {
    const content = await readFile(createRequire(import.meta.url).resolve(specifier));
    app.get(`/fonts/${fontName}.woff2`, PUBLIC_ROUTE_OPTIONS, (_request, reply) =>
      reply.type('font/woff2').header('cache-control', 'public, max-age=604800').send(content),
    );
  }

  app.get(SIGN_IN_PAGE_PATH, PUBLIC_ROUTE_OPTIONS, (_request, reply) =>
    sendPage(reply, 'sign-in', { email: '' }),
  );

  app.post<{ Body: z.output<typeof AUTH_ROUTES.logIn.body> }>(
    SIGN_IN_PAGE_PATH,
    createFormOptions('sign-in', AUTH_ROUTES.logIn.body),
    async ({ body, ip }, reply) => {
      const { token } = await runWithPassword(
        createContext(),
        { ...body, clientAddress: ip },
        (transaction, userId) => issueSingleUseToken(transaction, { purpose: 'sign_in', userId }),
      );
      return reply.redirect(`.${SIGN_IN_COMPLETE_PATH}?code=${token}`, 303);
    },
  );

  app.get(SIGN_IN_COMPLETE_PATH, PUBLIC_ROUTE_OPTIONS, (_request, reply) =>
    sendPage(reply, 'message', {
      heading: 'Signing you in',
      message: 'If nothing happens, open the Lucerna app and sign in there.',
    }),
  );

  app.get(SET_PASSWORD_PATH, PUBLIC_ROUTE_OPTIONS, async ({ query }, reply) => {
    const { token } = tokenSchema.parse(query);
    return (await isPasswordLinkValid(createContext(), token))
      ? sendPage(reply, 'set-password', { token })
      : sendPage(reply.code(410), 'message', EXPIRED_LINK_MESSAGE);
  });

  app.post<{ Body: z.output<typeof setPasswordSchema> }>(
    SET_PASSWORD_PATH,
    createFormOptions('set-password', setPasswordSchema),
    async ({ body }, reply) =>
      (await redeemPasswordLink(createContext(), body.token, body.password))
        ? sendPage(reply, 'message', {
            heading: 'Your password is set',
            message: 'Open the Lucerna app and sign in with it.',
          })
        : sendPage(reply.code(410), 'message', EXPIRED_LINK_MESSAGE),
  );
}
