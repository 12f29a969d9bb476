import { calculateDistanceM, type Position } from '@ovoo/core';
import { sortBy } from 'es-toolkit';
import { getMetersPerPixel } from '../../components/MapCanvas';
import type { PinMarker } from '../../database/pinRepository';

/** Markers closer than this cannot be tapped separately. */
const OVERLAP_DISTANCE_PX = 20;

/** A cluster feature has only its position and size, so its members are the nearest pins. */
export function findNearestPins(
  pins: readonly PinMarker[],
  position: Position,
  pinCount: number,
): PinMarker[] {
  const candidates = pins.map(pin => ({ pin, distanceM: calculateDistanceM(pin, position) }));
  return sortBy(candidates, ['distanceM'])
    .slice(0, pinCount)
    .map(({ pin }) => pin);
}

/** Returns `pin`, then the other pins whose markers it covers at `zoom`. */
export function findOverlappingPins(
  pins: readonly PinMarker[],
  pin: PinMarker,
  zoom: number,
): PinMarker[] {
  const maxDistanceM = OVERLAP_DISTANCE_PX * getMetersPerPixel({ center: pin, zoom });
  return [
    pin,
    ...pins.filter(other => other !== pin && calculateDistanceM(other, pin) < maxDistanceM),
  ];
}
