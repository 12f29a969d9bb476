import { Injectable } from '@nestjs/common';
import { withTimeout } from 'es-toolkit';
import { ServiceUnavailableError, type Dependency } from '../common/service-unavailable.error';
import { DatabaseService } from '../database/database.service';
import { MediaStorageService } from '../media/media-storage.service';

const CHECK_TIMEOUT_MS = 10_000;

/** An unreachable host or a stalled mount does not fail by itself. */
async function awaitCheck(dependency: Dependency, check: Promise<void>): Promise<void> {
  await withTimeout(() => check, CHECK_TIMEOUT_MS).catch((error: unknown) => {
    throw new ServiceUnavailableError(dependency, error);
  });
}

@Injectable()
export class HealthService {
  constructor(
    private readonly database: DatabaseService,
    private readonly storage: MediaStorageService,
  ) {}

  /** Rejects with an error that names the failed dependency and none of its details. */
  async checkDependencies(): Promise<void> {
    await Promise.all([
      awaitCheck('database', this.database.checkConnection()),
      awaitCheck('media directory', this.storage.checkWritable()),
    ]);
  }
}
