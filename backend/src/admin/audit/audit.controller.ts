import { Get, Query, Render } from '@nestjs/common';
import { ConsoleController } from '../console.decorators';
import { AUDIT_ACTIONS, AuditFilterDto } from './audit.dto';
import { AuditRepository } from './audit.repository';

@ConsoleController('admin/audit-log')
export class AuditController {
  constructor(private readonly audit: AuditRepository) {}

  @Get()
  @Render('console/audit-log')
  async listEntries(@Query() filter: AuditFilterDto): Promise<object> {
    return { page: await this.audit.listEntries(filter), values: filter, actions: AUDIT_ACTIONS };
  }
}
