import * as z from 'zod';

import { OperatorError } from './operator-error';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_DISTINCT_CHARACTERS = 8;

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const proxyListSchema = z
  .string()
  .transform((text) => text.split(/\s*,\s*/))
  .pipe(z.array(proxySchema));

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string('is required')
      .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user:password@host:5432/name'),
    JWT_SECRET: z.string('is required'),
    PUBLIC_URL: z.url({
      protocol: /^https?$/,
      error: 'must be the address that users reach, such as https://lucerna.example.org',
    }),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65535).default(3000),
    TRUST_PROXY: z
      .union(
        [z.stringbool(), proxyListSchema],
        'must be true, false, or a comma-separated list of addresses and CIDR ranges',
      )
      .default(false),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(
        z.enum(
          ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'],
          'must be fatal, error, warn, info, debug, trace or silent',
        ),
      )
      .default('info'),
    LITURGICAL_CALENDAR: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['general-roman', 'united-states'], 'must be general-roman or united-states'))
      .default('general-roman'),
  })
  .transform((environment) => ({
    databaseUrl: environment.DATABASE_URL,
    jwtSecret: environment.JWT_SECRET,
    publicUrl: environment.PUBLIC_URL.replace(/\/+$/, ''),
    host: environment.HOST,
    port: environment.PORT,
    trustProxy: environment.TRUST_PROXY,
    logLevel: environment.LOG_LEVEL,
    liturgicalCalendar: environment.LITURGICAL_CALENDAR,
  }));

export type ServerConfig = z.output<typeof environmentSchema>;

/** Values are trimmed, and an empty value counts as unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()] as const);
  const result = environmentSchema.safeParse(Object.fromEntries(entries.filter(([, value]) => value)));
  if (result.success) return result.data;
  throw new OperatorError(
    result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('; '),
  );
}

export function assertStrongSecret(jwtSecret: string): void {
  if (jwtSecret.length < MIN_SECRET_LENGTH) {
    throw new OperatorError(
      `JWT_SECRET must be at least ${MIN_SECRET_LENGTH} characters, received ${jwtSecret.length}`,
    );
  }
  const distinctCount = new Set(jwtSecret).size;
  if (distinctCount < MIN_SECRET_DISTINCT_CHARACTERS) {
    throw new OperatorError(
      `JWT_SECRET must have at least ${MIN_SECRET_DISTINCT_CHARACTERS} distinct characters, received ${distinctCount}`,
    );
  }
}
