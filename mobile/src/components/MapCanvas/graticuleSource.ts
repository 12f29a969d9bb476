import { clamp, range } from 'es-toolkit';
import type { MapSource } from '../../device';
import type { Theme } from '../../theme';
import { floorToScaleStep, getDegreesPerPixel, MAX_LATITUDE } from './projection';

const MAX_CELL_WIDTH_PX = 130;
/** Lines on each side of the center. They cover a phone's screen after a pan of its full height. */
const LINE_COUNT = 24;

export function getGraticuleStepDegrees(zoom: number): number {
  return floorToScaleStep(getDegreesPerPixel(zoom) * MAX_CELL_WIDTH_PX);
}

/**
 * Meridians and parallels, which make panning and zooming visible when no base map is loaded.
 * The center is at `columnIndex` and `rowIndex` times `stepDegrees`.
 */
export function createGraticuleSource(
  stepDegrees: number,
  columnIndex: number,
  rowIndex: number,
  { colors }: Theme,
): MapSource {
  const getVertex = (x: number, y: number): number[] => [
    clamp((columnIndex + x) * stepDegrees, -180, 180),
    clamp((rowIndex + y) * stepDegrees, -MAX_LATITUDE, MAX_LATITUDE),
  ];
  const coordinates = range(-LINE_COUNT, LINE_COUNT + 1).flatMap(offset => [
    [getVertex(offset, -LINE_COUNT), getVertex(offset, LINE_COUNT)],
    [getVertex(-LINE_COUNT, offset), getVertex(LINE_COUNT, offset)],
  ]);
  return {
    id: 'graticule',
    data: {
      type: 'FeatureCollection',
      features: [
        { type: 'Feature', properties: {}, geometry: { type: 'MultiLineString', coordinates } },
      ],
    },
    layers: [
      {
        id: 'graticule',
        type: 'line',
        paint: { 'line-color': colors.textSecondary, 'line-opacity': 0.1 },
      },
    ],
  };
}
