import { keyBy, round } from 'es-toolkit';
import fc from 'fast-check';
import { applyStatus, type ModelProject } from '../ReferenceModel';
import {
  defineOperation,
  defineUserOperation,
  recordIndex,
  selectRecord,
  writeVersion,
  type UserContext,
} from './defineOperation';

const FIX_INTERVAL_MS = 30_000;
const ULAANBAATAR_OFFSET_MS = 8 * 3_600_000;
const RECORDER_COMMANDS = { recording: 'start', paused: 'pause', ended: 'stop' } as const;

async function changeStatus(
  context: UserContext,
  base: ModelProject,
  status: keyof typeof RECORDER_COMMANDS,
) {
  const { phone, replica, now } = context;
  const runCommand = () => phone.user.recorder[RECORDER_COMMANDS[status]](base.id);
  if (!(await writeVersion(context, 'projects', applyStatus(base, status, now), runCommand)))
    return;
  if (status === 'recording') replica.expectedRecordingId = base.id;
  else if (replica.expectedRecordingId === base.id) replica.expectedRecordingId = null;
}

function defineStatusChange(
  weight: number,
  fromStatuses: ModelProject['status'][],
  status: keyof typeof RECORDER_COMMANDS,
) {
  return defineUserOperation(weight, { index: recordIndex }, async (context, { index }) => {
    const { replica } = context;
    if (status === 'recording' && replica.getStoredRecordingId() !== null) return;
    const projects = replica
      .listRecords('projects')
      .filter(project => fromStatuses.includes(project.status));
    const project = selectRecord(projects, index);
    if (project) await changeStatus(context, project, status);
  });
}

export const startRecording = defineStatusChange(10, ['draft', 'paused', 'recording'], 'recording');
export const pauseRecording = defineStatusChange(3, ['recording'], 'paused');
export const stopRecording = defineStatusChange(2, ['recording', 'paused'], 'ended');

/** Both phones follow one walk due north at 1.1 m/s, so every fix continues every route. */
function createFix(timeMs: number) {
  const lat = round(43 + (timeMs - Date.parse('2026-09-01')) / 1e8, 7);
  const localDate = new Date(timeMs + ULAANBAATAR_OFFSET_MS).toISOString().slice(0, 10);
  return { lat, localDate, recordedAt: new Date(timeMs).toISOString() };
}

/** Emits `burstCount` bursts of fixes, `intervalMs` apart. A large burst fills several batches. */
export const emitFixes = defineOperation(
  12,
  {
    intervalMs: fc.constantFrom(1_000, 1_000, 45_000),
    burstCount: fc.integer({ min: 2, max: 6 }),
    burstSize: fc.oneof(
      { weight: 30, arbitrary: fc.constant(1) },
      { weight: 1, arbitrary: fc.constant(180) },
    ),
  },
  async ({ simulation, phone }, { intervalMs, burstCount, burstSize }) => {
    const { device, expectedReplica: replica } = phone;
    const projectId = replica?.expectedRecordingId;
    const fixes: ReturnType<typeof createFix>[] = [];
    let requiredCount = 0;
    for (let burstIndex = 0; burstIndex < burstCount; burstIndex++) {
      await device.advanceTime(intervalMs);
      for (let fixIndex = 0; fixIndex < burstSize; fixIndex++) {
        const timeMs = (simulation.gpsTimeMs += FIX_INTERVAL_MS);
        const fix = createFix(timeMs);
        if (device.location.watcherCount > 0) fixes.push(fix);
        device.location.emitFix({ lat: fix.lat, timeMs });
      }
      await device.waitUntilIdle();
      // A fix can be lost only to a kill during its own write, or if no second fix confirms it.
      if (device.process && fixes.length > 1) requiredCount = fixes.length;
    }

    if (!projectId || !replica.findRecord('projects', { id: projectId })) return;
    const storedPoints = keyBy(replica.listRecords('points'), point => point.recordedAt);
    for (const [index, fix] of fixes.entries()) {
      const id = storedPoints[fix.recordedAt]?.id;
      if (id) replica.user.model.addVersion('points', { ...fix, id, projectId });
      else if (index < requiredCount)
        throw new Error(`The fix at ${fix.recordedAt} was not stored`);
    }
  },
);
