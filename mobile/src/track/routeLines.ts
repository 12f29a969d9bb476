import { EARTH_RADIUS_M } from '@ovoo/core';
import { sumBy } from 'es-toolkit';
import simplify from 'simplify-js';

const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export type Vertex = [lng: number, lat: number];

export interface RouteLine {
  /** True for gaps and for segments over the speed limit. Both are drawn dashed. */
  isGap: boolean;
  vertices: Vertex[];
}

interface ProjectedVertex {
  x: number;
  y: number;
  vertex: Vertex;
}

/** Equirectangular projection in degrees of latitude, true to scale at the first vertex. */
function projectVertices(vertices: readonly Vertex[]): ProjectedVertex[] {
  const longitudeScale = Math.cos(((vertices[0]?.[1] ?? 0) * Math.PI) / 180);
  return vertices.map(vertex => ({ x: vertex[0] * longitudeScale, y: vertex[1], vertex }));
}

export function countVertices(lines: readonly RouteLine[]): number {
  return sumBy(lines, line => line.vertices.length);
}

/** Douglas-Peucker: every removed vertex is within `toleranceM` of the result. */
export function simplifyLines(lines: readonly RouteLine[], toleranceM: number): RouteLine[] {
  return lines.map(({ isGap, vertices }) => {
    const retained = simplify(projectVertices(vertices), toleranceM / METERS_PER_DEGREE, true);
    return { isGap, vertices: (retained as ProjectedVertex[]).map(({ vertex }) => vertex) };
  });
}

function areConnected(previous: RouteLine, next: RouteLine): boolean {
  const end = previous.vertices[previous.vertices.length - 1];
  const start = next.vertices[0];
  return end?.[0] === start?.[0] && end?.[1] === start?.[1];
}

/** Appends a line to the preceding one if they are connected and `canJoin` accepts them. */
export function joinLines(
  lines: readonly RouteLine[],
  canJoin = (previous: RouteLine, next: RouteLine): boolean => previous.isGap === next.isGap,
): RouteLine[] {
  const joinedLines: RouteLine[] = [];
  let previous: RouteLine | undefined;
  for (const line of lines) {
    if (previous && areConnected(previous, line) && canJoin(previous, line)) {
      const { vertices } = previous;
      vertices.pop();
      line.vertices.forEach(vertex => vertices.push(vertex));
    } else {
      previous = { isGap: line.isGap, vertices: line.vertices.slice() };
      joinedLines.push(previous);
    }
  }
  return joinedLines;
}

function isWithinRadius(line: RouteLine, radiusM: number): boolean {
  const [start, ...others] = projectVertices(line.vertices);
  const radius = radiusM / METERS_PER_DEGREE;
  return !start || others.every(({ x, y }) => Math.hypot(x - start.x, y - start.y) <= radius);
}

/** Simplifies with a tolerance that doubles from `toleranceM` until `maxVertexCount` holds. */
export function limitVertexCount(
  lines: RouteLine[],
  maxVertexCount: number,
  toleranceM: number,
): RouteLine[] {
  if (countVertices(lines) <= maxVertexCount) return lines;
  // Simplification keeps two vertices per line, so too many lines must first be merged.
  const mergedLines =
    lines.length * 4 <= maxVertexCount
      ? lines
      : joinLines(
          lines,
          (previous, next) => previous.isGap === next.isGap || isWithinRadius(next, toleranceM),
        ).filter(line => !isWithinRadius(line, toleranceM));
  return limitVertexCount(simplifyLines(mergedLines, toleranceM), maxVertexCount, toleranceM * 2);
}
