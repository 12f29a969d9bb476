import { authorize } from 'react-native-app-auth';
import * as Keychain from 'react-native-keychain';
import { authorizationBrowser } from './authorizationBrowser';
import { tokenStorage } from './tokenStorage';

describe('authorizationBrowser', () => {
  const serviceConfiguration = {
    authorizationEndpoint: 'https://ovoo.example/oauth/authorize',
    tokenEndpoint: 'https://ovoo.example/oauth/token',
  };
  const requestAuthorization = () =>
    authorizationBrowser.requestAuthorization({
      ...serviceConfiguration,
      clientId: 'ovoo-mobile',
      redirectUri: 'com.ovoo.recorder:/oauth/callback',
      locale: 'mn',
    });

  test('returns the code and verifier and leaves the exchange to the app', async () => {
    (authorize as jest.Mock).mockResolvedValue({
      authorizationCode: 'code',
      codeVerifier: 'verifier',
    });
    expect(await requestAuthorization()).toEqual({ code: 'code', codeVerifier: 'verifier' });
    expect(authorize).toHaveBeenCalledWith(
      expect.objectContaining({
        serviceConfiguration,
        redirectUrl: 'com.ovoo.recorder:/oauth/callback',
        additionalParameters: { ui_locales: 'mn' },
        usePKCE: true,
        skipCodeExchange: true,
      }),
    );
  });

  test.each([
    'User cancelled flow',
    'Data intent is null',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
    '작업을 완료할 수 없습니다.(org.openid.appauth.general 오류 -3.)',
  ])('treats "%s" as a cancellation', async message => {
    jest.mocked(authorize).mockRejectedValue(new Error(message));
    expect(await requestAuthorization()).toBeNull();
  });

  test('rejects for a state mismatch', async () => {
    jest.mocked(authorize).mockRejectedValue(new Error('Response state param did not match'));
    await expect(requestAuthorization()).rejects.toThrow('state');
  });
});

describe('tokenStorage', () => {
  test('keeps one item that is readable while the phone is locked and never leaves it', async () => {
    await tokenStorage.writeItem('tokens');
    expect(await tokenStorage.readItem()).toBe('tokens');
    expect(jest.mocked(Keychain.setGenericPassword).mock.lastCall?.[2]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
    await tokenStorage.deleteItem();
    expect(await tokenStorage.readItem()).toBeNull();
  });

  test('rejects when the keystore is unavailable instead of reporting no item', async () => {
    jest.mocked(Keychain.getGenericPassword).mockRejectedValueOnce(new Error('Locked'));
    await expect(tokenStorage.readItem()).rejects.toThrow('Locked');
  });

  test('rejects for a write that the library resolves to false', async () => {
    jest.mocked(Keychain.setGenericPassword).mockResolvedValueOnce(false);
    await expect(tokenStorage.writeItem('tokens')).rejects.toThrow('did not store');
  });
});
