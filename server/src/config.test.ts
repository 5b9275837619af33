import { expect, test } from 'vitest';

import { parseConfig } from './config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://localhost/lucerna',
  JWT_SECRET: 'secret',
  PUBLIC_URL: 'https://lucerna.example.org',
};

test('one error names every missing setting', () => {
  expect(() => parseConfig({ JWT_SECRET: ' ' })).toThrow(
    /^DATABASE_URL is required; JWT_SECRET is required; PUBLIC_URL /,
  );
});

test('values are trimmed, and an empty value selects the default', () => {
  const settings = { PUBLIC_URL: 'https://lucerna.example.org/\r', PORT: '', LOG_LEVEL: ' WARN' };
  expect(parseConfig({ ...REQUIRED_SETTINGS, ...settings })).toMatchObject({
    publicUrl: 'https://lucerna.example.org',
    host: '127.0.0.1',
    port: 3000,
    logLevel: 'warn',
    trustProxy: false,
  });
});

test.each([
  ['true', true],
  ['0', false],
  ['loopback', ['loopback']],
  ['10.0.0.0/8, ::1', ['10.0.0.0/8', '::1']],
])('TRUST_PROXY=%s is accepted', (TRUST_PROXY, expectedValue) => {
  expect(parseConfig({ ...REQUIRED_SETTINGS, TRUST_PROXY }).trustProxy).toEqual(expectedValue);
});

test.each([
  ['PORT', '70000'],
  ['PORT', 'http'],
  ['PUBLIC_URL', 'lucerna.example.org'],
  ['DATABASE_URL', 'mysql://localhost/lucerna'],
  ['TRUST_PROXY', 'nginx'],
  ['TRUST_PROXY', '2'],
  ['LOG_LEVEL', 'verbose'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(`${name} must be`);
});
