import {
  applyDecorators,
  Controller,
  createParamDecorator,
  UseFilters,
  type ExecutionContext,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Locale } from '@ovoo/core';
import { Public } from '../auth/auth.decorators';
import { PageExceptionFilter } from './page-exception.filter';
import { selectLocale } from './page-locals.middleware';

/** A controller of HTML pages: it takes no bearer token and renders its errors as pages. */
export function PageController(path: string): ClassDecorator {
  return applyDecorators(
    Controller(path),
    Public(),
    UseFilters(PageExceptionFilter),
    ApiExcludeController(),
  );
}

export const PageLocale = createParamDecorator(
  (_data: unknown, context: ExecutionContext): Locale =>
    selectLocale(context.switchToHttp().getRequest()),
);
