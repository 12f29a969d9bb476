import type { Project } from '@ovoo/core';
import type { ProjectListItem, ProjectQuery } from '../database/projectRepository';
import { baseApi, createQueryFn } from './baseApi';

/** SQLite applies no limit for a negative value. */
const NO_LIMIT = -1;

export const {
  useListProjectsQuery,
  useGetProjectQuery,
  useListProjectNamesQuery,
  useGetResumableProjectIdQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listProjects: build.query<ProjectListItem[], ProjectQuery>({
      queryFn: createQueryFn(({ projects }, query) => projects.listProjects(query)),
      providesTags: ['projects', 'pins', 'syncOps'],
    }),
    getProject: build.query<ProjectListItem | null, string>({
      queryFn: createQueryFn(({ projects }, projectId) => projects.findProject(projectId)),
      providesTags: ['projects', 'pins', 'syncOps'],
    }),
    listProjectNames: build.query<Pick<Project, 'id' | 'name' | 'status'>[], void>({
      queryFn: createQueryFn(({ projects }) => projects.listProjectNames()),
      providesTags: ['projects'],
    }),
    /** The newest paused project whose tour dates include `localDate`. */
    getResumableProjectId: build.query<string | null, string>({
      queryFn: createQueryFn(async ({ projects }, localDate) => {
        const pausedProjects = await projects.listProjects({ status: 'paused', limit: NO_LIMIT });
        const project = pausedProjects.find(
          ({ startDate, endDate }) => startDate <= localDate && localDate <= endDate,
        );
        return project?.id ?? null;
      }),
      providesTags: ['projects'],
    }),
  }),
});
