import type { Project } from '@ovoo/core';
import type { ProjectListItem, ProjectQuery } from '../database/projectRepository';
import { baseApi, createQueryFn } from './baseApi';

export const { useListProjectsQuery, useGetProjectQuery, useListProjectNamesQuery } =
  baseApi.injectEndpoints({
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
    }),
  });
