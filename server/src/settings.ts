import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const text = z.string('is not set');
const positive = z.coerce.number<number | string>('must be a number').positive('must be above 0');
const whole = z.coerce
  .number<number | string>('must be a number')
  .int('must be an integer')
  .nonnegative('must be at least 0');
const list = z.array(text).or(text.transform((value) => value.trim().split(/\s*,\s*/)));

const isAddressOrRange = (value: string) =>
  value === 'loopback' || ipaddr.isValid(value) || ipaddr.isValidCIDR(value);

/** docs/server.md describes each of these. */
const fields = z.object({
  databaseUrl: text,
  databaseConnections: whole.min(3, 'must be at least 3').default(10),
  serverSecret: text.min(32, 'must be at least 32 characters'),
  host: text.default('127.0.0.1'),
  port: whole.max(65_535, 'must be at most 65535').default(8080),
  trustedProxies: list
    .refine((values) => values.every(isAddressOrRange), 'must list IP addresses or CIDR ranges')
    .default(['loopback']),
  corsOrigins: list.default([]),

  admission: z.enum(['mail', 'invitation', 'open']).default('mail'),
  smtpUrl: z.url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' }).optional(),
  mailFrom: text.optional(),

  dataDir: text.default('.data/files'),
  s3Bucket: text.optional(),
  s3Endpoint: z.url().optional(),
  s3Region: text.default('us-east-1'),
  s3AccessKeyId: text.optional(),
  s3SecretAccessKey: text.optional(),

  quotaBytes: whole.default(50e9),
  maxFileBytes: positive.int('must be an integer').default(1e9),
  uploadExpiryDays: positive.default(7),
  accessTokenSeconds: positive.default(900),
  refreshTokenDays: positive.default(180),
  guessesPerAddress: positive.default(30),
  guessesPerAccount: positive.default(10),
  signUpsPerAddress: positive.default(20),
  idleSeconds: positive.default(120),
  stopSeconds: whole.default(8),

  metricsToken: text.min(16, 'must be at least 16 characters').optional(),
  logLevel: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.output<typeof fields>;
export type SettingsInput = z.input<typeof fields>;

export const settingsSchema = fields.superRefine(
  (settings, context) => {
    const need = (name: keyof Settings, why: string) => {
      if (settings[name] === undefined)
        context.addIssue({ code: 'custom', path: [name], message: `is not set (${why})` });
    };
    if (settings.admission === 'mail') {
      need('smtpUrl', 'without mail, set ADMISSION=invitation');
      need('mailFrom', 'the sender of sign-up codes');
    }
    if (settings.s3Bucket ?? settings.s3Endpoint ?? settings.s3AccessKeyId)
      for (const name of ['s3Bucket', 's3AccessKeyId', 's3SecretAccessKey'] as const)
        need(name, 'S3 storage needs it');
  },
  // Also when another setting is wrong, so that one run names everything.
  { when: () => true },
);

export const variableFor = (name: string): string => name.replace(/[A-Z]/g, '_$&').toUpperCase();

/** `databaseUrl` comes from DATABASE_URL, and so on. Throws, naming all that is missing or wrong. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.keys(fields.shape).map((name) => [
    name,
    environment[variableFor(name)] || undefined,
  ]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  const faults = error.issues.map(({ path, message }) => `${variableFor(path.join())} ${message}`);
  throw new Error(['Check these settings:', ...faults].join('\n  '));
}
