import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import type { Observable } from 'rxjs';
import { selectLocale } from '../pages/page-locals.middleware';
import { AccountsRepository } from './accounts/accounts.repository';

/** Supplies what the console's layout shows on every page. */
@Injectable()
export class ConsoleLayoutInterceptor implements NestInterceptor {
  constructor(private readonly accounts: AccountsRepository) {}

  async intercept(context: ExecutionContext, next: CallHandler): Promise<Observable<unknown>> {
    const http = context.switchToHttp();
    const request = http.getRequest<Request>();
    Object.assign(http.getResponse<Response>().locals, {
      pendingCounts: await this.accounts.countPendingTasks(),
      flashKey: request.session.flashKey,
    });
    delete request.session.flashKey;
    request.session.locale = selectLocale(request);
    return next.handle();
  }
}
