export type BluetoothPurpose = 'scan' | 'connect';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const ANDROID_12_API_LEVEL = 31;

type AndroidPermission = typeof SCAN | typeof CONNECT | typeof FINE_LOCATION;

/** The parts of React Native's `Platform` and `PermissionsAndroid` that printing uses. */
export interface PermissionSystem {
  platform: { OS: string; Version: number | string };
  permissionsAndroid: {
    requestMultiple(
      permissions: AndroidPermission[],
    ): Promise<Partial<Record<AndroidPermission, string>>>;
  };
}

function listAndroidPermissions(apiLevel: number, purpose: BluetoothPurpose): AndroidPermission[] {
  if (apiLevel >= ANDROID_12_API_LEVEL) return [SCAN, CONNECT];
  return purpose === 'scan' ? [FINE_LOCATION] : [];
}

/** Returns whether `purpose` is permitted. iOS prompts by itself and reports a denial as a state. */
export async function requestBluetoothPermissions(
  { platform, permissionsAndroid }: PermissionSystem,
  purpose: BluetoothPurpose,
): Promise<boolean> {
  const permissions =
    platform.OS === 'android' ? listAndroidPermissions(Number(platform.Version), purpose) : [];
  if (permissions.length === 0) return true;
  const statuses = await permissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => statuses[permission] === 'granted');
}
