import { randomUUID } from 'node:crypto';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { ApiClient } from '../../api-client';
import { buildDeletionRequest, buildPhotoFields } from '../../record-factories';
import type { TestAccount, TestBackend } from '../../start-test-backend';
import { storeTour, type StoredTour } from '../../store-records';

/** `owner` routes name a user's record; `staffOwner` routes also need the role staff. */
export type Access =
  'public' | 'user' | 'owner' | 'staffOwner' | 'documentManager' | 'administrator';

export interface RouteFixture extends StoredTour {
  account: TestAccount;
  deletionRequestId: string;
}

export interface RouteRule {
  access: Access;
  getBody?(fixture: RouteFixture): object;
  hasFile?: boolean;
  /** The account state in which the action applies, as an SQL assignment. */
  accountState?: string;
}

export const ROUTE_TABLE: Record<string, RouteRule> = {
  'GET /': { access: 'public' },
  'GET /health': { access: 'public' },
  'GET /api': { access: 'public' },
  'GET /api/': { access: 'public' },
  'GET /api/index.html': { access: 'public' },
  'GET /api/swagger-ui-init.js': { access: 'public' },
  'GET /api/api/swagger-ui-init.js': { access: 'public' },
  'GET /api/LICENSE': { access: 'public' },
  'GET /api-json': { access: 'public' },
  'GET /api-yaml': { access: 'public' },
  'GET /oauth/authorize': { access: 'public' },
  'POST /oauth/authorize': { access: 'public' },
  'POST /oauth/token': { access: 'public' },
  'POST /oauth/revoke': { access: 'public' },
  'GET /account/register': { access: 'public' },
  'POST /account/register': { access: 'public' },
  'GET /account/registered': { access: 'public' },
  'GET /account/password': { access: 'public' },
  'POST /account/password': { access: 'public' },
  'GET /account/password-changed': { access: 'public' },
  'GET /admin/sign-in': { access: 'public' },
  'POST /admin/sign-in': { access: 'public' },

  'GET /me': { access: 'user' },
  'PATCH /me': { access: 'user', getBody: () => ({ locale: 'mn' }) },
  'GET /projects': { access: 'user' },
  'GET /deletion-requests': { access: 'user' },
  'POST /deletion-requests': {
    access: 'owner',
    getBody: ({ project }) => buildDeletionRequest([project.id]),
  },
  'POST /sync/projects': { access: 'owner', getBody: ({ project }) => ({ projects: [project] }) },
  'POST /sync/points': { access: 'owner', getBody: ({ points }) => ({ points }) },
  'POST /sync/pins': { access: 'owner', getBody: ({ pin }) => ({ pins: [pin] }) },
  'GET /projects/:id/points': { access: 'owner' },
  'GET /projects/:id/pins': { access: 'owner' },
  'GET /projects/:id/documents': { access: 'owner' },
  'GET /media/:remoteId': { access: 'owner' },
  'POST /media': { access: 'owner', hasFile: true, getBody: ({ pin }) => buildPhotoFields(pin.id) },
  'DELETE /media/:remoteId': { access: 'staffOwner' },
  'POST /projects/:id/documents': {
    access: 'staffOwner',
    hasFile: true,
    getBody: () => ({ id: randomUUID(), title: '확정서' }),
  },

  'GET /admin': { access: 'documentManager' },
  'GET /admin/*path': { access: 'documentManager' },
  'POST /admin/sign-out': { access: 'documentManager' },
  'GET /admin/projects': { access: 'documentManager' },
  'GET /admin/projects.csv': { access: 'documentManager' },
  'GET /admin/projects/new': { access: 'documentManager' },
  'POST /admin/projects/new': {
    access: 'documentManager',
    getBody: ({ project, account }) => ({ ...project, ownerId: account.id }),
  },
  'GET /admin/projects/:id': { access: 'documentManager' },
  'POST /admin/projects/:id': { access: 'documentManager', hasFile: true },
  'GET /admin/projects/:id/documents/:documentId/remove': { access: 'documentManager' },
  'POST /admin/projects/:id/documents/:documentId/remove': { access: 'documentManager' },

  'GET /admin/accounts': { access: 'administrator' },
  'GET /admin/accounts/:id': { access: 'administrator' },
  'POST /admin/accounts/:id/approve': {
    access: 'administrator',
    accountState: 'approved = false',
    getBody: () => ({ role: 'guide' }),
  },
  'POST /admin/accounts/:id/reject': { access: 'administrator', accountState: 'approved = false' },
  'POST /admin/accounts/:id/role': { access: 'administrator', getBody: () => ({ role: 'guide' }) },
  'GET /admin/accounts/:id/disable': { access: 'administrator' },
  'POST /admin/accounts/:id/disable': { access: 'administrator' },
  'POST /admin/accounts/:id/enable': { access: 'administrator', accountState: 'disabled = true' },
  'GET /admin/accounts/:id/sign-out': { access: 'administrator' },
  'POST /admin/accounts/:id/sign-out': { access: 'administrator' },
  'POST /admin/accounts/:id/password-link': { access: 'administrator' },
  'GET /admin/deletion-requests': { access: 'administrator' },
  'GET /admin/deletion-requests/:id': { access: 'administrator' },
  'POST /admin/deletion-requests/:id': {
    access: 'administrator',
    getBody: () => ({ confirmed: 'on' }),
  },
  'GET /admin/audit-log': { access: 'administrator' },
};

export function listRoutes(...accessLevels: Access[]): string[] {
  return Object.keys(ROUTE_TABLE).filter(route => accessLevels.includes(ROUTE_TABLE[route].access));
}

export function listRegisteredRoutes(application: NestExpressApplication): string[] {
  const { router } = application.getHttpAdapter().getInstance();
  return router.stack.flatMap(
    ({ route }) => route?.stack.map(({ method }) => `${method.toUpperCase()} ${route.path}`) ?? [],
  );
}

export function getRoutePath(route: string, fixture: RouteFixture): string {
  return route
    .split(' ')[1]
    .replace('projects/:id', `projects/${fixture.project.id}`)
    .replace('accounts/:id', `accounts/${fixture.account.id}`)
    .replace('deletion-requests/:id', `deletion-requests/${fixture.deletionRequestId}`)
    .replace(/:remoteId|:documentId/, fixture.document.id);
}

/** Stores a staff account with one record of each kind. */
export async function storeRouteFixture(backend: TestBackend): Promise<RouteFixture> {
  const account = await backend.createAccount({ role: 'staff' });
  const client = new ApiClient(backend.url, account);
  const tour = await storeTour(client);
  const request = buildDeletionRequest([tour.project.id]);
  await client.post('/deletion-requests', request);
  return { ...tour, account, deletionRequestId: request.id };
}
