import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiError, type UserRole } from '@ovoo/core';
import type { Response } from 'express';
import { IS_PUBLIC_KEY, USER_ROLES_KEY, type AuthenticatedRequest } from './auth.decorators';
import { SessionsService } from './sessions.service';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** The global guard: a route needs an approved user's live session unless it is `@Public()`. */
@Injectable()
export class AccessTokenGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    if (this.reflector.getAllAndOverride<boolean>(IS_PUBLIC_KEY, targets)) return true;

    const http = context.switchToHttp();
    const request = http.getRequest<AuthenticatedRequest>();
    const accessToken = BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    const user = accessToken && (await this.sessions.findAccessTokenUser(accessToken));
    if (!user) {
      http.getResponse<Response>().set('WWW-Authenticate', 'Bearer');
      throw new ApiError('token_invalid', 'The access token is missing, expired or revoked');
    }
    request.user = user;
    if (!user.approved) throw new ApiError('account_not_approved', 'The account is not approved');

    const roles = this.reflector.getAllAndOverride<UserRole[] | undefined>(USER_ROLES_KEY, targets);
    if (roles && !roles.includes(user.role)) {
      throw new ApiError('role_forbidden', `The route requires the role ${roles.join(' or ')}`);
    }
    return true;
  }
}
