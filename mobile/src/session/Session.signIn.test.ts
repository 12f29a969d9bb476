import {
  createSignedInSession,
  createSignedOutSession,
  launchSession,
} from '../../test/createTestSession';
import { createTestDevice } from '../../test/testResources';
import { createSignedOutState } from './sessionState';

describe('sign-in', () => {
  it('opens one hosted page in the current language and emits the user', async () => {
    const { account, device, i18n, session } = await createSignedOutSession();
    const handleChange = jest.fn();
    session.events.on('change', handleChange);
    await i18n.changeLanguage('mn');

    await Promise.all([session.signIn(), session.signIn()]);

    expect(device.authorizationBrowser.requests).toMatchObject([{ locale: 'mn' }]);
    expect(handleChange.mock.calls.flat()).toMatchObject([
      { status: 'signed_out', isSigningIn: true },
      { status: 'signed_in', user: { id: account.id, role: 'staff' } },
    ]);
  });

  it('keeps an unapproved account signed out until it is approved', async () => {
    const { account, device, network, session } = await createSignedOutSession();
    account.approved = false;

    await session.signIn();
    await device.waitUntilIdle();

    expect(session.getState()).toEqual(createSignedOutState('not_approved'));
    expect(device.keystore.item).toBeNull();
    expect(network.listRequests('POST /oauth/revoke')).toMatchObject([{ status: 200 }]);

    account.approved = true;
    await session.signIn();
    expect(session.getState().status).toBe('signed_in');
  });

  it('shows no notice when the user closes the hosted page', async () => {
    const { account, device, session } = await createSignedOutSession();
    device.authorizationBrowser.login = { email: account.email, password: 'incorrect' };

    await session.signIn();

    expect(session.getState()).toEqual(createSignedOutState(null));
  });

  it.each(['lost_response', 'captive_portal', 'server_error'] as const)(
    'reports a connection failure after the fault %s',
    async fault => {
      const { device, network, session } = await createSignedOutSession();
      network.injectFault(fault);

      await session.signIn();

      expect(session.getState()).toEqual(createSignedOutState('connection_failed'));
      expect(device.crashReporter.errors).toEqual([]);
    },
  );

  it('names full storage as the cause of a failure', async () => {
    const { device, session } = await createSignedOutSession();
    device.disk.freeSpaceBytes = 0;

    await session.signIn();

    expect(session.getState()).toEqual(createSignedOutState('storage_full'));
  });

  it('fails and reports the error when the tokens cannot be stored', async () => {
    const { device, session } = await createSignedOutSession();
    device.keystore.isWritable = false;

    await session.signIn();

    expect(session.getState()).toEqual(createSignedOutState('sign_in_failed'));
    expect(device.crashReporter.errors).toHaveLength(1);
  });
});

describe('launch', () => {
  it('restores the user while the keystore is unreadable, and uses the tokens later', async () => {
    const { account, device } = await createSignedInSession();
    device.keystore.isReadable = false;

    const { session, createApi } = await launchSession(device);
    await expect(createApi().listProjects()).rejects.toThrow('The keystore is not readable');
    expect(session.getState()).toMatchObject({ user: { id: account.id } });

    device.keystore.isReadable = true;
    expect(await createApi().listProjects()).toEqual([]);
  });

  it('deletes tokens that survived an uninstall', async () => {
    const { device, server } = await createSignedInSession();
    const reinstalledDevice = createTestDevice({ apiUrl: server.url });
    reinstalledDevice.keystore.item = device.keystore.item;

    const { session } = await launchSession(reinstalledDevice);

    expect(session.getState()).toEqual(createSignedOutState(null));
    expect(reinstalledDevice.keystore.item).toBeNull();
  });

  it('stays signed in after a kill lost the tokens, until the server is reachable', async () => {
    const { api, device, network, server } = await createSignedInSession();
    server.accounts.expireAccessTokens();
    device.killAfterWrites(1);
    void api.listProjects();
    await device.waitUntilIdle();
    expect(device.keystore.item).toBeNull();

    const { session, createApi } = await launchSession(device);
    network.injectFault('lost_request', { count: 1 });
    await expect(createApi().listProjects()).rejects.toMatchObject({ name: 'NetworkError' });
    expect(session.getState().status).toBe('signed_in');

    await expect(createApi().listProjects()).rejects.toMatchObject({ status: 401 });
    expect(session.getState()).toEqual(createSignedOutState('session_expired'));
  });
});

describe('profile refresh', () => {
  it('stores a changed role and name for the next launch', async () => {
    const { account, device, session } = await createSignedInSession();
    const changes = { role: 'guide', displayName: 'Сараа' };
    Object.assign(account, changes);

    await session.refreshProfile();

    expect(session.getState()).toMatchObject({ user: changes });
    expect((await launchSession(device)).session.getState()).toMatchObject({ user: changes });
  });

  it('uploads a language that was selected offline, once', async () => {
    const { account, i18n, network, session } = await createSignedInSession();
    await i18n.changeLanguage('mn');
    network.injectFault('lost_request', { count: 1 });

    for (let attempt = 0; attempt < 3; attempt++) await session.refreshProfile();

    expect(account.locale).toBe('mn');
    expect(network.requests.map(({ route }) => route)).toEqual([
      'PATCH /me',
      'PATCH /me',
      'GET /me',
    ]);
  });

  it('keeps the session of an account that lost its approval', async () => {
    const { account, session } = await createSignedInSession();

    for (const approved of [false, true]) {
      account.approved = approved;
      await session.refreshProfile();
      expect(session.getState()).toMatchObject({ status: 'signed_in', user: { approved } });
    }
  });
});
