import { promisify } from 'node:util';
import {
  Body,
  Get,
  Ip,
  Post,
  Query,
  Redirect,
  Render,
  Res,
  UseFilters,
  UseGuards,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import type { SessionData } from 'express-session';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { handleFormError } from '../../pages/forms';
import { selectLocale } from '../../pages/page-locals.middleware';
import { PageController } from '../../pages/page.decorators';
import { AdministratorGuard, AdministratorRoles } from '../administrator.guard';
import { CurrentAdministrator } from '../console.decorators';
import { CsrfGuard } from '../csrf.guard';
import { redirectAfterAction } from '../redirect-after-action';
import { SignInRedirectFilter } from '../sign-in-redirect.filter';
import { ADMINISTRATOR_ROLES, type Administrator } from './administrators.repository';
import { ConsoleSessionsService } from './console-sessions.service';

class SignInQueryDto extends createZodDto(
  // The prefix keeps the redirect on this origin.
  z.object({ returnPath: z.string().startsWith('/admin').catch('/admin') }),
) {}

/** The new session has a new id and no CSRF token, which prevents session fixation. */
async function replaceSession(request: Request, data: Partial<SessionData> = {}): Promise<void> {
  const locale = selectLocale(request);
  await promisify(request.session.regenerate.bind(request.session))();
  Object.assign(request.session, { ...data, locale });
}

@PageController('')
@AdministratorRoles(ADMINISTRATOR_ROLES)
export class ConsoleSessionsController {
  constructor(private readonly sessions: ConsoleSessionsService) {}

  @Get()
  @Redirect('/admin', 303)
  openConsole(): void {}

  @Get('admin/sign-in')
  @UseGuards(CsrfGuard)
  @Render('console/sign-in')
  showForm(): Promise<void> {
    return this.sessions.deleteExpiredSessions();
  }

  @Post('admin/sign-in')
  @UseGuards(CsrfGuard)
  async startSession(
    @Query() { returnPath }: SignInQueryDto,
    @Body() body: unknown,
    @Ip() address: string,
    @Res() response: Response,
  ): Promise<void> {
    try {
      const { id, sessionVersion } = await this.sessions.authenticateAdministrator(body, address);
      await replaceSession(response.req, { administratorId: id, sessionVersion });
      await redirectAfterAction(response, returnPath);
    } catch (error) {
      response.render('console/sign-in', handleFormError(error, response));
    }
  }

  @Post('admin/sign-out')
  @UseGuards(AdministratorGuard, CsrfGuard)
  @UseFilters(SignInRedirectFilter)
  async endSession(
    @CurrentAdministrator() administrator: Administrator,
    @Res() response: Response,
  ): Promise<void> {
    await this.sessions.recordSignOut(administrator.id);
    await replaceSession(response.req);
    await redirectAfterAction(response, '/admin/sign-in');
  }
}
