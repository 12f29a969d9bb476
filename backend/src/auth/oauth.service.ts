import type { IncomingHttpHeaders } from 'node:http';
import { Injectable } from '@nestjs/common';
import OAuth2Server, { Request, Response } from '@node-oauth/oauth2-server';
import type { TokenResponse } from '@ovoo/core';
import { Configuration } from '../config/configuration';
import { PageError } from '../pages/page.error';
import {
  authorizationRequestSchema,
  type AuthorizationRequest,
  type TokenRequestDto,
} from './dto/oauth.dto';
import { OAuthModel, type GrantSubject, type IssuedToken } from './oauth.model';

/** The library wraps the model's errors, which would turn a database outage into a generic error. */
function throwUnwrappedError(error: OAuth2Server.OAuthError): never {
  throw error.inner ?? error;
}

@Injectable()
export class OAuthService {
  private readonly server: OAuth2Server;

  constructor(
    private readonly configuration: Configuration,
    model: OAuthModel,
  ) {
    this.server = new OAuth2Server({
      model,
      requirePKCE: true,
      allowEmptyState: true,
    });
  }

  parseAuthorizationRequest(query: unknown): AuthorizationRequest {
    const { data: request } = authorizationRequestSchema.safeParse(query);
    if (!request || !this.configuration.oauthRedirectUris.includes(request.redirect_uri)) {
      throw new PageError(400, 'invalidAuthorizationRequest');
    }
    return request;
  }

  /** Returns the redirect URI with the authorization code. */
  async authorizeUser(userId: string, query: AuthorizationRequest): Promise<string> {
    const response = new Response();
    await this.server
      .authorize(new Request({ method: 'GET', headers: {}, query }), response, {
        authenticateHandler: { handle: (): GrantSubject => ({ userId }) },
      })
      .catch(throwUnwrappedError);
    return response.get('Location') as string;
  }

  async exchangeGrant(headers: IncomingHttpHeaders, body: TokenRequestDto): Promise<TokenResponse> {
    const token = await this.server
      .token(new Request({ method: 'POST', headers, query: {}, body }), new Response(), {
        // The app is a public client, so no grant type takes a client secret.
        requireClientAuthentication: { [body.grant_type]: false },
      })
      .catch(throwUnwrappedError);
    return (token as IssuedToken).tokenResponse;
  }
}
