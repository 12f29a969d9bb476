import {
  Injectable,
  UnauthorizedException,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request, Response } from 'express';
import { PageError } from '../pages/page.error';
import {
  AdministratorsRepository,
  type AdministratorRole,
} from './administrators/administrators.repository';

export const AdministratorRoles = Reflector.createDecorator<readonly AdministratorRole[]>();

/** Reads the administrator on every request, so a password reset or a new role applies at once. */
@Injectable()
export class AdministratorGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly administrators: AdministratorsRepository,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const http = context.switchToHttp();
    const { administratorId, sessionVersion } = http.getRequest<Request>().session;
    const administrator =
      administratorId && (await this.administrators.findEnabledAdministrator(administratorId));
    if (!administrator || administrator.sessionVersion !== sessionVersion) {
      throw new UnauthorizedException();
    }
    if (!this.reflector.get(AdministratorRoles, context.getClass()).includes(administrator.role)) {
      throw new PageError(403, 'forbidden');
    }
    http.getResponse<Response>().locals.administrator = administrator;
    return true;
  }
}
