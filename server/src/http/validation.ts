import { ApiError } from '@lucerna/contract';
import { errorCodes, type FastifyInstance } from 'fastify';
import * as z from 'zod';

const MAX_REPORTED_ISSUE_COUNT = 50;

/** Maps each top-level field to its first message. An issue with no path is reported under `rootName`. */
function createValidationError({ issues }: z.ZodError, rootName = 'body'): ApiError {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, MAX_REPORTED_ISSUE_COUNT))
    fields[String(path[0] ?? rootName)] ??= message;
  return new ApiError('invalidInput', { fields });
}

/** Validates requests and responses with the contract's schemas, and accepts an empty body as `{}`. */
export function registerValidation(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (data: unknown) => {
    const result = schema.safeParse(data ?? {});
    return result.success ? { value: result.data } : { error: createValidationError(result.error, httpPart) };
  });

  // Parsing strips undeclared properties, so an extra column cannot reach a client.
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return (data) => JSON.stringify(compiledSchema.parse(data));
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined);
    else void parseJson(request, body, done);
  });
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, body, done) => {
    done(body.length === 0 ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE(), undefined);
  });
}
