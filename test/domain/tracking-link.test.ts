import { createTrackingLink } from '@courier/domain/receipts/tracking-link';
import { expect, test } from 'vitest';

const number = 'WBJKT000001237';

test('a tracking link carries the key of the receipt', () => {
  expect(createTrackingLink('https://kurir.example/', { number, trackingKey: '9f3a' })).toBe(
    'https://kurir.example/track/WBJKT000001237?key=9f3a',
  );
});

test('a receipt without a key links to the page for its number alone', () => {
  expect(createTrackingLink('https://kurir.example', { number, trackingKey: null })).toBe(
    'https://kurir.example/track/WBJKT000001237',
  );
});
