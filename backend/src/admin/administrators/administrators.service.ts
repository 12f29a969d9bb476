import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../../database/database.service';
import { normalizeEmail, type Credentials } from '../../security/credential.schemas';
import { hashPassword } from '../../security/passwords';
import { AuditRepository } from '../audit/audit.repository';
import {
  AdministratorsRepository,
  type AdministratorRole,
  type SavedAdministrator,
} from './administrators.repository';

@Injectable()
export class AdministratorsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly administrators: AdministratorsRepository,
    private readonly audit: AuditRepository,
  ) {}

  /** Creates a console account, or resets its password. */
  async saveAdministrator(
    account: Credentials & { role?: AdministratorRole },
  ): Promise<SavedAdministrator> {
    const passwordHash = await hashPassword(account.password);
    return this.database.runTransaction(async transaction => {
      const administrator = await this.administrators.upsertAdministrator(
        transaction,
        normalizeEmail(account.email),
        passwordHash,
        account.role,
      );
      await this.audit.insertEntry(transaction, {
        administratorId: null,
        action: administrator.isNew ? 'administrator_created' : 'administrator_reset',
        accountId: administrator.id,
        role: administrator.role,
      });
      return administrator;
    });
  }

  /** Returns false when no console account has `email`. */
  disableAdministrator(email: string): Promise<boolean> {
    return this.database.runTransaction(async transaction => {
      const administrator = await this.administrators.markDisabled(
        transaction,
        normalizeEmail(email),
      );
      if (!administrator) return false;
      await this.audit.insertEntry(transaction, {
        administratorId: null,
        action: 'administrator_disabled',
        accountId: administrator.id,
      });
      return true;
    });
  }
}
