import { startFakeServer } from '../../dev/fake-server/startFakeServer';
import { describeContract } from './describeContract';

describeContract(async () => {
  const server = await startFakeServer();
  const accountsById = new Map();
  return {
    url: server.url,
    async createAccount(options) {
      const account = server.accounts.createAccount(options);
      accountsById.set(account.id, account);
      const tokens = server.accounts.startSession(account);
      return { ...account, accessToken: tokens.access_token, refreshToken: tokens.refresh_token };
    },
    async disableAccount(userId) {
      accountsById.get(userId).isDisabled = true;
    },
    completeDeletionRequests: async userId => server.completeDeletionRequests(userId),
    dispose: () => server.close(),
  };
});
