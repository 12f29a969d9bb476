import {
  applyDecorators,
  createParamDecorator,
  UseFilters,
  UseGuards,
  UseInterceptors,
  type ExecutionContext,
} from '@nestjs/common';
import type { Response } from 'express';
import { PageController } from '../pages/page.decorators';
import { AdministratorGuard, AdministratorRoles } from './administrator.guard';
import type { Administrator, AdministratorRole } from './administrators/administrators.repository';
import { ConsoleLayoutInterceptor } from './console-layout.interceptor';
import { CsrfGuard } from './csrf.guard';
import { SignInRedirectFilter } from './sign-in-redirect.filter';

/** A controller whose routes need a console session with one of `roles`, and a CSRF token to write. */
export function ConsoleController(
  path: string,
  roles: readonly AdministratorRole[] = ['administrator'],
): ClassDecorator {
  return applyDecorators(
    PageController(path),
    AdministratorRoles(roles),
    UseGuards(AdministratorGuard, CsrfGuard),
    UseInterceptors(ConsoleLayoutInterceptor),
    UseFilters(SignInRedirectFilter),
  );
}

export const CurrentAdministrator = createParamDecorator(
  (_data: unknown, context: ExecutionContext): Administrator =>
    context.switchToHttp().getResponse<Response>().locals.administrator as Administrator,
);
