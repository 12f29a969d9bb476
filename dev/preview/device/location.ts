import type {
  LocationAccess,
  LocationErrorCode,
  LocationProvider,
} from '../../../mobile/src/device';
import type { Simulator } from '../simulator/Simulator';

const POOR_ACCURACY_M = 65;

export function getLocationAccess(simulator: Simulator): LocationAccess {
  const { locationPermission, areLocationServicesEnabled } = simulator.settings.getState();
  return {
    isForegroundGranted: locationPermission !== 'denied',
    isBackgroundGranted: locationPermission === 'always' || locationPermission === 'approximate',
    isPrecise: locationPermission === 'always' || locationPermission === 'foreground',
    areServicesEnabled: areLocationServicesEnabled,
  };
}

export function createLocationProvider(simulator: Simulator): LocationProvider {
  function getErrorCode(): LocationErrorCode | null {
    const { isPrecise, areServicesEnabled } = getLocationAccess(simulator);
    if (!isPrecise) return 'permission_denied';
    return areServicesEnabled ? null : 'services_disabled';
  }

  return {
    watchPosition(observer) {
      const unsubscribeFromErrors = simulator.watchValue(getErrorCode, errorCode => {
        if (errorCode) observer.onError(errorCode);
      });
      const unsubscribeFromFixes = simulator.addAppListener('fix', fix => {
        const { gpsSignal } = simulator.settings.getState();
        if (gpsSignal === 'none' || getErrorCode()) return;
        observer.onFix(gpsSignal === 'poor' ? { ...fix, accuracyM: POOR_ACCURACY_M } : fix);
      });
      simulator.system.updateState({ isLocationInUse: true });
      return () => {
        unsubscribeFromErrors();
        unsubscribeFromFixes();
        simulator.system.updateState({ isLocationInUse: false });
      };
    },
  };
}
