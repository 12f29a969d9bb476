import type { Position } from '@ovoo/core';
import type { MapLayer, MapSource } from '../../device';
import type { Theme } from '../../theme';
import type { RouteFeatures } from '../../track/routeGeometry';
import { createPointFeatures } from './pointFeatures';

export interface RouteEndpoint extends Position {
  kind: 'start' | 'end' | 'fix';
}

export function createRouteSource(
  id: 'route' | 'route-tail',
  data: RouteFeatures,
  { colors }: Theme,
): MapSource {
  const solidFilter = ['==', ['get', 'isGap'], false];
  return {
    id,
    data,
    layers: [
      {
        id: `${id}-gap`,
        type: 'line',
        filter: ['==', ['get', 'isGap'], true],
        paint: { 'line-color': colors.textSecondary, 'line-width': 2.5, 'line-dasharray': [2, 2] },
      },
      {
        id: `${id}-casing`,
        type: 'line',
        filter: solidFilter,
        // A round cap on the tail's casing would cover the end of the line that it continues.
        layout: { 'line-join': 'round', 'line-cap': 'butt' },
        paint: { 'line-color': colors.routeCasing, 'line-width': 8 },
      },
      {
        id: `${id}-line`,
        type: 'line',
        filter: solidFilter,
        layout: { 'line-join': 'round', 'line-cap': 'round' },
        paint: { 'line-color': colors.routeLine, 'line-width': 4.5 },
      },
    ],
  };
}

function createDotLayer(
  kind: RouteEndpoint['kind'],
  radiusPx: number,
  color: string,
  strokeColor: string,
): MapLayer {
  return {
    id: `route-${kind}`,
    type: 'circle',
    filter: ['==', ['get', 'kind'], kind],
    paint: {
      'circle-radius': radiusPx,
      'circle-color': color,
      'circle-stroke-color': strokeColor,
      'circle-stroke-width': 3,
    },
  };
}

export function createEndpointSource(
  endpoints: readonly RouteEndpoint[],
  { colors }: Theme,
): MapSource {
  const fixLayer = createDotLayer('fix', 7, colors.primary, colors.routeCasing);
  return {
    id: 'route-endpoints',
    data: createPointFeatures(endpoints),
    layers: [
      createDotLayer('start', 4.5, colors.routeCasing, colors.routeLine),
      createDotLayer('end', 5.5, colors.textPrimary, colors.routeCasing),
      {
        ...fixLayer,
        id: 'route-fix-halo',
        paint: { 'circle-radius': 24, 'circle-color': colors.routeLine, 'circle-opacity': 0.22 },
      },
      fixLayer,
    ],
  };
}
