import { randomBytes } from 'node:crypto';
import { UserIdsRepository } from '../../src/users/user-ids.repository';
import { UserIdsService } from '../../src/users/user-ids.service';
import { useTestBackend } from '../use-test-backend';
import { generateCredentials } from './page-client';

const backend = useTestBackend();
const otherSecret = randomBytes(32).toString('hex');

async function deriveAfterRestart(email: string, jwtSecret = backend.configuration.jwtSecret) {
  const userIds = new UserIdsService(
    { ...backend.configuration, jwtSecret },
    backend.application.get(UserIdsRepository),
  );
  await userIds.onModuleInit();
  return userIds.deriveUserId(email);
}

test('an address keeps its id when JWT_SECRET is replaced', async () => {
  const { email } = generateCredentials();
  const expectedId = await deriveAfterRestart(email);
  expect(await deriveAfterRestart(email, otherSecret)).toBe(expectedId);
});

test('a new database gives an address its former id only with the former JWT_SECRET', async () => {
  const { email } = generateCredentials();
  const expectedId = await backend.application.get(UserIdsService).deriveUserId(email);

  await backend.database.execute('DELETE FROM user_id_namespace');
  expect(await deriveAfterRestart(email, otherSecret)).not.toBe(expectedId);
  await backend.database.execute('DELETE FROM user_id_namespace');
  expect(await deriveAfterRestart(email)).toBe(expectedId);
});

test('each erasure gives an address a new id, which is reproducible too', async () => {
  const { email } = generateCredentials();
  const erasedIds = [];
  while (erasedIds.length < 3) {
    const id = await deriveAfterRestart(email);
    expect(erasedIds).not.toContain(id);
    expect(await deriveAfterRestart(email)).toBe(id);
    await backend.database.execute('INSERT INTO erased_users VALUES ($1)', [id]);
    erasedIds.push(id);
  }
});
