import { Body, Get, Ip, Post, Query, Render, Res } from '@nestjs/common';
import type { Locale } from '@ovoo/core';
import type { Response } from 'express';
import { handleFormError, parseForm } from '../pages/forms';
import { createQueryUrl } from '../pages/page-locals.middleware';
import { PageController, PageLocale } from '../pages/page.decorators';
import { registrationSchema } from '../security/credential.schemas';
import { ThrottleService } from '../security/throttle.service';
import { UsersService } from './users.service';

/** The query of an authorization request passes through these pages and back to the sign-in page. */
@PageController('account')
export class RegistrationController {
  constructor(
    private readonly users: UsersService,
    private readonly throttle: ThrottleService,
  ) {}

  @Get('register')
  @Render('hosted/register')
  showForm(): void {}

  @Post('register')
  async registerUser(
    @Body() body: unknown,
    @Query() query: object,
    @Ip() address: string,
    @PageLocale() locale: Locale,
    @Res() response: Response,
  ): Promise<void> {
    try {
      const form = parseForm(registrationSchema, body);
      await this.throttle.limitRegistration(address);
      await this.users.createUser({ ...form, locale });
      response.redirect(303, `/account/registered${createQueryUrl(query)}`);
    } catch (error) {
      response.render('hosted/register', handleFormError(error, response));
    }
  }

  @Get('registered')
  @Render('hosted/registered')
  showConfirmation(): void {}
}
