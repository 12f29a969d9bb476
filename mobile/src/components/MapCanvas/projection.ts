import { EARTH_RADIUS_M, type Position } from '@ovoo/core';
import { clamp } from 'es-toolkit';
import type { MapBounds, MapCamera, MapPadding } from '../../device';
import type { LayoutSize } from '../../hooks/useLayoutSize';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 20;
/** The zoom at which a single position is shown; also the upper limit of a fitted camera. */
export const DETAIL_ZOOM = 16;

const TILE_SIZE_PX = 512;
export const MAX_LATITUDE = 85;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** A fitted zoom is a multiple of this step, so a growing route does not rescale on each fix. */
const FIT_ZOOM_STEP = 0.25;

/** Returns the Web Mercator ordinate, in the unit of a degree of longitude. */
function projectLatitude(lat: number): number {
  const radians = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return Math.asinh(Math.tan(radians)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(ordinate: number): number {
  return Math.atan(Math.sinh(ordinate * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** A map repeats the world, so it can report a longitude outside -180 to 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

export function getDegreesPerPixel(zoom: number): number {
  return 360 / (TILE_SIZE_PX * 2 ** zoom);
}

export function getMetersPerPixel({ center, zoom }: MapCamera): number {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return getDegreesPerPixel(zoom) * RADIANS_PER_DEGREE * parallelRadiusM;
}

/** Returns the largest number of the form 1, 2 or 5 times a power of ten that is at most `value`. */
export function floorToScaleStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find(factor => factor * magnitude <= value) ?? 1);
}

export function extendBounds(
  bounds: MapBounds | null,
  positions: readonly Position[],
): MapBounds | null {
  return positions.reduce<MapBounds | null>((extendedBounds, { lat, lng }) => {
    const [west, south, east, north] = extendedBounds ?? [lng, lat, lng, lat];
    return [Math.min(west, lng), Math.min(south, lat), Math.max(east, lng), Math.max(north, lat)];
  }, bounds);
}

/** Returns the camera that centers `bounds` in the part of the view inside `padding`. */
export function calculateFittedCamera(
  [west, south, east, north]: MapBounds,
  viewSize: LayoutSize,
  padding: MapPadding,
): MapCamera {
  const [bottom, top] = [projectLatitude(south), projectLatitude(north)];
  const requiredDegreesPerPixel = Math.max(
    (east - west) / Math.max(viewSize.width - padding.left - padding.right, viewSize.width / 4),
    (top - bottom) / Math.max(viewSize.height - padding.top - padding.bottom, viewSize.height / 4),
  );
  const exactZoom = Math.log2(getDegreesPerPixel(0) / requiredDegreesPerPixel);
  const zoom = clamp(Math.floor(exactZoom / FIT_ZOOM_STEP) * FIT_ZOOM_STEP, MIN_ZOOM, DETAIL_ZOOM);
  const degreesPerPixel = getDegreesPerPixel(zoom);
  return {
    center: {
      lat: unprojectLatitude((top + bottom + (padding.top - padding.bottom) * degreesPerPixel) / 2),
      lng: (west + east + (padding.right - padding.left) * degreesPerPixel) / 2,
    },
    zoom,
  };
}
