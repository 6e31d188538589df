import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const count = z.coerce.number().pipe(z.int().positive());
const list = z.string().transform((text) => text.split(',').map((each) => each.trim()));

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PUBLIC_URL: httpUrl.optional(),
  WEB_ORIGINS: list
    .pipe(z.array(httpUrl.transform((url) => new URL(url).origin)) as z.ZodType<string[], string[]>)
    .default([]),
  TRUSTED_PROXIES: list.pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))).default([]),
  AUTH_SECRET: z.string().min(32).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Greenbook <greenbook@localhost>'),
  FOOTBALL_DATA_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'Expected printable characters with no spaces')
    .optional(),
  FOOTBALL_DATA_URL: httpUrl.default('https://api.football-data.org'),
  REQUESTS_PER_MINUTE: count.default(600),
  ACCOUNT_REQUESTS_PER_MINUTE: count.default(30),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof configSchema>;
export type Env = Record<string, string | undefined>;

/** An empty variable counts as unset. The error names the setting but never repeats its value. */
export function readConfig(env: Env): Config {
  const given = Object.keys(configSchema.shape).map((name) => [name, env[name]?.trim() || undefined]);
  const result = configSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(`The backend's settings are wrong. ${faults.join('. ')}.`);
}
