import { ApiClient } from '../../backend/test/api-client';
import type { ContractContext, ContractServer } from './contractContext';
import { describeDeletionRequests } from './resources/deletionRequests';
import { describeDocuments } from './resources/documents';
import { describeErrors } from './resources/errors';
import { describeMediaDeletion } from './resources/mediaDeletion';
import { describePhotos } from './resources/photos';
import { describePins } from './resources/pins';
import { describePoints } from './resources/points';
import { describeProjectDeletion } from './resources/projectDeletion';
import { describeProjects } from './resources/projects';
import { describeSession } from './resources/session';

export function describeContract(startServer: () => Promise<ContractServer>) {
  const context = {} as ContractContext;

  beforeAll(async () => {
    context.server = await startServer();
  });
  beforeEach(async () => {
    const { server } = context;
    context.staff = new ApiClient(server.url, await server.createAccount({ role: 'staff' }));
    context.guide = new ApiClient(server.url, await server.createAccount({ role: 'guide' }));
  });
  afterAll(() => context.server.dispose());

  describe('session', () => describeSession(context));
  describe('errors', () => describeErrors(context));
  describe('projects', () => describeProjects(context));
  describe('project deletion', () => describeProjectDeletion(context));
  describe('points', () => describePoints(context));
  describe('pins', () => describePins(context));
  describe('photos', () => describePhotos(context));
  describe('documents', () => describeDocuments(context));
  describe('media deletion', () => describeMediaDeletion(context));
  describe('deletion requests', () => describeDeletionRequests(context));
}
