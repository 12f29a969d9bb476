import { screen } from '@testing-library/react-native';
import { createScreenPhone, renderScreenPhone } from '../../../test/screens/createScreenPhone';

test.each([
  ['ko', '로그인'],
  ['mn', 'Нэвтрэх'],
  ['ru', '로그인'],
])('the first launch on a device in %s shows "%s"', async (languageCode, expectedLabel) => {
  await renderScreenPhone({ isSignedIn: false, languageCode });
  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('the language toggle applies at once, survives a restart and reaches the hosted page', async () => {
  const phone = await renderScreenPhone({ isSignedIn: false });
  await phone.press('Монгол', 'radio');
  expect(screen.getByText('Нэвтрэх')).toBeOnTheScreen();

  await phone.restart();
  phone.device.authorizationBrowser.login = phone.account;
  await phone.press('Нэвтрэх');

  expect(phone.device.authorizationBrowser.requests).toMatchObject([{ locale: 'mn' }]);
  expect(screen.getByText('Одоогоор төсөл алга')).toBeOnTheScreen();
});

test('an unapproved account gets the message and no project list', async () => {
  const phone = await renderScreenPhone({ isSignedIn: false });
  phone.device.authorizationBrowser.login = phone.server.accounts.createAccount({
    approved: false,
  });
  await phone.press('로그인');

  expect(screen.getByRole('alert')).toHaveTextContent(
    '승인되지 않은 계정입니다 — 사무실에 문의하세요',
  );
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

test('an offline launch with an expired access token opens the project list', async () => {
  const phone = await createScreenPhone();
  await phone.createProject();
  await phone.setConnected(false);
  phone.server.accounts.expireAccessTokens();
  await phone.restart();
  await phone.render();
  expect(screen.getByText('Gobi Day Tour')).toBeOnTheScreen();
});

test('a disabled account is signed out and told that unsynced records stay on the phone', async () => {
  const phone = await renderScreenPhone();
  phone.account.isDisabled = true;
  phone.server.accounts.expireAccessTokens();
  await phone.press('설정', 'tab');
  await phone.press('지금 동기화');

  expect(screen.getByText(phone.t('session.notice.session_expired'))).toBeOnTheScreen();
  expect(screen.queryByText(phone.t('errors.network_error'))).not.toBeOnTheScreen();
});
