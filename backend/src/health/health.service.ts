import { Injectable } from '@nestjs/common';
import { ServiceUnavailableError } from '../common/service-unavailable.error';
import { DatabaseService } from '../database/database.service';
import { MediaStorageService } from '../media/media-storage.service';

@Injectable()
export class HealthService {
  constructor(
    private readonly database: DatabaseService,
    private readonly storage: MediaStorageService,
  ) {}

  /** Rejects with an error that names the failed dependency and none of its details. */
  async checkDependencies(): Promise<void> {
    await this.database.checkConnection();
    await this.storage.checkWritable().catch((error: unknown) => {
      throw new ServiceUnavailableError('media directory', error);
    });
  }
}
