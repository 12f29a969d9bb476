import type { Project, ProjectStatus } from './schemas/project';

const NEXT_STATUSES: Record<ProjectStatus, readonly ProjectStatus[]> = {
  draft: ['recording'],
  // `recording` to `recording` resumes a project that another device is recording.
  recording: ['recording', 'paused', 'ended'],
  paused: ['recording', 'ended'],
  ended: [],
};

export function canChangeStatus(currentStatus: ProjectStatus, nextStatus: ProjectStatus): boolean {
  return NEXT_STATUSES[currentStatus].includes(nextStatus);
}

/** Returns max(nowMs, previousUpdatedAt + 1 ms), so an edit wins even after the clock is set back. */
export function getNextUpdatedAt(previousUpdatedAt: string, nowMs: number): string {
  return new Date(Math.max(nowMs, Date.parse(previousUpdatedAt) + 1)).toISOString();
}

export function changeProjectStatus(
  project: Project,
  status: ProjectStatus,
  nowMs: number,
): Project {
  if (!canChangeStatus(project.status, status)) {
    throw new Error(
      `Project ${project.id} cannot change status from ${project.status} to ${status}`,
    );
  }
  const now = new Date(nowMs).toISOString();
  return {
    ...project,
    status,
    recordingStartedAt: project.recordingStartedAt ?? now,
    endedAt: status === 'ended' ? now : null,
    updatedAt: getNextUpdatedAt(project.updatedAt, nowMs),
  };
}
