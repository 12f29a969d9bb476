import {
  Body,
  createParamDecorator,
  HttpCode,
  Post,
  Render,
  Res,
  type ExecutionContext,
} from '@nestjs/common';
import { idSchema } from '@ovoo/core';
import type { Response } from 'express';
import { requireFound } from '../../pages/page.error';
import type { Administrator } from '../administrators/administrators.repository';
import { ConsoleController } from '../console.decorators';
import { redirectAfterAction } from '../redirect-after-action';
import { RoleDto } from './accounts.dto';
import { AccountsService, type AccountCommand } from './accounts.service';

const Command = createParamDecorator(
  (_data: unknown, context: ExecutionContext): AccountCommand => {
    const { locals, req: request } = context.switchToHttp().getResponse<Response>();
    return {
      administratorId: (locals.administrator as Administrator).id,
      accountId: requireFound(idSchema.safeParse(request.params.id).data),
    };
  },
);

function getAccountPath(command: AccountCommand): string {
  return `/admin/accounts/${command.accountId}`;
}

@ConsoleController('admin/accounts/:id')
export class AccountActionsController {
  constructor(private readonly accounts: AccountsService) {}

  @Post('approve')
  async approveAccount(
    @Command() command: AccountCommand,
    @Body() { role }: RoleDto,
    @Res() response: Response,
  ): Promise<void> {
    await this.accounts.approveAccount(command, role);
    await redirectAfterAction(response, '/admin/accounts', 'accountApproved');
  }

  @Post('reject')
  async rejectAccount(
    @Command() command: AccountCommand,
    @Res() response: Response,
  ): Promise<void> {
    await this.accounts.rejectAccount(command);
    await redirectAfterAction(response, '/admin/accounts', 'accountRejected');
  }

  @Post('role')
  async changeRole(
    @Command() command: AccountCommand,
    @Body() { role }: RoleDto,
    @Res() response: Response,
  ): Promise<void> {
    await this.accounts.changeRole(command, role);
    await redirectAfterAction(response, getAccountPath(command), 'roleChanged');
  }

  @Post('disable')
  async disableAccount(
    @Command() command: AccountCommand,
    @Res() response: Response,
  ): Promise<void> {
    await this.accounts.disableAccount(command);
    await redirectAfterAction(response, getAccountPath(command), 'accountDisabled');
  }

  @Post('enable')
  async enableAccount(
    @Command() command: AccountCommand,
    @Res() response: Response,
  ): Promise<void> {
    await this.accounts.enableAccount(command);
    await redirectAfterAction(response, getAccountPath(command), 'accountEnabled');
  }

  @Post('sign-out')
  async signOutDevices(
    @Command() command: AccountCommand,
    @Res() response: Response,
  ): Promise<void> {
    await this.accounts.signOutDevices(command);
    await redirectAfterAction(response, getAccountPath(command), 'devicesSignedOut');
  }

  /** Renders without a redirect, so that the link is never stored in the session. */
  @Post('password-link')
  @HttpCode(200)
  @Render('console/password-link')
  async issuePasswordLink(@Command() command: AccountCommand): Promise<object> {
    return {
      account: await this.accounts.getAccount(command.accountId),
      link: await this.accounts.issuePasswordLink(command),
      languageLinks: null,
    };
  }
}
