import { Body, Get, Ip, Post, Query, Render, Res } from '@nestjs/common';
import type { Locale } from '@ovoo/core';
import type { Response } from 'express';
import { handleFormError, parseForm } from '../pages/forms';
import { PageController, PageLocale } from '../pages/page.decorators';
import { newPasswordSchema } from '../security/credential.schemas';
import { PasswordLinkDto } from './dto/password-link.dto';
import { PasswordLinksService } from './password-links.service';

@PageController('account')
export class PasswordLinksController {
  constructor(private readonly passwordLinks: PasswordLinksService) {}

  @Get('password')
  @Render('hosted/set-password')
  showForm(@Query() { token }: PasswordLinkDto): Promise<object> {
    return this.passwordLinks.getAccount(token);
  }

  @Post('password')
  async setPassword(
    @Query() { token }: PasswordLinkDto,
    @Body() body: unknown,
    @Ip() address: string,
    @PageLocale() locale: Locale,
    @Res() response: Response,
  ): Promise<void> {
    const account = await this.passwordLinks.getAccount(token);
    try {
      const { password } = parseForm(newPasswordSchema, body);
      await this.passwordLinks.setPassword(token, password, address);
      response.redirect(303, `/account/password-changed?ui_locales=${locale}`);
    } catch (error) {
      response.render('hosted/set-password', { ...account, ...handleFormError(error, response) });
    }
  }

  @Get('password-changed')
  @Render('hosted/password-changed')
  showConfirmation(): void {}
}
