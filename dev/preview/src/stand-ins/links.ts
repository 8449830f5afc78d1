import type { Linking } from 'react-native';

export interface LinkControls {
  /** The URLs that the app has opened, oldest first. The system settings are `app-settings:`. */
  listOpened: () => string[];
}

interface LinkingStandIn {
  linking: Pick<typeof Linking, 'openURL' | 'openSettings'>;
  controls: LinkControls;
}

/** Records links instead of opening them, because a sample phone number may belong to someone. */
export function createLinkingStandIn(): LinkingStandIn {
  const openedUrls: string[] = [];

  function openURL(url: string): Promise<void> {
    openedUrls.push(url);
    return Promise.resolve();
  }

  return {
    linking: { openURL, openSettings: () => openURL('app-settings:') },
    controls: { listOpened: () => [...openedUrls] },
  };
}
