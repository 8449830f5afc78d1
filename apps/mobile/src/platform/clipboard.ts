import type * as ExpoClipboard from 'expo-clipboard';

export interface Clipboard {
  /** Resolves to null when the clipboard has no text. iOS reports a denied paste in the same way. */
  readText: () => Promise<string | null>;
}

export function createClipboard(
  clipboard: Pick<typeof ExpoClipboard, 'getStringAsync'>,
): Clipboard {
  return { readText: async () => (await clipboard.getStringAsync()).trim() || null };
}
