import type { Position } from '@ovoo/core';

export function convertToCoordinates({ lat, lng }: Position): [number, number] {
  return [lng, lat];
}

export function convertToPosition([lng = NaN, lat = NaN]: readonly number[]): Position {
  return { lat, lng };
}
