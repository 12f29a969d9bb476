import {
  createParamDecorator,
  SetMetadata,
  type CustomDecorator,
  type ExecutionContext,
} from '@nestjs/common';
import type { User, UserRole } from '@ovoo/core';
import type { Request } from 'express';

export const IS_PUBLIC_KEY = 'isPublic';
export const USER_ROLES_KEY = 'userRoles';

export type AuthenticatedRequest = Request & { user: User };

/** Exempts a route from the bearer token, which every other route requires. */
export function Public(): CustomDecorator {
  return SetMetadata(IS_PUBLIC_KEY, true);
}

export function Roles(...roles: UserRole[]): CustomDecorator {
  return SetMetadata(USER_ROLES_KEY, roles);
}

export const CurrentUser = createParamDecorator(
  (_data: unknown, context: ExecutionContext): User =>
    context.switchToHttp().getRequest<AuthenticatedRequest>().user,
);
