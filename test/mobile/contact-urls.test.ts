import { buildCallUrl, buildMapUrl, buildWhatsAppUrl } from '@courier/mobile/src/ui/contact-urls';
import { expect, test } from 'vitest';

test('a call dials the international form of the number', () => {
  expect(buildCallUrl('081234567890')).toBe('tel:+6281234567890');
});

test('a WhatsApp message stays one URL parameter', () => {
  expect(buildWhatsAppUrl('081234567890', 'A&B #1')).toBe(
    'https://wa.me/6281234567890?text=A%26B%20%231',
  );
});

test('an address stays one URL parameter', () => {
  const url = new URL(buildMapUrl('Jl. Dago 112 RT 03/RW 05 & Gg. #2'));

  expect(url.searchParams.get('query')).toBe('Jl. Dago 112 RT 03/RW 05 & Gg. #2');
});
