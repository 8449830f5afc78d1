import type { Unsubscribe } from '@courier/client/ports';
import type { Position } from '@courier/domain/status/status-event';
import type * as Location from 'expo-location';

/** Reports positions until it is stopped. Without the permission or a fix it reports none. */
export type PositionWatcher = (onPosition: (position: Position) => void) => Promise<Unsubscribe>;

export type LocationModule = Pick<
  typeof Location,
  | 'Accuracy'
  | 'getForegroundPermissionsAsync'
  | 'hasServicesEnabledAsync'
  | 'PermissionStatus'
  | 'requestForegroundPermissionsAsync'
  | 'watchPositionAsync'
>;

/** The system may first report a cached fix, which can be that of the previous stop. */
const MAX_FIX_AGE_MS = 60_000;

/** Asks only once, so that a courier who declined is not asked again at every door. */
async function requestPermissionOnce(location: LocationModule): Promise<boolean> {
  const { granted, status } = await location.getForegroundPermissionsAsync();
  if (status !== location.PermissionStatus.UNDETERMINED) return granted;
  return (await location.requestForegroundPermissionsAsync()).granted;
}

export function createPositionWatcher(location: LocationModule): PositionWatcher {
  return async (onPosition) => {
    const isAvailable =
      (await location.hasServicesEnabledAsync()) && (await requestPermissionOnce(location));
    if (!isAvailable) return () => undefined;

    const subscription = await location.watchPositionAsync(
      { accuracy: location.Accuracy.High, distanceInterval: 0, mayShowUserSettingsDialog: false },
      ({ coords: { latitude, longitude, accuracy }, timestamp }) => {
        // iOS marks an invalid coordinate with a negative accuracy.
        if (Date.now() - timestamp > MAX_FIX_AGE_MS || (accuracy ?? 0) < 0) return;
        onPosition({ latitude, longitude, accuracyMeters: accuracy && Math.ceil(accuracy) });
      },
    );
    return () => subscription.remove();
  };
}
