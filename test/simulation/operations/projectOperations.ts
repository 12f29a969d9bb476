import fc from 'fast-check';
import { applyEdit } from '../ReferenceModel';
import {
  createRecord,
  defineDeletion,
  defineUserOperation,
  recordIndex,
  selectRecord,
  writeVersion,
} from './defineOperation';

export const createProject = defineUserOperation(4, {}, context => {
  const { simulation, phone, now } = context;
  const name = `Говь ${simulation.getNextSequenceNumber()}`;
  const fields = { name, note: null, startDate: '2026-09-01', endDate: '2026-09-09' };
  const lifecycle = { status: 'draft', recordingStartedAt: null, endedAt: null } as const;
  const project = { ...fields, ...lifecycle, createdAt: now, updatedAt: now };
  return createRecord(context, 'projects', project, () => phone.createProject(fields));
});

export const editProject = defineUserOperation(
  6,
  {
    index: recordIndex,
    note: fc.constantFrom(null, '단체 12명'),
    endDate: fc.constantFrom('2026-09-09', '2026-09-12'),
  },
  async (context, { index, note, endDate }) => {
    const { simulation, phone, replica, now } = context;
    const base = selectRecord(replica.listRecords('projects'), index);
    if (!base) return;
    const name = `고비 ${simulation.getNextSequenceNumber()}`;
    const fields = { name, note, startDate: base.startDate, endDate };
    const version = applyEdit(base, base.status === 'ended' ? { name, note } : fields, now);
    await writeVersion(context, 'projects', version, () =>
      phone.user.projects.updateProject(base.id, fields),
    );
  },
);

export const deleteProject = defineDeletion(1, 'projects', (phone, { id }) =>
  phone.user.projects.deleteProject(id),
);

export const openProject = defineUserOperation(
  4,
  { index: recordIndex },
  async ({ phone, replica }, { index }) => {
    const project = selectRecord(replica.listRecords('projects'), index);
    if (project) await phone.runAction(() => void phone.user.sync.openProject(project.id));
  },
);

export const requestDeletion = defineUserOperation(1, {}, context => {
  const { phone, replica, now } = context;
  const projectIds = replica.listRecords('projects').map(project => project.id);
  return createRecord(context, 'deletionRequests', { requestedAt: now }, () =>
    phone.user.deletionRequests.requestDeletion(projectIds),
  );
});
