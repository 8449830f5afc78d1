/** `phone` is in its stored form, `08…`. */
function toInternationalDigits(phone: string): string {
  return phone.replace(/^0/, '62');
}

export function buildCallUrl(phone: string): string {
  return `tel:+${toInternationalDigits(phone)}`;
}

export function buildWhatsAppUrl(phone: string, message?: string): string {
  const url = `https://wa.me/${toInternationalDigits(phone)}`;
  return message ? `${url}?text=${encodeURIComponent(message)}` : url;
}

/** `query` is an address or `latitude,longitude`. Opens Google Maps, or a browser without it. */
export function buildMapUrl(query: string): string {
  return `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(query)}`;
}
