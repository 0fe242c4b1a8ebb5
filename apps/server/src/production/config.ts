import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const secretSchema = z
  .string()
  .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`);
const portSchema = z.coerce.number().int().min(1).max(65_535);
const listSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const httpsUrlSchema = z.url({ protocol: /^https$/ });

const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    PIN_PEPPER: secretSchema,
    ENCRYPTION_KEYS: listSchema.pipe(z.tuple([secretSchema], secretSchema)),
    KANNEL_URL: z.url({ protocol: /^https?$/ }),
    BILLER_MODULE: z.string().optional(),

    HOST: z.string().optional(),
    PORT: portSchema.default(8443),
    TLS_CERT_FILE: z.string().optional(),
    TLS_KEY_FILE: z.string().optional(),
    TLS_PROXIES: listSchema.optional(),
    CORS_ORIGINS: listSchema
      .pipe(z.array(httpsUrlSchema.transform((url) => new URL(url).origin)))
      .optional(),
    EXPO_PUBLIC_SENTRY_DSN: httpsUrlSchema.optional(),

    FILE_DIRECTORY: z.string().optional(),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: z.url().optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().default(''),
    S3_SECRET_ACCESS_KEY: z.string().default(''),

    LOG_LEVEL: z.enum(['info', 'warn', 'error']).default('info'),
    METRICS_PORT: portSchema.optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
  })
  .refine(
    (config) => !config.TLS_CERT_FILE === !config.TLS_KEY_FILE,
    'Set TLS_CERT_FILE and TLS_KEY_FILE together'
  )
  .refine(
    (config) => config.TLS_CERT_FILE ?? config.TLS_PROXIES,
    'Set TLS_CERT_FILE and TLS_KEY_FILE, or list the addresses of a TLS proxy in TLS_PROXIES'
  )
  .refine(
    (config) => !config.FILE_DIRECTORY !== !config.S3_BUCKET,
    'Set exactly one of FILE_DIRECTORY and S3_BUCKET'
  )
  .refine(
    (config) =>
      !config.S3_BUCKET ||
      (config.S3_ENDPOINT && config.S3_ACCESS_KEY_ID && config.S3_SECRET_ACCESS_KEY),
    'S3_BUCKET needs S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY'
  );

export type Config = z.output<typeof configSchema>;

/** Validates the environment. An error names each invalid variable and never its value. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const setVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== '')
  );
  const result = configSchema.safeParse(setVariables, {
    error: (issue) => (issue.input === undefined ? 'is required' : 'is not valid'),
  });
  if (result.success) return result.data;

  const problems = result.error.issues.map(
    ({ path, message }) => `  ${[...path.slice(0, 1), message].join(' ')}`
  );
  throw new Error(['Invalid configuration:', ...problems].join('\n'));
}
