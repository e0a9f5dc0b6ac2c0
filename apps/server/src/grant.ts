import { parseArgs } from 'node:util';

import { emailSchema, planSchema } from '@homnay/contracts';
import { z } from 'zod';

import { applyGrant } from './billing';
import { runCommand } from './command';
import { databaseConfigSchema, parseConfig } from './config';
import { migrateDatabase, openDatabase } from './database';
import { StartupError } from './errors';
import { describeIssues } from './http';
import { createLogger } from './logger';

const USAGE = 'Usage: npm run grant -- <email> [--plan free|pro|ultra [--days 30]] [--credits 100]';

const argumentsSchema = z.object({
  email: z.tuple([emailSchema]).transform(([email]) => email),
  plan: planSchema.optional(),
  days: z.coerce.number().int().min(1).max(36_500).default(30),
  credits: z.coerce.number().int().min(1).max(1_000_000).optional(),
});

function parseArguments(): z.infer<typeof argumentsSchema> {
  try {
    const { positionals, values } = parseArgs({
      allowPositionals: true,
      options: { plan: { type: 'string' }, days: { type: 'string' }, credits: { type: 'string' } },
    });
    return argumentsSchema.parse({ ...values, email: positionals });
  } catch (error) {
    const reason = error instanceof z.ZodError ? describeIssues(error) : String(error);
    throw new StartupError(`${reason}\n${USAGE}`);
  }
}

await runCommand(async () => {
  const { email, ...grant } = parseArguments();
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, process.env);
  const logger = createLogger('warn');
  await migrateDatabase(DATABASE_URL, logger);

  const { database, close } = openDatabase(DATABASE_URL, logger);
  try {
    const user = await database.user.findUnique({ where: { email } });
    if (!user) throw new StartupError(`${email} has no account. The user must sign in first.`);

    const { plan, planExpiresAt, credits } = await applyGrant(database, user.id, grant, new Date());
    const expiry = planExpiresAt === null ? '' : ` until ${new Date(planExpiresAt).toISOString()}`;
    console.log(`${email}: plan ${plan}${expiry}, ${credits} credits`);
  } finally {
    await close();
  }
});
