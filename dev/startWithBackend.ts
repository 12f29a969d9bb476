import { administrators } from './accounts.json';
import { seedUsers } from './seed/seedUsers';
import { createDatabaseIfMissing } from './startup/databases';
import { startDevBackend } from './startup/devBackend';
import { runDevCommand } from './startup/runDevCommand';

runDevCommand({
  isFakeServer: false,
  async startApiServer(settings) {
    await createDatabaseIfMissing(settings.databaseUrl);
    const backend = await startDevBackend(settings);
    if (await backend.hasAccounts()) {
      console.log('The database already holds accounts and is not seeded.');
    } else {
      console.log('Seeding the database...');
      await seedUsers(backend);
      for (const administrator of administrators) await backend.createAdministrator(administrator);
    }
    return backend;
  },
});
