import { z } from 'zod';

import { EXAMPLE_DATABASE_URL } from './database';
import { StartupError } from './errors';

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be a URL such as ${example}` });
}

function isDatabaseUrl(url: unknown): boolean {
  // Unlike `URL`, PostgreSQL accepts a user without a host: postgresql://user@/homnay?host=/tmp.
  return (
    typeof url === 'string' &&
    /^postgres(ql)?:/.test(url) &&
    URL.canParse(url.replace('@/', '@host/'))
  );
}

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.custom<string>(isDatabaseUrl, `must be a URL such as ${EXAMPLE_DATABASE_URL}`),
});

export const serverConfigSchema = databaseConfigSchema
  .extend({
    SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: z.string('must be an address such as "Homnay <hello@example.com>"').includes('@'),
    PUBLIC_URL: createUrlSchema(/^https?$/, 'https://homnay.example.com'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number('must be an integer in [0, 65535]')
      .int()
      .min(0)
      .max(65_535)
      .default(3000),
    MEDIA_DIRECTORY: z.string().default('.data/media'),
    OCR_WORKER_COUNT: z.coerce.number('must be a positive integer').int().min(1).optional(),
    OCR_LOW_PRIORITY: z.stringbool().default(true),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    RATES_URL: createUrlSchema(/^https?$/, 'https://rates.example.com/usd.json').optional(),
    LLM_BASE_URL: createUrlSchema(/^https?$/, 'http://127.0.0.1:11434/v1').optional(),
    LLM_MODEL: z.string().optional(),
    LLM_API_KEY: z.string().optional(),
  })
  .refine(config => !config.LLM_BASE_URL === !config.LLM_MODEL, {
    path: ['LLM_MODEL'],
    error: 'must be set together with LLM_BASE_URL',
  });

/** Treats an empty variable as unset, and reports every invalid variable at once. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv
): Config {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new StartupError(
    ['Set these in the environment or in .env (see .env.example):', ...lines].join('\n')
  );
}
