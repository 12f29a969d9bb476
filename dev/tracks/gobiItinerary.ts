import type { Position } from '@ovoo/core';

export interface Waypoint extends Position {
  name: string;
  altitudeM: number;
}

export const ULAANBAATAR_UTC_OFFSET_MINUTES = 480;

export const ULAANBAATAR: Waypoint = {
  name: 'Ulaanbaatar',
  lat: 47.9185,
  lng: 106.9177,
  altitudeM: 1300,
};

/** The destination of each day of a nine-day loop from Ulaanbaatar. Positions are approximate. */
export const GOBI_DESTINATIONS: readonly Waypoint[] = [
  { name: 'Baga Gazriin Chuluu', lat: 46.203, lng: 106.031, altitudeM: 1620 },
  { name: 'Tsagaan Suvarga', lat: 44.578, lng: 105.717, altitudeM: 1250 },
  { name: 'Yolyn Am', lat: 43.489, lng: 104.067, altitudeM: 2250 },
  { name: 'Khongoryn Els', lat: 43.777, lng: 102.187, altitudeM: 1350 },
  { name: 'Bayanzag', lat: 44.139, lng: 103.728, altitudeM: 1280 },
  { name: 'Ongi Monastery', lat: 45.339, lng: 104.005, altitudeM: 1290 },
  { name: 'Orkhon Waterfall', lat: 46.787, lng: 101.96, altitudeM: 1800 },
  { name: 'Elsen Tasarkhai', lat: 47.328, lng: 103.693, altitudeM: 1270 },
  ULAANBAATAR,
];
