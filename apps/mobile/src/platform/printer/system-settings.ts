import type { Linking } from 'react-native';
import type { SettingsProblem } from './printer-service';

const ANDROID_SETTINGS_ACTIONS: Partial<Record<SettingsProblem, string>> = {
  bluetooth_off: 'android.settings.BLUETOOTH_SETTINGS',
  location_off: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export interface SettingsSystem {
  platform: { OS: string };
  linking: Pick<typeof Linking, 'sendIntent' | 'openSettings'>;
}

/** Opens the page that resolves `problem`. iOS lets an app open only its own settings page. */
export function openSystemSettings(
  { platform, linking }: SettingsSystem,
  problem: SettingsProblem,
): Promise<void> {
  const action = platform.OS === 'android' ? ANDROID_SETTINGS_ACTIONS[problem] : undefined;
  return action ? linking.sendIntent(action) : linking.openSettings();
}
