import { z } from 'zod';
import { StartupError } from './errors';

const countSchema = z.coerce.number().int().positive();

/** The environment variables that have a default. */
const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUSTED_PROXIES: z.string().default('loopback'),
  SYNC_EPOCH: z.string().max(100).default('1'),
  QUESTIONS_PER_MINUTE: countSchema.default(30),
  QUESTIONS_PER_DAY: countSchema.default(500),
  STORAGE_QUOTA_MB: countSchema.default(2048),
});

const configurationSchema = settingsSchema.extend({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  MEDIA_DIRECTORY: z.string(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  ASSISTANT_BASE_URL: z.url({ protocol: /^https?$/ }),
  ASSISTANT_MODEL: z.string(),
  ASSISTANT_API_KEY: z.string(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Configuration = z.infer<typeof configurationSchema>;
type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment): Settings {
  return parseEnvironment(settingsSchema, environment);
}

export function readConfiguration(environment: Environment): Configuration {
  return parseEnvironment(configurationSchema, environment);
}

/** Throws a StartupError that names each missing or invalid variable, but no value: some are secrets. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const definedVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(definedVariables));
  if (!result.success) {
    const names = new Set(result.error.issues.map((issue) => issue.path.join('.')));
    throw new StartupError(`Missing or invalid settings: ${[...names].join(', ')}`);
  }
  return result.data;
}
