import type { TrackPoint } from '@ovoo/core';
import { createTrackPoints } from '../../../dev/tracks/generateTour';
import { launchRecorder } from '../../../dev/tracks/launchRecorder';
import type { LocationFix } from '../../src/device';
import { appendTrackPoints, deleteTrack } from '../../src/track/trackStorage';
import { createTestDevice } from '../testResources';

/** Returns a database with one project, without sign-in or sync. */
export async function createTestTrack() {
  const device = createTestDevice();
  const statements: { rowCount: number }[] = [];
  const openDatabase = device.sqlite.openDatabase.bind(device.sqlite);
  device.sqlite.openDatabase = fileName => {
    const connection = openDatabase(fileName);
    return {
      ...connection,
      async execute(source, parameters) {
        const rows = await connection.execute(source, parameters);
        statements.push({ rowCount: rows.length });
        return rows;
      },
    };
  };
  const process = await launchRecorder(device);
  const { database, projectId } = process;
  const appendPoints = (points: TrackPoint[]) =>
    database.runTransaction(transaction => appendTrackPoints(transaction, projectId, points));
  return {
    ...process,
    device,
    appendPoints,
    async recordStatements(operation: () => Promise<unknown>) {
      statements.length = 0;
      await operation();
      return [...statements];
    },
    appendFixes: (fixes: LocationFix[]) => appendPoints(createTrackPoints(projectId, fixes)),
    deletePoints: () => database.runTransaction(transaction => deleteTrack(transaction, projectId)),
  };
}
