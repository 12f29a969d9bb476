import {
  ERROR_STATUS_CODES,
  documentListSchema,
  pinListSchema,
  pointPageSchema,
  projectListSchema,
  type ErrorCode,
} from '@ovoo/core';
import { requireSuccess, type ApiClient, type ApiResponse } from '../../backend/test/api-client';
import type { AccountOptions } from '../../backend/test/start-test-backend';

export interface ContractAccount {
  id: string;
  email: string;
  password: string;
  accessToken: string;
  refreshToken: string;
}

/** What the suite needs from an implementation of the API, beyond its HTTP routes. */
export interface ContractServer {
  url: string;
  createAccount(options?: AccountOptions): Promise<ContractAccount>;
  disableAccount(userId: string): Promise<void>;
  completeDeletionRequests(userId: string): Promise<void>;
  dispose(): Promise<void>;
}

/** `staff` and `guide` are two accounts that are new for each test. */
export interface ContractContext {
  server: ContractServer;
  staff: ApiClient;
  guide: ApiClient;
}

export function expectError(
  response: ApiResponse,
  code: ErrorCode,
  { field = '', recordIds }: { field?: string; recordIds?: string[] } = {},
) {
  const statusCode = ERROR_STATUS_CODES[code];
  expect(response.body).toMatchObject({
    statusCode,
    code,
    message: expect.stringContaining(field),
    ...(recordIds && { recordIds }),
  });
  expect(response.status).toBe(statusCode);
}

export async function listProjects(client: ApiClient) {
  const body = await requireSuccess(client.get('/projects'));
  projectListSchema.parse(body);
  return body.projects;
}

export async function getContentRevision(client: ApiClient) {
  const [project] = await listProjects(client);
  return project.contentRevision;
}

/** Validates the three lists and returns them unparsed, so that a leaked field stays visible. */
export async function getContent(client: ApiClient, projectId: string) {
  const schemas = { points: pointPageSchema, pins: pinListSchema, documents: documentListSchema };
  const content = {};
  for (const [resource, schema] of Object.entries(schemas)) {
    const body = await requireSuccess(client.get(`/projects/${projectId}/${resource}`));
    schema.parse(body);
    Object.assign(content, body);
  }
  return content;
}

export async function syncProjects(client: ApiClient, ...projects: unknown[]) {
  return (await requireSuccess(client.post('/sync/projects', { projects }))).projects;
}

export async function syncPins(client: ApiClient, ...pins: unknown[]) {
  return (await requireSuccess(client.post('/sync/pins', { pins }))).pins;
}

export async function syncPoints(client: ApiClient, points: unknown[]) {
  return (await requireSuccess(client.post('/sync/points', { points }))).insertedCount;
}
