import { getSegmentKind, type TimedPosition, type TrackPoint } from '@ovoo/core';
import { sumBy } from 'es-toolkit';
import type { TrackDay } from '../database/trackDayRepository';
import { listTrackPoints } from '../database/trackPointRepository';
import type { ChunkWriter, ExportContext } from './exportContext';
import {
  formatGpxHeader,
  formatTrackPoint,
  formatTrackStart,
  formatWaypoint,
  GPX_FOOTER,
  SEGMENT_SEPARATOR,
  TRACK_END,
} from './gpxElements';

/** Bounds the memory, and the time for which one page delays a tap or the write of a fix. */
const PAGE_POINT_COUNT = 2_000;

/** Returns a formatter for the consecutive pages of one day. */
export function createPageFormatter(): (points: readonly TrackPoint[]) => string {
  let previousPosition: TimedPosition | undefined;
  return points =>
    points
      .map(point => {
        const position = { lat: point.lat, lng: point.lng, timeMs: Date.parse(point.recordedAt) };
        const isAfterGap =
          previousPosition && getSegmentKind(previousPosition, position) !== 'continuous';
        previousPosition = position;
        return (isAfterGap ? SEGMENT_SEPARATOR : '') + formatTrackPoint(point);
      })
      .join('');
}

/** Points that are recorded after `day` was read are outside its id range. */
function readPage(
  { sql, project }: ExportContext,
  day: TrackDay,
  afterId?: string,
): Promise<TrackPoint[]> {
  return listTrackPoints(sql, project.id, {
    afterId,
    firstId: day.firstPointId,
    lastId: day.lastPointId,
    localDate: day.localDate,
    limit: PAGE_POINT_COUNT,
  });
}

/** Writes GPX 1.1: the pins as waypoints, then one track per day with a segment between gaps. */
export async function writeGpx(context: ExportContext, writeChunk: ChunkWriter): Promise<void> {
  const { project, days, pins, locale } = context;
  const totalCount = sumBy(days, day => day.pointCount);
  let writtenCount = 0;
  const writeTrackText = (text: string): Promise<void> =>
    writeChunk(text, Math.min(1, writtenCount / totalCount));

  await writeChunk(
    formatGpxHeader(project) + pins.map(pin => formatWaypoint(pin, locale)).join(''),
    0,
  );
  for (const day of days) {
    await writeTrackText(formatTrackStart(`${project.name} ${day.localDate}`));
    const formatPage = createPageFormatter();
    let points = await readPage(context, day);
    while (points.length > 0) {
      writtenCount += points.length;
      await writeTrackText(formatPage(points));
      points = await readPage(context, day, points[points.length - 1]?.id);
    }
    await writeTrackText(TRACK_END);
  }
  await writeChunk(GPX_FOOTER, 1);
}
