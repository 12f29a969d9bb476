import type { TFunction } from 'i18next';
import type { Database } from '../database/Database';
import type { DeviceServices } from '../device';

export interface RecorderDependencies extends Pick<
  DeviceServices,
  | 'appState'
  | 'clock'
  | 'crashReporter'
  | 'foregroundService'
  | 'location'
  | 'notifications'
  | 'permissions'
  | 'timers'
> {
  database: Database;
  fileSystem: Pick<DeviceServices['fileSystem'], 'getFreeSpaceBytes'>;
  t: TFunction;
}
