import type { ClientPorts } from '@courier/client/ports';
import { createWritableFlag } from '@courier/mobile/src/platform/observable-flag';
import type { PhoneStorage } from '../phone-storage';

export interface NetworkControls {
  /** Switching off also aborts the requests in flight. The state survives a reload. */
  setOnline: (isOnline: boolean) => void;
  isOnline: () => boolean;
}

interface NetworkStandIn extends Pick<ClientPorts, 'fetch' | 'isConnected'> {
  controls: NetworkControls;
}

export function createNetworkStandIn(storage: PhoneStorage): NetworkStandIn {
  const isConnected = createWritableFlag(storage.getItem('isOnline') !== 'false');
  let connection = new AbortController();

  function setOnline(isOnline: boolean): void {
    if (!isOnline) connection.abort(new TypeError('Network request failed'));
    else if (connection.signal.aborted) connection = new AbortController();
    storage.setItem('isOnline', String(isOnline));
    isConnected.set(isOnline);
  }

  setOnline(isConnected.get());
  return {
    fetch: (url, init) =>
      fetch(url, { ...init, signal: AbortSignal.any([init.signal, connection.signal]) }),
    isConnected,
    controls: { setOnline, isOnline: isConnected.get },
  };
}
