import { randomUUID } from 'node:crypto';
import { OAUTH_CLIENT_ID, OAUTH_REDIRECT_URI } from '@ovoo/core';
import { PasswordLinksService } from '../../src/users/password-links.service';
import { generateCredentials } from '../accounts/page-client';
import type { ConsoleContext } from '../accounts/use-console';
import { requireSuccess, type ApiClient } from '../api-client';
import {
  buildDeletionRequest,
  buildPhotoFields,
  buildPin,
  buildPoints,
  buildProject,
  buildTombstone,
  createJpeg,
  createPdf,
} from '../record-factories';
import { storeDocument, type StoredTour } from '../store-records';

/** A request that succeeds unless it is mutated. */
export interface RequestTemplate {
  parameters?: object;
  query?: object;
  json?: object;
  /** URL-encoded, or multipart together with `file`. */
  form?: object;
  file?: Buffer;
  fileName?: string;
}

export interface Fixture extends StoredTour {
  backend: ConsoleContext;
  client: ApiClient;
  administrator: { email: string; password: string };
}

type TemplateFactory = (fixture: Fixture) => RequestTemplate | Promise<RequestTemplate>;

const PAGE_QUERY = { ui_locales: 'mn', page: '1' };
const createPageTemplate = () => ({ query: PAGE_QUERY });
const createProjectTemplate = ({ project }) => ({ parameters: { id: project.id } });

function createAuthorizationTemplate({ backend }) {
  const { searchParams } = new URL(
    backend.oauth.getAuthorizationPath({ ui_locales: 'mn' }),
    backend.url,
  );
  return { query: Object.fromEntries(searchParams) };
}

async function createTokenTemplate({ backend, client }) {
  const { refreshToken } = await backend.createAccount();
  const codeFields = {
    code: client.account.id,
    code_verifier: 'a'.repeat(43),
    redirect_uri: OAUTH_REDIRECT_URI,
  };
  return {
    form: {
      ...codeFields,
      grant_type: 'refresh_token',
      client_id: OAUTH_CLIENT_ID,
      refresh_token: refreshToken,
    },
  };
}

async function createPasswordLinkTemplate({ backend }) {
  const account = await backend.createAccount();
  const links = backend.application.get(PasswordLinksService);
  const { url } = await backend.database.runTransaction(transaction =>
    links.issueLink(transaction, account),
  );
  return { query: Object.fromEntries(new URL(url).searchParams) };
}

async function createAccountTemplate({ backend }, approved = true) {
  const { id } = await backend.createAccount({ approved });
  return { parameters: { id }, form: { role: 'staff' } };
}

async function createRemovalTemplate({ client, project }) {
  return {
    parameters: { id: project.id, documentId: (await storeDocument(client, project.id)).id },
  };
}

async function createReviewTemplate({ client }) {
  const request = buildDeletionRequest([randomUUID()]);
  await requireSuccess(client.post('/deletion-requests', request));
  return { parameters: { id: request.id }, form: { confirmed: 'on' } };
}

function createProjectFilterTemplate({ client, project }) {
  const { name: search, status, startDate: fromDate, endDate: toDate } = project;
  return { query: { ...PAGE_QUERY, ownerId: client.account.id, search, status, fromDate, toDate } };
}

