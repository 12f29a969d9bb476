import { Get, Res } from '@nestjs/common';
import type { Response } from 'express';
import { PageError } from '../pages/page.error';
import {
  ADMINISTRATOR_ROLES,
  type Administrator,
} from './administrators/administrators.repository';
import { ConsoleController, CurrentAdministrator } from './console.decorators';
import { redirectAfterAction } from './redirect-after-action';

@ConsoleController('admin', ADMINISTRATOR_ROLES)
export class ConsoleHomeController {
  @Get()
  openFirstSection(
    @CurrentAdministrator() { role }: Administrator,
    @Res() response: Response,
  ): Promise<void> {
    return redirectAfterAction(
      response,
      role === 'administrator' ? '/admin/accounts' : '/admin/projects',
    );
  }

  @Get('*path')
  rejectUnknownPath(): never {
    throw new PageError(404, 'notFound');
  }
}
