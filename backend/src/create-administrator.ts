import { parseArgs } from 'node:util';
import { createValidationError } from '@ovoo/core';
import { z } from 'zod';
import {
  ADMINISTRATOR_ROLES,
  AdministratorsRepository,
} from './admin/administrators/administrators.repository';
import { AdministratorsService } from './admin/administrators/administrators.service';
import { readPassword } from './admin/administrators/read-password';
import { AuditRepository } from './admin/audit/audit.repository';
import { environmentSchema } from './config/environment.schema';
import { DatabaseService } from './database/database.service';
import { migrateDatabase } from './database/migrate-database';
import { emailSchema, passwordSchema } from './security/credential.schemas';

const USAGE = `Usage:
  npm run admin:create -- --email ADDRESS [--role ${ADMINISTRATOR_ROLES.join('|')}]
  npm run admin:create -- --email ADDRESS --disable
The password is read from a prompt or from standard input, never from an argument.`;

const optionsSchema = z.object({
  email: emailSchema,
  role: z.enum(ADMINISTRATOR_ROLES).optional(),
  disable: z.boolean().optional(),
  DATABASE_URL: environmentSchema.shape.DATABASE_URL,
});

/** Returns the line that reports the result. */
async function applyOptions(
  administrators: AdministratorsService,
  { email, role, disable }: z.infer<typeof optionsSchema>,
): Promise<string> {
  if (disable) {
    if (await administrators.disableAdministrator(email)) return `Disabled ${email}`;
    throw new Error(`email: No console account has the address ${email}`);
  }
  const { password } = z
    .object({ password: passwordSchema })
    .parse({ password: await readPassword() });
  const saved = await administrators.saveAdministrator({ email, password, role });
  return `${saved.isNew ? 'Created' : 'Reset'} ${email} with the role ${saved.role}`;
}

async function runCommand(): Promise<string> {
  const { values } = parseArgs({
    options: {
      email: { type: 'string' },
      role: { type: 'string' },
      disable: { type: 'boolean' },
      help: { type: 'boolean' },
    },
  });
  if (values.help) return USAGE;
  const options = optionsSchema.parse({ ...values, DATABASE_URL: process.env.DATABASE_URL });
  await migrateDatabase(options.DATABASE_URL);
  // The command needs the database settings only, so it does not start the application.
  const database = new DatabaseService({
    databaseUrl: options.DATABASE_URL,
    databasePoolSize: 1,
  });
  const administrators = new AdministratorsService(
    database,
    new AdministratorsRepository(database),
    new AuditRepository(database),
  );
  return applyOptions(administrators, options).finally(() => database.onApplicationShutdown());
}

runCommand().then(console.log, (error: Error) => {
  const { message } = error instanceof z.ZodError ? createValidationError(error, {}) : error;
  console.error(`${message}\n\n${USAGE}`);
  process.exitCode = 1;
});
