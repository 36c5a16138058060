import { parseInput } from '@tarnway/core/validation/parse-input';
import { createIntegerSchema, numberTextSchema } from '@tarnway/core/validation/schemas';
import { isIP } from 'node:net';
import * as v from 'valibot';

const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'];

const httpUrlSchema = v.message(v.pipe(v.string(), v.url(), v.regex(/^https?:/i)), 'expected an http or https URL');

const proxySchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(
    (proxy) => PROXY_RANGE_NAMES.includes(proxy) || isIP(proxy.replace(/\/\d+$/, '')) > 0,
    `expected an IP address, a CIDR range or one of ${PROXY_RANGE_NAMES.join(', ')}`,
  ),
);

function createIntegerVariableSchema(minimum: number, maximum: number, defaultValue: number) {
  return v.optional(v.pipe(numberTextSchema, createIntegerSchema(minimum, maximum)), String(defaultValue));
}

const DATABASE_URL_MESSAGE = 'expected postgres://USER:PASSWORD@HOST:PORT/DATABASE';

const databaseSchema = v.object({
  // The default message would quote the password.
  DATABASE_URL: v.pipe(v.optional(v.string(), ''), v.regex(/^postgres(ql)?:\/\//, DATABASE_URL_MESSAGE)),
});

const publicUrlSchema = v.pipe(
  httpUrlSchema,
  v.check((url) => new URL(url).pathname === '/', 'expected an origin without a path'),
  v.transform((url) => new URL(url).origin),
);

const proxyListSchema = v.pipe(
  v.string(),
  v.transform((list) => list.split(',')),
  v.array(proxySchema),
);

const tileUrlTemplateSchema = v.pipe(
  httpUrlSchema,
  v.check((url) => ['{z}', '{x}', '{y}'].every((field) => url.includes(field)), 'expected {z}, {x} and {y}'),
  v.check((url) => !new URL(url).host.includes('{'), 'expected a fixed host name'),
);

const serverSchema = v.pipe(
  v.object({
    ...databaseSchema.entries,
    DATABASE_POOL_SIZE: createIntegerVariableSchema(1, 100, 10),
    HOST: v.optional(v.string(), '0.0.0.0'),
    PORT: createIntegerVariableSchema(0, 65_535, 8080),
    LOG_LEVEL: v.optional(v.picklist(['error', 'warn', 'info']), 'info'),
    PUBLIC_URL: v.optional(publicUrlSchema),
    TRUSTED_PROXIES: v.optional(proxyListSchema),
    TILE_URL_TEMPLATE: v.optional(tileUrlTemplateSchema, 'https://a.tile.opentopomap.org/{z}/{x}/{y}.png'),
    TILE_ATTRIBUTION: v.optional(v.string(), '© OpenStreetMap contributors, SRTM, © OpenTopoMap (CC BY-SA)'),
    TILE_MAX_ZOOM: createIntegerVariableSchema(10, 22, 17),
  }),
  v.forward(
    v.check(
      ({ PUBLIC_URL, TRUSTED_PROXIES }) => !PUBLIC_URL?.startsWith('https:') || TRUSTED_PROXIES !== undefined,
      'required with an https PUBLIC_URL, because all clients would share the rate limit of the TLS proxy',
    ),
    ['TRUSTED_PROXIES'],
  ),
);

type Environment = Record<string, string | undefined>;

function parseEnvironment<Schema extends v.GenericSchema>(schema: Schema, environment: Environment) {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  return parseInput(schema, variables, 'invalid environment variables:');
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readServerConfiguration(environment: Environment) {
  return parseEnvironment(serverSchema, environment);
}
