import { z } from 'zod';
import { gatewaySettings } from './gatewaySettings.ts';
import { mailSettings } from './mailSettings.ts';
import { mediaSettings } from './mediaSettings.ts';
import { StartupProblem } from './StartupProblem.ts';

const MIN_SECRET_LENGTH = 32;

export const databaseUrlSetting = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'an address such as postgres://user:password@host/database',
});

export const portSetting = z.coerce.number({ error: 'a port number' }).int().min(0).max(65_535).default(3000);

const productionSettings = z.object({
  DATABASE_URL: databaseUrlSetting,
  SECRET_KEY: z
    .string({ error: `${MIN_SECRET_LENGTH} or more random characters (openssl rand -hex 32)` })
    .min(MIN_SECRET_LENGTH),
  ...mediaSettings.shape,
  HOST: z.string().default('127.0.0.1'),
  PORT: portSetting,
  RUN_JOBS: z.stringbool({ error: 'true or false' }).default(true),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  TRUSTED_PROXIES: z.string().optional(),
  ...mailSettings.shape,
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error'], { error: 'debug, info, warn or error' })
    .default('info'),
  ...gatewaySettings.shape,
});
export type Settings = z.infer<typeof productionSettings>;

/** Each setting's `error` says what it should be set to. */
export function parseSettings<Parsed>(schema: z.ZodType<Parsed>, environment: NodeJS.ProcessEnv): Parsed {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;

  const fixes = result.error.issues.map((issue) => `${issue.path.join('.')} to ${issue.message}`);
  throw new StartupProblem(`Set ${fixes.join('; ')}.`);
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  return parseSettings(productionSettings, environment);
}
