import { parseSettings, settingsSchema } from '@courier/server/startup/settings';
import { expect, test } from 'vitest';

const parseEnvironment = (environment) =>
  parseSettings(settingsSchema, { DATABASE_URL: 'postgres://127.0.0.1/courier', ...environment });

test('unset and blank settings take their defaults', () => {
  expect(parseEnvironment({ PORT: ' ' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXIES: ['loopback'],
    PHOTO_DIRECTORY: '.data/photos',
  });
});

test('DATABASE_URL may name a Unix socket', () => {
  const DATABASE_URL = 'postgresql:///courier?host=/run/postgresql';
  expect(parseEnvironment({ DATABASE_URL })).toMatchObject({ DATABASE_URL });
});

test('TRUSTED_PROXIES is a comma-separated list', () => {
  const settings = parseEnvironment({ TRUSTED_PROXIES: 'loopback, 10.0.0.0/8' });
  expect(settings.TRUSTED_PROXIES).toEqual(['loopback', '10.0.0.0/8']);
});

test.for([
  ['PORT', 'eighty', 'PORT must be an integer from 0 to 65535'],
  ['PORT', '65536', 'PORT must be an integer from 0 to 65535'],
  ['LOG_LEVEL', 'verbose', 'LOG_LEVEL must be one of debug, info, warn, error, silent'],
  ['TRUSTED_PROXIES', 'true', 'TRUSTED_PROXIES must list IP addresses, CIDR ranges or loopback'],
  ['TRUSTED_PROXIES', '0.0.0.0/0', 'TRUSTED_PROXIES must not include every address'],
  ['RATE_LIMIT_REQUESTS', '0', 'RATE_LIMIT_REQUESTS must be an integer from 1'],
  ['S3_ENDPOINT', 'storage:9000', 'S3_ENDPOINT must be an HTTP or HTTPS URL'],
])('%s=%s is refused', ([name, value, expectedMessage]) => {
  expect(() => parseEnvironment({ [name]: value })).toThrow(expectedMessage);
});

test('one message names every invalid setting and no value', () => {
  expect(() =>
    parseEnvironment({ DATABASE_URL: 'mysql://root:secret@db/courier', PORT: '-1' }),
  ).toThrow(
    /^Invalid settings: DATABASE_URL must be a URL such as \S+user:password@\S+; PORT must be an integer from 0 to 65535\.$/,
  );
});
