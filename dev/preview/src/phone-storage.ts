/** The part of `localStorage` that belongs to one phone. */
export interface PhoneStorage {
  phoneName: string;
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}

/**
 * Identifies the phone by the `phone` URL parameter. Navigation drops the parameter, so the name is
 * kept in `window.name`, which each frame has to itself and which survives a reload.
 */
export function openPhoneStorage(): PhoneStorage {
  const phoneName = new URLSearchParams(location.search).get('phone') || window.name || 'default';
  window.name = phoneName;
  return {
    phoneName,
    getItem: (key) => localStorage.getItem(`${phoneName}/${key}`),
    setItem: (key, value) => localStorage.setItem(`${phoneName}/${key}`, value),
    removeItem: (key) => localStorage.removeItem(`${phoneName}/${key}`),
  };
}

/** Returns the phone's last `api` URL parameter, or else the preview server's proxy. */
export function resolveApiUrl(storage: PhoneStorage): string {
  const requestedUrl = new URLSearchParams(location.search).get('api');
  if (requestedUrl) storage.setItem('apiUrl', requestedUrl);
  return storage.getItem('apiUrl') ?? `${location.origin}/api`;
}
