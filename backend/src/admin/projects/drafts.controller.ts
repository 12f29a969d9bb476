import { Body, Get, Post, Query, Render, Res } from '@nestjs/common';
import type { Response } from 'express';
import { handleFormError, parseForm } from '../../pages/forms';
import { AccountsRepository, type Account } from '../accounts/accounts.repository';
import {
  ADMINISTRATOR_ROLES,
  type Administrator,
} from '../administrators/administrators.repository';
import { ConsoleController, CurrentAdministrator } from '../console.decorators';
import { redirectAfterAction } from '../redirect-after-action';
import { ProjectActionsService } from './project-actions.service';
import { draftFormSchema } from './projects.dto';

@ConsoleController('admin/projects/new', ADMINISTRATOR_ROLES)
export class DraftsController {
  constructor(
    private readonly actions: ProjectActionsService,
    private readonly accounts: AccountsRepository,
  ) {}

  @Get()
  @Render('console/new-draft')
  async showForm(@Query('ownerId') ownerId: unknown): Promise<object> {
    return { owners: await this.listActiveAccounts(), values: { ownerId } };
  }

  @Post()
  async createDraft(
    @CurrentAdministrator() administrator: Administrator,
    @Body() body: unknown,
    @Res() response: Response,
  ): Promise<void> {
    try {
      const id = await this.actions.createDraft(administrator.id, parseForm(draftFormSchema, body));
      await redirectAfterAction(response, `/admin/projects/${id}`, 'draftCreated');
    } catch (error) {
      response.render('console/new-draft', {
        ...handleFormError(error, response),
        owners: await this.listActiveAccounts(),
      });
    }
  }

  private async listActiveAccounts(): Promise<Account[]> {
    const accounts = await this.accounts.listApprovedAccounts();
    return accounts.filter(account => account.status === 'active');
  }
}
