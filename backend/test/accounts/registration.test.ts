import { generateCredentials, getPageText, t } from './page-client';
import { useConsole } from './use-console';

const backend = useConsole();

function submitRegistration(fields: { email: string; password: string }, query = '') {
  const form = { displayName: 'Болд', passwordConfirmation: fields.password, ...fields };
  return backend.oauth.submitForm(`/account/register${query}`, form);
}

function findUser(email: string) {
  return backend.database.queryRow<{ id: string }>('SELECT * FROM users WHERE email = $1', [email]);
}

test('creates an unapproved guide with an Argon2id hash, whatever else the form claims', async () => {
  const { email, password } = generateCredentials();
  const form = { email: ` ${email.toUpperCase()} `, password, approved: true, role: 'staff' };
  const response = await submitRegistration(form, '?ui_locales=mn');

  expect(response.headers.location).toBe('/account/registered?ui_locales=mn');
  expect(await findUser(email)).toMatchObject({
    approved: false,
    role: 'guide',
    locale: 'mn',
    password_hash: expect.stringMatching(/^\$argon2id\$/),
  });
});

test('accepts a password in composed and in decomposed form, and uses all of a long one', async () => {
  const { email } = generateCredentials();
  const password = `${'고비사막'.repeat(10)}й`;
  await submitRegistration({ email, password: password.normalize('NFD') });

  expect((await backend.oauth.submitCredentials({ email, password })).status).toBe(303);
  expect(
    (await backend.oauth.submitCredentials({ email, password: password.slice(0, -1) })).status,
  ).toBe(401);
});

test('rejects a registered address and leaves its account unchanged', async () => {
  const { email } = await backend.createAccount();
  const user = await findUser(email);
  const response = await submitRegistration({
    ...generateCredentials(),
    email: email.toUpperCase(),
  });

  expect(response.status).toBe(409);
  expect(getPageText(response)).toContain(t('fieldErrors.emailTaken'));
  expect(await findUser(email)).toEqual(user);
});

test.each([
  ['displayName', 'blank', ' '],
  ['displayName', 'too long', '가'.repeat(81)],
  ['displayName', 'unstorable', 'a\0'],
  ['email', 'malformed', 'bold.example.test'],
  ['email', 'typed with a comma', 'bold@example,test'],
  ['email', 'without a top-level domain', 'bold@example'],
  ['email', 'typed with a Cyrillic letter', 'b\u043eld@example.test'],
  ['password', 'too short', '123456789'],
  ['password', 'too long', 'x'.repeat(257)],
  ['passwordConfirmation', 'different', 'another password'],
])('names the field when %s is %s', async (fieldName, _description, value) => {
  const form = { ...generateCredentials(), [fieldName]: value };
  const response = await submitRegistration(form);

  expect(response.status).toBe(400);
  expect(getPageText(response)).toContain(t(`fieldErrors.${fieldName}`));
  expect(await findUser(form.email)).toBeNull();
});

test('answers an oversized form with a page that names the cause', async () => {
  const response = await submitRegistration({
    ...generateCredentials(),
    password: 'x'.repeat(40_000),
  });
  expect(response.status).toBe(413);
  expect(getPageText(response)).toContain(t('errors.requestTooLarge'));
});

test('gives an account that a restore lost its former id, but none of its former sessions', async () => {
  const credentials = generateCredentials();
  await submitRegistration(credentials);
  const { id } = await findUser(credentials.email);
  const tokens = await backend.oauth.signIn(credentials);
  await backend.database.execute('DELETE FROM users WHERE id = $1', [id]);

  await submitRegistration(credentials);

  expect(await findUser(credentials.email)).toMatchObject({ id, approved: false });
  expect((await backend.oauth.refreshTokens(tokens.refresh_token)).body.error).toBe(
    'invalid_grant',
  );
});
