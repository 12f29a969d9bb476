import type { i18n as I18n } from 'i18next';
import type { Database } from '../../mobile/src/database/Database';
import { USER_MIGRATIONS } from '../../mobile/src/database/migrations';
import { openDatabase } from '../../mobile/src/database/openDatabase';
import type { DeviceServices } from '../../mobile/src/device';
import { createI18n } from '../../mobile/src/i18n/createI18n';
import { Recorder } from '../../mobile/src/recording/Recorder';
import { ProjectService } from '../../mobile/src/records/ProjectService';
import { createFakeDeviceServices } from '../fakes/createFakeDeviceServices';
import type { FakeDevice } from '../fakes/FakeDevice';

export interface RecorderProcess {
  services: DeviceServices;
  database: Database;
  i18n: I18n;
  recorder: Recorder;
  projectId: string;
}

/** Starts the app's database and recorder, without sign-in or sync, with one project. */
export async function launchRecorder(device: FakeDevice): Promise<RecorderProcess> {
  const services = createFakeDeviceServices(device);
  const database = await openDatabase(services.sqlite, 'recorder.sqlite', USER_MIGRATIONS);
  const i18n = createI18n('ko');
  const projects = new ProjectService(database, services.clock);
  const [storedProject] = await projects.listProjectNames();
  const project =
    storedProject ??
    (await projects.createProject({
      name: 'Gobi',
      startDate: '2026-09-01',
      endDate: '2026-09-09',
      note: null,
    }));
  const recorder = new Recorder({ ...services, database, t: i18n.t });
  return { services, database, i18n, recorder, projectId: project.id };
}
