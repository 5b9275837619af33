import swagger from '@fastify/swagger';
import { MEDIA_ROUTES } from '@lucerna/contract';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const BINARY_SCHEMA = { type: 'string', format: 'binary' };

/** The bodies that are not JSON, and so have no schema in the contract. */
const MEDIA_SCHEMAS: Partial<Record<string, FastifySchema>> = {
  [MEDIA_ROUTES.uploadMedia.path]: {
    consumes: ['multipart/form-data'],
    body: { type: 'object', required: ['file'], properties: { file: BINARY_SCHEMA } },
  },
  [MEDIA_ROUTES.getMedia.path]: { produces: ['image/jpeg'], response: { 200: BINARY_SCHEMA } },
};

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lucerna API', version: '1' },
      components: {
        securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform(route) {
      const { url, schema } = jsonSchemaTransform(route);
      return { url, schema: { ...schema, ...MEDIA_SCHEMAS[url] } };
    },
  });
}
