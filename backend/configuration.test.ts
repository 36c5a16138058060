import { expect, it } from 'vitest';
import { readServerConfiguration } from './configuration';

const DATABASE_URL = 'postgres://tarnway@database.example/tarnway';

it('needs only DATABASE_URL, and treats an empty variable as unset', () => {
  expect(readServerConfiguration({ DATABASE_URL, PORT: '' })).toMatchObject({ PORT: 8080, LOG_LEVEL: 'info' });
});

it('reads a deployment behind a proxy', () => {
  const environment = { DATABASE_URL, PUBLIC_URL: 'https://share.example/', TRUSTED_PROXIES: 'loopback, 10.0.0.0/8' };
  const expected = { PUBLIC_URL: 'https://share.example', TRUSTED_PROXIES: ['loopback', '10.0.0.0/8'] };
  expect(readServerConfiguration(environment)).toMatchObject(expected);
});

it('keeps the placeholders of TILE_URL_TEMPLATE', () => {
  const environment = { DATABASE_URL, TILE_URL_TEMPLATE: 'https://tiles.example/{z}/{x}/{y}.png?key=1' };
  expect(readServerConfiguration(environment)).toMatchObject(environment);
});

it('does not quote an invalid DATABASE_URL, which may hold a password', () => {
  expect(() => readServerConfiguration({ DATABASE_URL: 'mysql://tarnway:hunter2@database.example' })).toThrow(
    'invalid environment variables: DATABASE_URL (expected postgres://USER:PASSWORD@HOST:PORT/DATABASE)',
  );
});

it.each([
  ['DATABASE_URL', { DATABASE_URL: undefined }],
  ['PORT', { PORT: 'http' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'share.example' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'http://share.example/tarnway' }],
  ['TRUSTED_PROXIES', { PUBLIC_URL: 'https://share.example' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: 'true' }],
  ['TILE_URL_TEMPLATE', { TILE_URL_TEMPLATE: 'https://{s}.tiles.example/{z}/{x}/{y}' }],
])('names %s in the error for %o', (expectedName, environment) => {
  expect(() => readServerConfiguration({ DATABASE_URL, ...environment })).toThrow(expectedName);
});
