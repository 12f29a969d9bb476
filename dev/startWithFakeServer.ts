import { startFakeServer } from './fake-server/startFakeServer';
import { seedUsers } from './seed/seedUsers';
import { getPreviewClient } from './startup/previewServer';
import { runDevCommand } from './startup/runDevCommand';

runDevCommand({
  isFakeServer: true,
  async startApiServer({ port, previewPort }) {
    const server = await startFakeServer({ port, ...getPreviewClient(previewPort) });
    const { accounts, url } = server;
    await seedUsers({
      url,
      createUser(user) {
        const account = accounts.createAccount(user);
        const accessToken = accounts.startSession(account).access_token;
        return Promise.resolve({ id: account.id, accessToken });
      },
      changeRole({ email, password }, role) {
        const account = accounts.findEnabledAccount(email, password);
        if (account) account.role = role;
        return Promise.resolve();
      },
    });
    return server;
  },
});
