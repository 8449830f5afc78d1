import type { LocationModule } from '@courier/mobile/src/platform/position';
import {
  Accuracy,
  PermissionStatus,
  type LocationObjectCoords,
  type LocationPermissionResponse,
} from 'expo-location';

export interface LocationControls {
  setPermitted: (isPermitted: boolean) => void;
  /** Without a signal, a watch starts and never reports a position. */
  setSignal: (hasSignal: boolean) => void;
  countWatches: () => number;
}

/** A street in Bandung. */
const SAMPLE_COORDINATES: LocationObjectCoords = {
  latitude: -6.88512,
  longitude: 107.61364,
  accuracy: 11.4,
  altitude: null,
  altitudeAccuracy: null,
  heading: null,
  speed: null,
};

const FIRST_FIX_DELAY_MS = 200;

export function createLocationStandIn(): { module: LocationModule; controls: LocationControls } {
  let isPermitted = true;
  let hasSignal = true;
  let watchCount = 0;

  function getPermission(): Promise<LocationPermissionResponse> {
    const status = isPermitted ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
    return Promise.resolve({ status, granted: isPermitted, canAskAgain: false, expires: 'never' });
  }

  return {
    module: {
      Accuracy,
      PermissionStatus,
      getForegroundPermissionsAsync: getPermission,
      requestForegroundPermissionsAsync: getPermission,
      hasServicesEnabledAsync: () => Promise.resolve(true),
      watchPositionAsync(_options, onLocation) {
        watchCount += 1;
        const timer = setTimeout(() => {
          if (hasSignal) onLocation({ coords: SAMPLE_COORDINATES, timestamp: Date.now() });
        }, FIRST_FIX_DELAY_MS);
        return Promise.resolve({
          remove() {
            watchCount -= 1;
            clearTimeout(timer);
          },
        });
      },
    },
    controls: {
      setPermitted: (value) => (isPermitted = value),
      setSignal: (value) => (hasSignal = value),
      countWatches: () => watchCount,
    },
  };
}
