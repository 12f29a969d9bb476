import { EARTH_RADIUS_M, type Position } from '@ovoo/core';
import { round } from 'es-toolkit';
import type { LocationFix } from '../../mobile/src/device';
import { createCorrelatedNoise, type RandomSource } from './randomSource';

const DEGREES_PER_METER = 180 / Math.PI / EARTH_RADIUS_M;

function getLongitudeScale(position: Position): number {
  return Math.cos((position.lat * Math.PI) / 180);
}

function offsetPosition(position: Position, eastM: number, northM: number): Position {
  return {
    lat: position.lat + northM * DEGREES_PER_METER,
    lng: position.lng + (eastM * DEGREES_PER_METER) / getLongitudeScale(position),
  };
}

/** A GPS receiver that moves on command and reports its position with slowly varying errors. */
export class SimulatedReceiver {
  private readonly getEastErrorM: (elapsedSeconds: number) => number;
  private readonly getNorthErrorM: (elapsedSeconds: number) => number;
  private readonly getAltitudeErrorM: (elapsedSeconds: number) => number;
  private readonly getAccuracyOffsetM: (elapsedSeconds: number) => number;

  constructor(
    random: RandomSource,
    public position: Position,
    public altitudeM: number,
    public timeMs: number,
  ) {
    this.getEastErrorM = createCorrelatedNoise(random, 1.5, 60);
    this.getNorthErrorM = createCorrelatedNoise(random, 1.5, 60);
    this.getAltitudeErrorM = createCorrelatedNoise(random, 6, 300);
    this.getAccuracyOffsetM = createCorrelatedNoise(random, 2, 120);
  }

  /** Returns the heading to `destination` in radians, clockwise from north. */
  getHeadingTo(destination: Position): number {
    const { position } = this;
    const eastDegrees = (destination.lng - position.lng) * getLongitudeScale(position);
    return Math.atan2(eastDegrees, destination.lat - position.lat);
  }

  /** Moves the receiver and returns its fix at the new position. */
  advancePosition(headingRadians: number, distanceM: number, durationSeconds: number): LocationFix {
    this.position = offsetPosition(
      this.position,
      distanceM * Math.sin(headingRadians),
      distanceM * Math.cos(headingRadians),
    );
    this.timeMs += durationSeconds * 1000;
    const { lat, lng } = offsetPosition(
      this.position,
      this.getEastErrorM(durationSeconds),
      this.getNorthErrorM(durationSeconds),
    );
    return {
      lat: round(lat, 7),
      lng: round(lng, 7),
      accuracyM: round(3.5 + Math.abs(this.getAccuracyOffsetM(durationSeconds)), 1),
      altitudeM: round(this.altitudeM + this.getAltitudeErrorM(durationSeconds), 1),
      speedMps: round(distanceM / durationSeconds, 1),
      timeMs: this.timeMs,
    };
  }
}
