import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setTimeout } from 'node:timers/promises';
import { Profiler } from 'react';
import type { Role } from 'react-native';
import { createFakeDeviceServices } from '../../../dev/fakes/createFakeDeviceServices';
import { createApp, type Application } from '../../src/app/createApp';
import type { LaunchedApp } from '../../src/app/createAppServices';
import type { DeviceServices } from '../../src/device';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/hooks/useDoubleTapGuard';
import { baseApi } from '../../src/store/baseApi';
import { TestPhone } from '../TestPhone';
import { FAKE_VIEWS } from './fakeViews';

/** The whole app on a fake device. Its services run before `render` mounts the React tree. */
export class ScreenPhone extends TestPhone {
  /** The number of React commits. */
  commitCount = 0;
  /** Applied at the next `restart`. */
  serviceOverrides: Partial<DeviceServices> = {};
  private application: Application | null = null;
  private launchResult: LaunchedApp | null = null;
  private selectedTabs: unknown[] = [];
  private unmountTree: (() => void) | null = null;

  override get app() {
    if (!this.launchResult) throw new Error('The app is not launched');
    return this.launchResult;
  }

  get t() {
    return this.app.i18n.t;
  }

  /** Kills the process and launches a new one, which is rendered if the previous one was. */
  override async restart() {
    const wasRendered = this.unmountTree !== null;
    this.unmount();
    this.application = createApp({
      ...createFakeDeviceServices(this.device),
      ...FAKE_VIEWS,
      ...this.serviceOverrides,
    });
    this.launchResult = await this.application.waitForLaunch();
    await this.device.waitUntilIdle();
    if (wasRendered) await this.render();
  }

  async render() {
    const { App } = this.application!;
    this.unmountTree = render(
      <Profiler id="app" onRender={() => (this.commitCount += 1)}>
        <App />
      </Profiler>,
    ).unmount;
    await this.runAction(() => undefined);
  }

  unmount() {
    this.unmountTree?.();
    this.unmountTree = null;
    // Clears the cache's expiry timers, which would keep Jest running.
    this.launchResult?.userScopes.getUserScope()?.store.dispatch(baseApi.util.resetApiState());
  }

  /** Runs `action` in `act`, then waits until the services are idle and React stops committing. */
  async runAction(action: () => unknown) {
    await act(async () => void (await action()));
    let previousCommitCount;
    do {
      previousCommitCount = this.commitCount;
      await act(async () => {
        await this.device.waitUntilIdle();
        // Redux Toolkit notifies its subscribers in the next animation frame, a 0 ms timer in Jest.
        await setTimeout(0);
        await this.waitForTabTransition();
      });
    } while (this.commitCount !== previousCommitCount);
  }

  /** Presses after the double-tap interval, as a deliberate tap does. */
  async press(name: string | RegExp, role?: Role) {
    await this.runAction(() => this.device.advanceTime(DOUBLE_TAP_INTERVAL_MS));
    await this.pressImmediately(name, role);
  }

  pressImmediately(name: string | RegExp, role: Role = 'button') {
    const element = screen.getByRole(role, { name });
    return this.runAction(() => fireEvent.press(element));
  }

  /** Both presses arrive before React renders. */
  pressTwice(name: string) {
    const element = screen.getByRole('button', { name });
    return this.runAction(() => {
      fireEvent.press(element);
      fireEvent.press(element);
    });
  }

  enterText(label: string, text: string) {
    const element = screen.getByLabelText(label);
    return this.runAction(() => fireEvent.changeText(element, text));
  }

  /** A tab navigator that mounts or changes its tab commits again after timers of 16 and 32 ms. */
  private async waitForTabTransition() {
    const previousTabs = this.selectedTabs;
    this.selectedTabs = this.unmountTree
      ? screen.UNSAFE_queryAllByProps({ 'aria-selected': true })
      : [];
    if (this.selectedTabs.every(tab => previousTabs.includes(tab))) return;
    await setTimeout(20);
    await setTimeout(35);
  }
}
