import { Body, Get, Ip, Post, Query, Render, Res } from '@nestjs/common';
import type { Response } from 'express';
import { handleFormError } from '../pages/forms';
import { PageController } from '../pages/page.decorators';
import { CredentialsService } from '../security/credentials.service';
import { UsersRepository } from '../users/users.repository';
import { OAuthService } from './oauth.service';

/**
 * Sets no cookie, so a shared phone remembers no sign-in. The form needs no CSRF token: PKCE binds
 * the authorization code to the app that started the request.
 */
@PageController('oauth/authorize')
export class SignInController {
  constructor(
    private readonly oauth: OAuthService,
    private readonly credentials: CredentialsService,
    private readonly users: UsersRepository,
  ) {}

  @Get()
  @Render('hosted/sign-in')
  showForm(@Query() query: unknown): void {
    this.oauth.parseAuthorizationRequest(query);
  }

  @Post()
  async authenticateUser(
    @Query() query: unknown,
    @Body() body: unknown,
    @Ip() address: string,
    @Res() response: Response,
  ): Promise<void> {
    const authorizationRequest = this.oauth.parseAuthorizationRequest(query);
    try {
      const userId = await this.credentials.authenticateForm(this.users, body, address);
      response.redirect(303, await this.oauth.authorizeUser(userId, authorizationRequest));
    } catch (error) {
      response.render('hosted/sign-in', handleFormError(error, response));
    }
  }
}
