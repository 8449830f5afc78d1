import type { ObservableFlag } from '@courier/client/ports';
import { createWritableFlag } from '@courier/mobile/src/platform/observable-flag';

export interface AppStateControls {
  setForeground: (isForeground: boolean) => void;
}

export function createAppStateStandIn(): {
  isForeground: ObservableFlag;
  controls: AppStateControls;
} {
  const isForeground = createWritableFlag(true);
  return { isForeground, controls: { setForeground: isForeground.set } };
}
