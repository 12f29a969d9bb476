import type { ProjectFields } from '@ovoo/core';
import { createFakeDeviceServices } from '../../dev/fakes/createFakeDeviceServices';
import type { FakeDevice } from '../../dev/fakes/FakeDevice';
import type { Login } from '../../dev/fakes/submitSignInForm';
import { createAppServices, type LaunchedApp } from '../src/app/createAppServices';
import type { PinDraft } from '../src/database/pinDraftRepository';

/** The app's real services, without React, on a fake device. */
export class TestPhone {
  private launchedApp: LaunchedApp | null = null;

  constructor(readonly device: FakeDevice) {}

  get app() {
    if (!this.launchedApp) throw new Error('The app is not launched');
    return this.launchedApp;
  }

  /** The services of the signed-in user. A restart or a sign-in replaces them. */
  get user() {
    const userScope = this.app.userScopes.getUserScope();
    if (userScope) return userScope.services;
    throw new Error(`No user scope in state ${JSON.stringify(this.app.session.getState())}`);
  }

  /** Kills the running process, if any, and launches a new one on the same storage. */
  async launchApp() {
    this.launchedApp = null;
    this.launchedApp = await createAppServices(createFakeDeviceServices(this.device));
  }

  /** Resolves after the sync cycle that the launch starts. */
  async restart() {
    await this.launchApp();
    await this.device.waitUntilIdle();
  }

  /** Resolves after the first sync cycle. */
  async signIn(login: Login) {
    this.device.authorizationBrowser.login = login;
    await this.app.session.signIn();
    await this.device.waitUntilIdle();
  }

  async signOut() {
    await this.app.signOut();
    await this.device.waitUntilIdle();
  }

  /** Resolves after the sync cycle that a reconnection starts. */
  async setConnected(isConnected: boolean) {
    this.device.network.setConnected(isConnected);
    await this.device.waitUntilIdle();
  }

  createProject(fields: Partial<ProjectFields> = {}) {
    return this.user.projects.createProject({
      name: 'Gobi Day Tour',
      startDate: '2026-09-01',
      endDate: '2026-09-03',
      note: null,
      ...fields,
    });
  }

  /** Stores nothing. */
  async createPinDraft(projectId: string, fields: Partial<PinDraft> = {}): Promise<PinDraft> {
    const position = { lat: 43.57, lng: 104.42 };
    const options = { projectId, position, isRecording: false, selectedDate: null };
    return { ...(await this.user.pinDrafts.createDraft(options)), categoryId: 'meal', ...fields };
  }

  /** Saves `draft` as the pin editor does, after picking `photos` from the gallery. */
  async savePin(draft: PinDraft, photos: Uint8Array[] = []) {
    if (photos.length > 0) {
      this.device.imagePicker.enqueueSelection(photos);
      await this.user.photos.addPhotos(draft, 'gallery');
    }
    return this.user.pinDrafts.savePin(draft);
  }

  async createPin(projectId: string, fields: Partial<PinDraft> = {}, photos?: Uint8Array[]) {
    return this.savePin(await this.createPinDraft(projectId, fields), photos);
  }

  async editPin(pinId: string, fields: Partial<PinDraft>, photos?: Uint8Array[]) {
    const draft = await this.user.pinDrafts.openDraft(pinId);
    if (!draft) throw new Error(`Pin ${pinId} is unknown or deleted`);
    return this.savePin({ ...draft, ...fields }, photos);
  }
}
