import type { Receipt } from './receipt';

/** Returns the URL of the receipt's public tracking page, with its key if it has one. */
export function createTrackingLink(
  serverUrl: string,
  { number, trackingKey }: Pick<Receipt, 'number' | 'trackingKey'>,
): string {
  const pageUrl = `${serverUrl.replace(/\/$/, '')}/track/${number}`;
  return trackingKey === null ? pageUrl : `${pageUrl}?key=${trackingKey}`;
}
