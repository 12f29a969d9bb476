import { DeletionRequestsService } from '../../backend/src/deletion-requests/deletion-requests.service';
import { startTestBackend } from '../../backend/test/start-test-backend';
import { describeContract } from './describeContract';

describeContract(async () => {
  const backend = await startTestBackend();
  const { database } = backend;
  const requests = backend.application.get(DeletionRequestsService);
  return {
    ...backend,
    async disableAccount(userId) {
      await database.execute('UPDATE users SET disabled = true WHERE id = $1', [userId]);
    },
    async completeDeletionRequests(userId) {
      for (const { id } of await requests.listRequests(userId)) {
        await database.runTransaction(transaction => requests.completeRequest(transaction, id));
      }
    },
  };
});
