import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../../database/database.service';
import { PageError } from '../../pages/page.error';
import { CredentialsService } from '../../security/credentials.service';
import { AuditRepository } from '../audit/audit.repository';
import { AdministratorsRepository, type Administrator } from './administrators.repository';

@Injectable()
export class ConsoleSessionsService {
  constructor(
    private readonly database: DatabaseService,
    private readonly credentials: CredentialsService,
    private readonly administrators: AdministratorsRepository,
    private readonly audit: AuditRepository,
  ) {}

  async authenticateAdministrator(form: unknown, address: string): Promise<Administrator> {
    const id = await this.credentials.authenticateForm(this.administrators, form, address);
    const administrator = await this.administrators.findEnabledAdministrator(id);
    if (!administrator) throw new PageError(403, 'accountDisabled');
    await this.audit.insertEntry(this.database, { administratorId: id, action: 'signed_in' });
    return administrator;
  }

  recordSignOut(administratorId: string): Promise<void> {
    return this.audit.insertEntry(this.database, { administratorId, action: 'signed_out' });
  }

  deleteExpiredSessions(): Promise<void> {
    return this.administrators.deleteExpiredSessions();
  }
}
