export const EARTH_RADIUS_M = 6_371_008.8;
export const GAP_THRESHOLD_MS = 120_000;
/** A shorter total of gaps is not reported as "not recorded". */
export const MIN_REPORTED_GAP_LENGTH_M = 100;

const MAX_SPEED_MPS = 60;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Position {
  lat: number;
  lng: number;
}

export interface TimedPosition extends Position {
  timeMs: number;
}

/** A `gap` is drawn dashed and counted; an `overspeed` segment is drawn dashed and not counted. */
export type SegmentKind = 'continuous' | 'gap' | 'overspeed';

export interface RouteLength {
  lengthM: number;
  /** The part of `lengthM` that lies in gaps. */
  gapLengthM: number;
}

export type SegmentVisitor = (
  from: TimedPosition,
  to: TimedPosition,
  kind: SegmentKind,
  distanceM: number,
) => void;

/** Returns the haversine distance. */
export function calculateDistanceM(from: Position, to: Position): number {
  const latitudeSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    latitudeSine * latitudeSine +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      longitudeSine *
      longitudeSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** `durationMs` is negative when the fix time moved backwards. */
export function classifySegment(distanceM: number, durationMs: number): SegmentKind {
  const elapsedMs = Math.abs(durationMs);
  if (distanceM > (MAX_SPEED_MPS * elapsedMs) / 1000) return 'overspeed';
  return elapsedMs > GAP_THRESHOLD_MS ? 'gap' : 'continuous';
}

export function getSegmentKind(from: TimedPosition, to: TimedPosition): SegmentKind {
  return classifySegment(calculateDistanceM(from, to), to.timeMs - from.timeMs);
}

/** `points` are consecutive kept points of one local date, in id order. */
export function calculateRouteLength(
  points: readonly TimedPosition[],
  visitSegment?: SegmentVisitor,
): RouteLength {
  let lengthM = 0;
  let gapLengthM = 0;
  let previousPoint: TimedPosition | undefined;
  for (const point of points) {
    if (previousPoint) {
      const distanceM = calculateDistanceM(previousPoint, point);
      const segmentKind = classifySegment(distanceM, point.timeMs - previousPoint.timeMs);
      if (segmentKind !== 'overspeed') lengthM += distanceM;
      if (segmentKind === 'gap') gapLengthM += distanceM;
      visitSegment?.(previousPoint, point, segmentKind, distanceM);
    }
    previousPoint = point;
  }
  return { lengthM, gapLengthM };
}

export function formatKilometers(lengthM: number): string {
  return (lengthM / 1000).toFixed(1);
}
