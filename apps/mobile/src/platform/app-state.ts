import type { ObservableFlag } from '@courier/client/ports';
import type { AppState } from 'react-native';
import { createWritableFlag } from './observable-flag';

/** iOS reports `inactive` beneath a system prompt, which still counts as the foreground. */
export function watchForeground(
  appState: Pick<typeof AppState, 'currentState' | 'addEventListener'>,
): ObservableFlag {
  const isForeground = createWritableFlag(appState.currentState !== 'background');
  appState.addEventListener('change', (state) => isForeground.set(state !== 'background'));
  return isForeground;
}
