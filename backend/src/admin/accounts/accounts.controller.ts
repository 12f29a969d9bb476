import { Get, Param, Query, Render } from '@nestjs/common';
import { USER_ROLES } from '@ovoo/core';
import { ConsoleController } from '../console.decorators';
import { ProjectReportsRepository } from '../projects/project-reports.repository';
import { IdParametersDto } from '../query.schemas';
import { ACCOUNT_STATUSES, AccountFilterDto } from './accounts.dto';
import { AccountsRepository } from './accounts.repository';
import { AccountsService } from './accounts.service';

@ConsoleController('admin/accounts')
export class AccountsController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly repository: AccountsRepository,
    private readonly projects: ProjectReportsRepository,
  ) {}

  @Get()
  @Render('console/accounts')
  async listAccounts(@Query() filter: AccountFilterDto): Promise<object> {
    const page = await this.repository.listAccounts(filter);
    return { page, values: filter, statuses: ACCOUNT_STATUSES, roles: USER_ROLES };
  }

  @Get(':id')
  @Render('console/account')
  async showAccount(@Param() { id }: IdParametersDto): Promise<object> {
    return { account: await this.accounts.getAccount(id), roles: USER_ROLES };
  }

  @Get(':id/disable')
  @Render('console/disable-account')
  async confirmDisabling(@Param() { id }: IdParametersDto): Promise<object> {
    return {
      account: await this.accounts.getAccount(id),
      projects: await this.projects.listOpenProjects(id),
    };
  }

  /** A sign-out interrupts a recording as disabling does, so it shows the same facts first. */
  @Get(':id/sign-out')
  @Render('console/sign-out-devices')
  confirmSignOut(@Param() parameters: IdParametersDto): Promise<object> {
    return this.confirmDisabling(parameters);
  }
}
