import * as z from 'zod';
import { DEFAULT_RATE_LIMITS } from '../http/rate-limits';
import { OperatorError } from './operator-error';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;
const NAMED_ADDRESS_RANGES = ['loopback', 'linklocal', 'uniquelocal'] as const;

function createIntegerSetting(min: number, max: number): z.ZodCoercedNumber {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int().min(min).max(max);
}

export const portSetting = createIntegerSetting(0, 65_535);
const rateLimitSetting = createIntegerSetting(1, 1_000_000_000);

const addressRangeSchema = z.union(
  [z.enum(NAMED_ADDRESS_RANGES), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  { error: `must list IP addresses, CIDR ranges or ${NAMED_ADDRESS_RANGES.join(', ')}` },
);

const trustedProxiesSetting = z
  .string()
  .transform((list) => list.split(',').map((range) => range.trim()))
  .pipe(
    z.array(
      addressRangeSchema.refine((range) => !range.endsWith('/0'), 'must not include every address'),
    ),
  );

export const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL such as postgres://user:password@host:5432/database',
  }),
  DATABASE_POOL_SIZE: createIntegerSetting(1, 1000).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSetting.default(3000),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  TRUSTED_PROXIES: trustedProxiesSetting.default(['loopback']),
  RATE_LIMIT_REQUESTS: rateLimitSetting.default(DEFAULT_RATE_LIMITS.requests),
  RATE_LIMIT_SIGN_INS: rateLimitSetting.default(DEFAULT_RATE_LIMITS.signIns),
  RATE_LIMIT_TRACKING: rateLimitSetting.default(DEFAULT_RATE_LIMITS.tracking),
  PHOTO_DIRECTORY: z.string().default('.data/photos'),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS URL' }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

export type Settings = z.output<typeof settingsSchema>;

/** Treats a blank variable as unset. The error omits the values, because some are secrets. */
export function parseSettings<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const entries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new OperatorError(`Invalid settings: ${[...new Set(problems)].join('; ')}.`);
}
