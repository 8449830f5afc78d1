/** Validates the build's server address and removes its trailing slash. */
export function parseApiUrl(setting: string | undefined): string {
  const apiUrl = setting?.trim().replace(/\/+$/, '');
  if (!apiUrl || !/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an http(s) URL at build time, but is "${setting ?? ''}".`,
    );
  }
  return apiUrl;
}
