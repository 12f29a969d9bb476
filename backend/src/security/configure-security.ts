import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler } from 'express';
import helmet, { contentSecurityPolicy } from 'helmet';
import { Configuration } from '../config/configuration';

const SELF = "'self'";
const NONE = "'none'";

function createContentSecurityPolicy(overrides: Record<string, string[]> = {}): RequestHandler {
  return contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: [NONE],
      baseUri: [NONE],
      frameAncestors: [NONE],
      formAction: [SELF],
      scriptSrc: [SELF],
      styleSrc: [SELF],
      fontSrc: [SELF],
      imgSrc: [SELF],
      ...overrides,
    },
  });
}

/** A URI with a custom scheme has no origin, so its source expression is the scheme. */
function getSourceExpression(redirectUri: string): string {
  const { origin, protocol } = new URL(redirectUri);
  return origin === 'null' ? protocol : origin;
}

export function isServedOverHttps(configuration: Configuration): boolean {
  return configuration.publicUrl.startsWith('https:');
}

export function configureSecurity(application: NestExpressApplication): void {
  const configuration = application.get(Configuration);
  application.use(
    helmet({
      contentSecurityPolicy: false,
      strictTransportSecurity: isServedOverHttps(configuration),
      xFrameOptions: { action: 'deny' },
    }),
    createContentSecurityPolicy(),
  );
  // Browsers apply form-action to the redirect that follows the sign-in form.
  application.use(
    '/oauth/authorize',
    createContentSecurityPolicy({
      formAction: [SELF, ...new Set(configuration.oauthRedirectUris.map(getSourceExpression))],
    }),
  );
  // Swagger UI uses inline styles and data: images, and sends requests to the API.
  application.use(
    '/api',
    createContentSecurityPolicy({
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:'],
      connectSrc: [SELF],
    }),
  );
}
