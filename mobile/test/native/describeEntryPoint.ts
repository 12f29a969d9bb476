import { launchProductionApp } from './launchProductionApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { startTestServer } from '../testResources';
import { emitPosition, locationModule } from './libraries/locationModule';
import {
  notifeeModule,
  pressActionInBackground,
  pressActionInForeground,
} from './libraries/notifeeModule';

const PROJECT = {
  name: 'Говийн аялал',
  startDate: '2026-09-01',
  endDate: '2026-09-03',
  note: null,
};
const WAIT_OPTIONS = { timeout: 30_000 };
const FIX_COUNT = 20;

function getRecordingNotification() {
  return notifeeModule.displayedNotifications.get('recording');
}

function waitForNativeState(isRecording: boolean) {
  const isServiceRunning = isRecording && Platform.OS === 'android';
  return waitFor(() => {
    expect(locationModule.isObserving).toBe(isRecording);
    expect(getRecordingNotification() !== undefined).toBe(isRecording);
    expect(notifeeModule).toMatchObject({
      isServiceRunning,
      activeRunnerCount: Number(isServiceRunning),
    });
  }, WAIT_OPTIONS);
}

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text, {}, WAIT_OPTIONS));
}

/** Libraries read the platform when they load, so each platform has its own test file. */
export function describeEntryPoint() {
  test(`on ${Platform.OS}, index.js records without React, and Pause, Stop and sign-out leave nothing running`, async () => {
    const server = await startTestServer();
    const { app, mountApp } = await launchProductionApp(
      server.url,
      server.accounts.createAccount({}),
    );
    const { t } = app.i18n;
    mountApp();
    await pressText(t('signIn.submit'));
    const { projects, recorder, sync } = await waitFor(() => {
      const userScope = app.userScopes.getUserScope();
      if (!userScope) throw new Error('The user is not signed in');
      return userScope.services;
    }, WAIT_OPTIONS);

    const { id: projectId } = await act(() => projects.createProject(PROJECT));
    await pressText(PROJECT.name);
    await pressText(t('projectDetail.controls.start'));
    await waitForNativeState(true);
    // The mocked device's language is Mongolian.
    expect(getRecordingNotification()).toMatchObject({
      title: PROJECT.name,
      body: expect.stringMatching(/бичиж байна/i),
    });

    screen.unmount();
    for (let index = 0; index < FIX_COUNT; index += 1) {
      emitPosition({ latitude: 43.57 + index / 5000 }, Date.now() + index * 1000);
    }
    await (Platform.OS === 'android' ? pressActionInBackground : pressActionInForeground)('pause');
    await waitForNativeState(false);
    await sync.syncNow();
    expect(server.listPoints(projectId)).toHaveLength(FIX_COUNT);

    await recorder.start(projectId);
    await waitForNativeState(true);
    await recorder.stop(projectId);
    await waitForNativeState(false);

    await recorder.start((await projects.createProject(PROJECT)).id);
    await waitForNativeState(true);
    await app.signOut();
    await waitForNativeState(false);
  }, 300_000);
}
