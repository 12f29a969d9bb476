import type { IncomingHttpHeaders } from 'node:http';
import { Body, Controller, Headers, HttpCode, Post, UseFilters } from '@nestjs/common';
import {
  ApiBadRequestResponse,
  ApiConsumes,
  ApiOkResponse,
  ApiOperation,
  ApiTags,
} from '@nestjs/swagger';
import type { TokenResponse } from '@ovoo/core';
import { Public } from './auth.decorators';
import {
  OAuthErrorDto,
  RevocationRequestDto,
  TokenRequestDto,
  TokenResponseDto,
} from './dto/oauth.dto';
import { OAuthExceptionFilter } from './oauth-exception.filter';
import { OAuthService } from './oauth.service';
import { SessionsService } from './sessions.service';

@ApiTags('oauth')
@ApiConsumes('application/x-www-form-urlencoded')
@ApiBadRequestResponse({ type: OAuthErrorDto })
@Public()
@UseFilters(OAuthExceptionFilter)
@Controller('oauth')
export class TokensController {
  constructor(
    private readonly oauth: OAuthService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('token')
  @HttpCode(200)
  @ApiOperation({ summary: 'Exchange an authorization code or a refresh token for new tokens' })
  @ApiOkResponse({ type: TokenResponseDto })
  exchangeGrant(
    @Headers() headers: IncomingHttpHeaders,
    @Body() body: TokenRequestDto,
  ): Promise<TokenResponse> {
    return this.oauth.exchangeGrant(headers, body);
  }

  @Post('revoke')
  @HttpCode(200)
  @ApiOperation({ summary: 'Sign out: revoke the session of a refresh token or an access token' })
  @ApiOkResponse({ description: 'The session is revoked, or the token was not valid.' })
  async revokeSession(@Body() body: RevocationRequestDto): Promise<object> {
    await this.sessions.revokeSession(body.token);
    return {};
  }
}
