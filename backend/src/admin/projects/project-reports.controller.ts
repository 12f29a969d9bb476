import { Get, Param, Query, Render, Res } from '@nestjs/common';
import { PROJECT_STATUSES, type Locale } from '@ovoo/core';
import type { Response } from 'express';
import { PageLocale } from '../../pages/page.decorators';
import { AccountsRepository } from '../accounts/accounts.repository';
import {
  ADMINISTRATOR_ROLES,
  type Administrator,
} from '../administrators/administrators.repository';
import { ConsoleController, CurrentAdministrator } from '../console.decorators';
import { IdParametersDto } from '../query.schemas';
import { ProjectActionsService } from './project-actions.service';
import { ProjectReportsService, type ProjectDetail } from './project-reports.service';
import { ProjectFilterDto } from './projects.dto';

@ConsoleController('admin', ADMINISTRATOR_ROLES)
export class ProjectReportsController {
  constructor(
    private readonly reports: ProjectReportsService,
    private readonly actions: ProjectActionsService,
    private readonly accounts: AccountsRepository,
  ) {}

  @Get('projects')
  @Render('console/projects')
  async listProjects(@Query() filter: ProjectFilterDto): Promise<object> {
    return {
      page: await this.reports.listReportPage(filter),
      values: filter,
      owners: await this.accounts.listApprovedAccounts(),
      statuses: PROJECT_STATUSES,
    };
  }

  @Get('projects.csv')
  async exportProjects(
    @CurrentAdministrator() administrator: Administrator,
    @Query() filter: ProjectFilterDto,
    @PageLocale() locale: Locale,
    @Res() response: Response,
  ): Promise<void> {
    const csv = await this.actions.exportProjects(administrator.id, filter, locale);
    response.attachment('ovoo-projects.csv').send(csv);
  }

  @Get('projects/:id')
  @Render('console/project')
  showProject(@Param() { id }: IdParametersDto): Promise<ProjectDetail> {
    return this.reports.getDetail(id);
  }
}
