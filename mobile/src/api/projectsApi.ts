import {
  projectBatchSchema,
  projectListSchema,
  type ListedProject,
  type ProjectVersion,
} from '@ovoo/core';
import type { ApiTransport } from './ApiTransport';
import { LIST_TIMEOUT_MS } from './timeouts';

export interface ProjectsApi {
  /** Resolves to the stored versions. */
  pushProjects(
    projects: readonly ProjectVersion[],
    signal?: AbortSignal,
  ): Promise<ProjectVersion[]>;
  listProjects(signal?: AbortSignal): Promise<ListedProject[]>;
}

export function createProjectsApi(transport: ApiTransport): ProjectsApi {
  return {
    async pushProjects(projects, signal) {
      const response = await transport.requestJson(
        { method: 'POST', path: '/sync/projects', body: { projects }, isCompressed: true, signal },
        projectBatchSchema,
      );
      return response.projects;
    },
    async listProjects(signal) {
      const response = await transport.requestJson(
        { method: 'GET', path: '/projects', timeoutMs: LIST_TIMEOUT_MS, signal },
        projectListSchema,
      );
      return response.projects;
    },
  };
}
