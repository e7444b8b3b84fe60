import { z } from 'zod';

const listSchema = z
  .string()
  .transform((text) => text.split(',').map((item) => item.trim()))
  .transform((items) => items.filter((item) => item !== ''));

const integerSchema = z.string().regex(/^\d+$/, 'expected an integer').transform(Number);

// Many hosts keep a variable on one line, with `\n` in place of each line break.
const privateKeySchema = z
  .string()
  .trim()
  .startsWith('-----BEGIN PRIVATE KEY-----', 'expected the content of a .p8 file')
  .overwrite((text) => text.replaceAll('\\n', '\n'));

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

export const settingsSchema = databaseSettingsSchema
  .extend({
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    PHOTO_DIRECTORY: z.string(),
    PORT: integerSchema.pipe(z.number().max(65_535)).default(4000),
    HOST: z.string().default('0.0.0.0'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    TRUSTED_PROXY_COUNT: integerSchema.default(0),
    CONTACT_EMAIL: z.email().optional(),
    BLOCKED_WORDS: listSchema.default([]),
    APP_ID: z.string().default('app.quanh'),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: privateKeySchema.optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.default([]),
  })
  .refine(
    (settings) => !settings.APPLE_PRIVATE_KEY || (settings.APPLE_TEAM_ID && settings.APPLE_KEY_ID),
    {
      path: ['APPLE_PRIVATE_KEY'],
      error: 'requires APPLE_TEAM_ID and APPLE_KEY_ID',
    },
  );

export type Settings = z.output<typeof settingsSchema>;

/** Parses `environment`, treating an empty variable as unset. The error names each bad setting. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries));
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Error(`Missing or invalid settings. ${problems.join('; ')}`);
}

/** `CONTACT_EMAIL`, or else the address in `MAIL_FROM`. */
export function getContactEmail(settings: Settings): string {
  return settings.CONTACT_EMAIL ?? settings.MAIL_FROM.replace(/^.*<|>.*$/g, '');
}
