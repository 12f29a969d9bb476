import type { Position } from '@ovoo/core';
import type { FeatureCollection, Point } from 'geojson';

/** The fields of a point other than its coordinates become the properties of its feature. */
export function createPointFeatures(points: readonly Position[]): FeatureCollection<Point> {
  return {
    type: 'FeatureCollection',
    features: points.map(({ lat, lng, ...properties }) => ({
      type: 'Feature',
      properties,
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  };
}
