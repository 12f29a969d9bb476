import { createSignedInSession, launchSession } from '../../test/createTestSession';
import { createSignedOutState } from './sessionState';

describe('sign-out', () => {
  it('deletes and revokes the tokens and posts no notification', async () => {
    const { device, server, session } = await createSignedInSession();
    const { refreshToken } = JSON.parse(device.keystore.item!).tokens;

    await session.signOut();
    await device.waitUntilIdle();

    expect(device.keystore.item).toBeNull();
    expect(server.accounts.refreshSession(refreshToken)).toBeNull();
    expect(device.notifications.displayed.size).toBe(0);
    expect((await launchSession(device)).session.getState()).toEqual(createSignedOutState(null));
  });

  it('does not wait for the revocation', async () => {
    const { network, session } = await createSignedInSession();
    network.injectFault('timeout');

    await session.signOut();

    expect(session.getState()).toEqual(createSignedOutState(null));
  });

  it.each(['storage', 'keystore'])('survives a restart when the %s write fails', async target => {
    const { device, session } = await createSignedInSession();
    if (target === 'storage') device.disk.freeSpaceBytes = 0;
    else device.keystore.isWritable = false;

    await session.signOut();

    expect(session.getState().status).toBe('signed_out');
    expect((await launchSession(device)).session.getState().status).toBe('signed_out');
  });

  it('is not undone by a profile response that arrives later', async () => {
    const { account, network, session } = await createSignedInSession();
    account.displayName = 'Сараа';
    const profileRequest = network.holdRequest('GET /me', 'response');
    const refresh = session.refreshProfile();
    await profileRequest.waitUntilHeld();

    await session.signOut();
    profileRequest.release();
    await refresh;

    expect(session.getState().status).toBe('signed_out');
  });

  it.each(['request', 'response'] as const)(
    'isolates the next user from a token refresh whose %s is in flight',
    async phase => {
      const { api, createApi, device, network, server, session } = await createSignedInSession();
      server.accounts.expireAccessTokens();
      const refresh = network.holdRequest('POST /oauth/token', phase);
      const firstUserRequest = api.listProjects();
      await refresh.waitUntilHeld();
      const nextAccount = server.accounts.createAccount();

      await session.signOut();
      device.authorizationBrowser.login = nextAccount;
      await session.signIn();
      await device.waitUntilIdle();
      refresh.release();

      await expect(firstUserRequest).rejects.toMatchObject({ status: 401 });
      await expect(api.listProjects()).rejects.toMatchObject({ status: 401 });
      expect(network.listRequests('GET /projects')).toHaveLength(1);
      expect((await createApi().getCurrentUser()).id).toBe(nextAccount.id);
      const nextLaunch = await launchSession(device);
      expect((await nextLaunch.createApi().getCurrentUser()).id).toBe(nextAccount.id);
    },
  );
});

describe('forced sign-out', () => {
  it('posts a notification and keeps its notice until the next sign-in', async () => {
    const { account, api, device, i18n, session } = await createSignedInSession();
    const expiredState = createSignedOutState('session_expired');
    account.isDisabled = true;

    await expect(api.listProjects()).rejects.toMatchObject({ status: 401 });
    await device.waitUntilIdle();

    expect(session.getState()).toEqual(expiredState);
    expect(device.keystore.item).toBeNull();
    expect([...device.notifications.displayed.values()]).toMatchObject([
      i18n.t('session.notification', { returnObjects: true }),
    ]);

    const { session: nextSession } = await launchSession(device);
    await nextSession.signIn();
    expect(nextSession.getState()).toEqual(expiredState);

    account.isDisabled = false;
    await nextSession.signIn();
    await nextSession.signOut();
    expect(nextSession.getState()).toEqual(createSignedOutState(null));
  });
});
