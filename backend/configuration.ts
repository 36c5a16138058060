import { z } from 'zod';

const PROXY_RANGE_NAMES = ['loopback', 'linklocal', 'uniquelocal'] as const;

const httpUrlSchema = z.url({ protocol: /^https?$/, abort: true });

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(PROXY_RANGE_NAMES)], {
  error: `expected an IP address, a CIDR range or one of ${PROXY_RANGE_NAMES.join(', ')}`,
});

const databaseSchema = z.object({
  DATABASE_URL: z.string('expected postgres://USER:PASSWORD@HOST:PORT/DATABASE').regex(/^postgres(ql)?:\/\//),
});

const serverSchema = databaseSchema
  .extend({
    DATABASE_POOL_SIZE: z.coerce.number().int().min(1).max(100).default(10),
    HOST: z.string().default('0.0.0.0'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
    LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),
    PUBLIC_URL: httpUrlSchema
      .refine((url) => new URL(url).pathname === '/', 'expected an origin without a path')
      .transform((url) => new URL(url).origin)
      .optional(),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((entry) => entry.trim()))
      .pipe(z.array(proxySchema))
      .optional(),
    TILE_URL_TEMPLATE: httpUrlSchema
      .refine((url) => ['{z}', '{x}', '{y}'].every((field) => url.includes(field)), 'expected {z}, {x} and {y}')
      .refine((url) => !new URL(url).host.includes('{'), 'expected a fixed host name')
      .default('https://a.tile.opentopomap.org/{z}/{x}/{y}.png'),
    TILE_ATTRIBUTION: z.string().default('© OpenStreetMap contributors, SRTM, © OpenTopoMap (CC BY-SA)'),
    TILE_MAX_ZOOM: z.coerce.number().int().min(10).max(22).default(17),
  })
  .refine(({ PUBLIC_URL, TRUSTED_PROXIES }) => !PUBLIC_URL?.startsWith('https:') || TRUSTED_PROXIES, {
    path: ['TRUSTED_PROXIES'],
    error: 'required with an https PUBLIC_URL, because all clients would share the rate limit of the TLS proxy',
  });

type Environment = Record<string, string | undefined>;

function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.infer<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} (${message})`);
  throw new Error(`invalid environment variables: ${problems.join(', ')}`);
}

export function readDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readServerConfiguration(environment: Environment) {
  return parseEnvironment(serverSchema, environment);
}
