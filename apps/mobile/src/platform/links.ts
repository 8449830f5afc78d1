import type { Linking } from 'react-native';

export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}

export function createLinks(linking: Pick<typeof Linking, 'openURL' | 'openSettings'>): Links {
  return {
    openUrl: async (url) => {
      await linking.openURL(url);
    },
    openSettings: () => linking.openSettings(),
  };
}
