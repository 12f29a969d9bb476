import { range } from 'es-toolkit';
import {
  MAX_FAILURES_PER_ACCOUNT,
  MAX_FAILURES_PER_ADDRESS,
  MAX_FAILURES_PER_CLIENT,
  MAX_HOURLY_REGISTRATIONS_PER_ADDRESS,
  ThrottleService,
} from './throttle.service';

const OFFICE_ADDRESS = '192.0.2.1';
const OTHER_ADDRESS = '192.0.2.2';
let throttle: ThrottleService;

function submitAttempt(account: string, address: string, isCorrect: boolean): Promise<string> {
  return throttle
    .limitPasswordAttempt(account, address, async () => isCorrect)
    .then(
      isVerified => (isVerified ? 'accepted' : 'incorrect'),
      error => error.messageKey,
    );
}

beforeEach(() => {
  jest.useFakeTimers();
  throttle = new ThrottleService();
});
afterEach(() => jest.useRealTimers());

test('concurrent attempts cannot exceed the limit, which ends after 15 minutes', async () => {
  const results = await Promise.all(
    range(50).map(() => submitAttempt('bat', OFFICE_ADDRESS, false)),
  );
  expect(results.filter(result => result === 'incorrect')).toHaveLength(MAX_FAILURES_PER_CLIENT);
  expect(await submitAttempt('bat', OFFICE_ADDRESS, true)).toBe('rateLimited');
  expect(await submitAttempt('bat', OTHER_ADDRESS, true)).toBe('accepted');

  jest.advanceTimersByTime(15 * 60_000);
  expect(await submitAttempt('bat', OFFICE_ADDRESS, true)).toBe('accepted');
});

test('neither successful sign-ins nor one person’s failures lock out an office', async () => {
  for (const index of range(3 * MAX_FAILURES_PER_ADDRESS)) {
    await submitAttempt('bat', OFFICE_ADDRESS, false);
    expect(await submitAttempt(`colleague-${index}`, OFFICE_ADDRESS, true)).toBe('accepted');
  }
});

test('failures from many addresses block an account, except where it has signed in before', async () => {
  await submitAttempt('bat', OFFICE_ADDRESS, true);
  for (const index of range(MAX_FAILURES_PER_ACCOUNT))
    await submitAttempt('bat', `198.51.100.${index}`, false);

  expect(await submitAttempt('bat', OTHER_ADDRESS, true)).toBe('rateLimited');
  expect(await submitAttempt('bat', OFFICE_ADDRESS, true)).toBe('accepted');
});

test('failures on many accounts block an IPv6 subnet, except for its known accounts', async () => {
  await submitAttempt('bat', '2001:db8::aaaa', true);
  for (const index of range(MAX_FAILURES_PER_ADDRESS))
    await submitAttempt(`account-${index}`, `2001:db8::${index}`, false);

  expect(await submitAttempt('saraa', '2001:db8::bbbb', true)).toBe('rateLimited');
  expect(await submitAttempt('bat', '2001:db8::bbbb', true)).toBe('accepted');
  expect(await submitAttempt('saraa', '2001:db8:1::1', true)).toBe('accepted');
});

test('registrations are limited per address', async () => {
  await Promise.all(
    range(MAX_HOURLY_REGISTRATIONS_PER_ADDRESS).map(() =>
      throttle.limitRegistration(OFFICE_ADDRESS),
    ),
  );
  await expect(throttle.limitRegistration(OFFICE_ADDRESS)).rejects.toMatchObject({
    retryAfterMinutes: 60,
  });
  await expect(throttle.limitRegistration(OTHER_ADDRESS)).resolves.toBeUndefined();
});
