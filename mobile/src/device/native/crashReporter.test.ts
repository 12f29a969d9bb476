import { readSentEnvelopes, sentryModule } from '../../../test/native/libraries/sentryModule';
import * as Sentry from '@sentry/react-native';
import { AxiosError, AxiosHeaders } from 'axios';
import { createCrashReporter } from './crashReporter';

const DSN = 'https://key@sentry.example/1';
const USER_ID = '0198f3a2-0000-7000-8000-000000000001';
const PRIVATE_VALUES = {
  memo: 'Өдрийн хоол 점심',
  latinMemo: 'lunch stop',
  lat: 43.5712345,
  lng: 104.4212345,
  token: 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiIxIn0.c2lnbmF0dXJl',
};
const PRIVATE_TEXT = Object.values(PRIVATE_VALUES).join(' ');

function createHermesError(message: string) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at savePin (address at index.android.bundle:1:4711)`;
  return error;
}

test('does not start Sentry without a DSN', async () => {
  const crashReporter = createCrashReporter(null);
  crashReporter.setUserId(USER_ID);
  crashReporter.reportError(new Error());
  expect(Sentry.getClient()).toBeUndefined();
  expect(sentryModule.initNativeSdk).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  async function startCrashReporter() {
    const crashReporter = createCrashReporter(DSN);
    crashReporter.setUserId(USER_ID);
    await Sentry.flush();
    return crashReporter;
  }

  async function captureEnvelope(error: unknown) {
    const crashReporter = await startCrashReporter();
    Sentry.addBreadcrumb({ category: 'console', message: PRIVATE_TEXT });
    crashReporter.reportError(error);
    await Sentry.flush();
    const envelopes = readSentEnvelopes();
    expect(envelopes).toHaveLength(1);
    return envelopes[0];
  }

  test('queues the error type, the stack and the user id in the native SDK', async () => {
    const [, , payload] = (await captureEnvelope(createHermesError('failed'))).split('\n');
    const event = JSON.parse(payload);
    expect(event.user).toEqual({ id: USER_ID });
    expect(event.release).toBe('com.ovoo.recorder@1.0.0+1');
    expect(event.exception.values).toMatchObject([
      { type: 'TypeError', stacktrace: { frames: [{ function: 'savePin', colno: 4711 }] } },
    ]);
  });

  test.each<[string, unknown]>([
    ['a message', createHermesError(`Invalid pin ${PRIVATE_TEXT}`)],
    [
      'a message that resembles stack frames',
      createHermesError(
        `Invalid pin\n at ${PRIVATE_TEXT} (/camp:1:2)\n${PRIVATE_TEXT}@/camp:12:30`,
      ),
    ],
    [
      'a cause',
      Object.assign(createHermesError('failed'), { cause: createHermesError(PRIVATE_TEXT) }),
    ],
    [
      'an axios request',
      new AxiosError('Network Error', 'ERR_NETWORK', {
        headers: new AxiosHeaders({ Authorization: PRIVATE_VALUES.token }),
        data: PRIVATE_TEXT,
      }),
    ],
    ['a thrown object', PRIVATE_VALUES],
    ['a thrown string', PRIVATE_TEXT],
  ])('no memo, coordinate or token in %s reaches an event', async (_, error) => {
    const envelope = await captureEnvelope(error);
    expect(envelope).toContain(USER_ID);
    for (const value of Object.values(PRIVATE_VALUES))
      expect(envelope).not.toContain(String(value));
  });

  test('configures native crash reports to hold the user id and no content', async () => {
    const crashReporter = await startCrashReporter();
    expect(sentryModule.initNativeSdk.mock.lastCall[0]).toMatchObject({
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableCaptureFailedRequests: false,
    });
    expect(sentryModule.setUser.mock.lastCall[0]).toEqual({ id: USER_ID });
    crashReporter.setUserId(null);
    expect(sentryModule.setUser.mock.lastCall[0]).toBeNull();
  });
});
