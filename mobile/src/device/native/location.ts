import { isLocationEnabled } from 'react-native-device-info';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type { LocationErrorCode, LocationFix, LocationProvider } from '../location';

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
  interval: 1_000,
  // The fused provider fails with the radios off and can stay on after a quick stop.
  forceLocationManager: true,
  showsBackgroundLocationIndicator: true,
};

function convertPosition({ coords, timestamp }: GeoPosition): LocationFix {
  // An unknown altitude arrives as 0, with a vertical accuracy of 0 (Android) or -1 (iOS).
  const hasAltitude = coords.altitude !== 0 || (coords.altitudeAccuracy ?? 0) > 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    altitudeM: hasAltitude ? coords.altitude : null,
    speedMps: coords.speed,
    // iOS reports fractions of a millisecond.
    timeMs: Math.round(timestamp),
  };
}

async function getErrorCode({ code }: GeoError): Promise<LocationErrorCode> {
  if (code === PositionError.PERMISSION_DENIED) return 'permission_denied';
  // The library has one code for a missing fix and for disabled location services.
  return (await isLocationEnabled()) ? 'position_unavailable' : 'services_disabled';
}

export const location: LocationProvider = {
  watchPosition(observer) {
    let isWatching = true;
    const watchId = Geolocation.watchPosition(
      position => observer.onFix(convertPosition(position)),
      error => {
        void getErrorCode(error).then(code => {
          if (isWatching) observer.onError(code);
        });
      },
      WATCH_OPTIONS,
    );
    return () => {
      // Watch ids are reused, so a repeated call would clear a later watch.
      if (isWatching) Geolocation.clearWatch(watchId);
      isWatching = false;
    };
  },
};
