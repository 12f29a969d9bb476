import { Injectable, type OnModuleInit } from '@nestjs/common';
import { NIL, v5 as deriveUuid } from 'uuid';
import { Configuration } from '../config/configuration';
import { UserIdsRepository } from './user-ids.repository';

/**
 * A phone stores its records under the user id. When a database restore loses an account, the same
 * address therefore has to register to the same id, or those records could never sync.
 */
@Injectable()
export class UserIdsService implements OnModuleInit {
  private namespace!: string;

  constructor(
    private readonly configuration: Configuration,
    private readonly userIds: UserIdsRepository,
  ) {}

  /** Either a backup or the first `jwtSecret` reproduces the namespace, so one of them may be lost. */
  async onModuleInit(): Promise<void> {
    const initialNamespace = deriveUuid(this.configuration.jwtSecret, NIL);
    this.namespace = await this.userIds.initializeNamespace(initialNamespace);
  }

  /** Skips erased ids, under which a phone would upload the erased records again. */
  async deriveUserId(email: string): Promise<string> {
    let id = deriveUuid(email, this.namespace);
    while (await this.userIds.isErased(id)) id = deriveUuid(id, this.namespace);
    return id;
  }
}
