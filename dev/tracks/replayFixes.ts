import { pick } from 'es-toolkit';
import type { LocationFix } from '../../mobile/src/device';
import { loadRouteSummary, type RouteDay } from '../../mobile/src/track/routeSummary';
import { FakeDevice } from '../fakes/FakeDevice';
import { launchRecorder } from './launchRecorder';

export interface ReplayResult {
  pointCount: number;
  lengthM: number;
  days: Pick<RouteDay, 'localDate' | 'pointCount' | 'lengthM' | 'gapLengthM'>[];
}

/** Records `fixes` with the app's recorder and SQLite. The device clock follows the fix times. */
export async function replayFixes(
  fixes: readonly LocationFix[],
  timeZone: string,
): Promise<ReplayResult> {
  const device = new FakeDevice({ timeZone, isFsyncEnabled: false });
  try {
    const { database, recorder, projectId } = await launchRecorder(device);
    await recorder.start(projectId);
    for (const fix of fixes) {
      device.clock.setTime(fix.timeMs);
      device.location.emitFix(fix);
      await device.waitUntilIdle();
    }
    await recorder.stop(projectId);
    const { days, total } = await loadRouteSummary(database, projectId);
    return {
      pointCount: total?.pointCount ?? 0,
      lengthM: total?.lengthM ?? 0,
      days: days.map(day => pick(day, ['localDate', 'pointCount', 'lengthM', 'gapLengthM'])),
    };
  } finally {
    await device.dispose();
  }
}