export const REQUEST_TEMPLATES: Record<string, TemplateFactory> = {
  'GET /health': createPageTemplate,
  'GET /me': createPageTemplate,
  'PATCH /me': () => ({ json: { locale: 'mn' } }),
  'POST /sync/projects': () => ({
    json: { projects: [buildProject(), buildTombstone(buildProject())] },
  }),
  'POST /sync/points': ({ project }) => ({ json: { points: buildPoints(project.id, 2) } }),
  'POST /sync/pins': ({ project }) => ({
    json: { pins: [buildPin(project.id), buildTombstone(buildPin(project.id))] },
  }),
  'GET /projects': createPageTemplate,
  'GET /projects/:id/points': fixture => ({
    ...createProjectTemplate(fixture),
    query: { cursor: fixture.points[0].id },
  }),
  'GET /projects/:id/pins': createProjectTemplate,
  'GET /projects/:id/documents': createProjectTemplate,
  'POST /projects/:id/documents': fixture => ({
    ...createProjectTemplate(fixture),
    form: { id: randomUUID(), title: 'Voucher' },
    file: createPdf(128),
    fileName: 'voucher.pdf',
  }),
  'POST /media': async ({ pin }) => ({
    form: buildPhotoFields(pin.id),
    file: await createJpeg(8, 8),
    fileName: 'photo.jpg',
  }),
  'GET /media/:remoteId': ({ document }) => ({ parameters: { remoteId: document.id } }),
  'DELETE /media/:remoteId': ({ pin }) => ({
    parameters: { remoteId: randomUUID() },
    query: { pinId: pin.id },
  }),
  'POST /deletion-requests': ({ project }) => ({ json: buildDeletionRequest([project.id]) }),
  'GET /deletion-requests': createPageTemplate,

  'GET /oauth/authorize': createAuthorizationTemplate,
  'POST /oauth/authorize': fixture => {
    const { email, password } = fixture.client.account;
    return { ...createAuthorizationTemplate(fixture), form: { email, password } };
  },
  'POST /oauth/token': createTokenTemplate,
  'POST /oauth/revoke': async ({ backend }) => ({
    form: { token: (await backend.createAccount()).refreshToken },
  }),
  'GET /account/register': createAuthorizationTemplate,
  'POST /account/register': fixture => {
    const credentials = generateCredentials();
    const form = { ...credentials, passwordConfirmation: credentials.password, displayName: 'Бат' };
    return { ...createAuthorizationTemplate(fixture), form };
  },
  'GET /account/registered': createAuthorizationTemplate,
  'GET /account/password': createPasswordLinkTemplate,
  'POST /account/password': async fixture => {
    const { password } = generateCredentials();
    return {
      ...(await createPasswordLinkTemplate(fixture)),
      form: { password, passwordConfirmation: password },
    };
  },
  'GET /account/password-changed': createPageTemplate,

  'GET /': createPageTemplate,
  'GET /admin': createPageTemplate,
  'GET /admin/*path': () => ({ parameters: { path: 'accounts' } }),
  'GET /admin/sign-in': () => ({ query: { returnPath: '/admin' } }),
  'POST /admin/sign-in': ({ administrator }) => ({
    query: { returnPath: '/admin' },
    form: administrator,
  }),
  'POST /admin/sign-out': createPageTemplate,
  'GET /admin/audit-log': () => ({ query: { ...PAGE_QUERY, action: 'signed_in' } }),
  'GET /admin/accounts': () => ({ query: { ...PAGE_QUERY, search: 'Бат', status: 'active' } }),
  'GET /admin/accounts/:id': createAccountTemplate,
  'GET /admin/accounts/:id/disable': createAccountTemplate,
  'GET /admin/accounts/:id/sign-out': createAccountTemplate,
  'POST /admin/accounts/:id/approve': fixture => createAccountTemplate(fixture, false),
  'POST /admin/accounts/:id/reject': fixture => createAccountTemplate(fixture, false),
  'POST /admin/accounts/:id/role': createAccountTemplate,
  'POST /admin/accounts/:id/disable': createAccountTemplate,
  'POST /admin/accounts/:id/enable': async fixture => {
    const template = await createAccountTemplate(fixture);
    await fixture.backend.office.submitForm(`/admin/accounts/${template.parameters.id}/disable`);
    return template;
  },
  'POST /admin/accounts/:id/sign-out': createAccountTemplate,
  'POST /admin/accounts/:id/password-link': createAccountTemplate,
  'GET /admin/projects': createProjectFilterTemplate,
  'GET /admin/projects.csv': createProjectFilterTemplate,
  'GET /admin/projects/new': ({ client }) => ({ query: { ownerId: client.account.id } }),
  'POST /admin/projects/new': ({ client, project: { name, startDate, endDate } }) => ({
    form: { ownerId: client.account.id, name, note: '', startDate, endDate },
  }),
  'GET /admin/projects/:id': createProjectTemplate,
  'POST /admin/projects/:id': fixture => ({
    ...createProjectTemplate(fixture),
    form: { title: '' },
    file: createPdf(128),
    fileName: '확정서.pdf',
  }),
  'GET /admin/projects/:id/documents/:documentId/remove': createRemovalTemplate,
  'POST /admin/projects/:id/documents/:documentId/remove': createRemovalTemplate,
  'GET /admin/deletion-requests': createPageTemplate,
  'GET /admin/deletion-requests/:id': createReviewTemplate,
  'POST /admin/deletion-requests/:id': createReviewTemplate,
};
