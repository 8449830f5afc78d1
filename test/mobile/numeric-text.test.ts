import { parseRupiah } from '@courier/domain/validation/typed-input';
import {
  formatAmountText,
  formatDecimalText,
  unformatAmountText,
} from '@courier/mobile/src/ui/form/numeric-text';
import { expect, test } from 'vitest';

function typeAmount(keys, language) {
  let value = '';
  for (const key of keys)
    value = unformatAmountText(formatAmountText(value, language) + key, value, language);
  return value;
}

test.for([
  ['id', '125.750.000'],
  ['en', '125,750,000'],
] as const)('typed digits are grouped in language %s', ([language, expectedText]) => {
  expect(formatAmountText(typeAmount('125750000', language), language)).toBe(expectedText);
});

test.for(['1500000', '1.500.000', '1,500,000', '1500000,00', '1500000.00'])(
  'typing %s gives Rp 1,500,000 in both languages',
  (keys) => {
    expect(parseRupiah(typeAmount(keys, 'id'))).toBe(1_500_000);
    expect(parseRupiah(typeAmount(keys, 'en'))).toBe(1_500_000);
  },
);

test('deleting the last digit of a grouped amount divides it by ten', () => {
  expect(unformatAmountText('125.00', '125000', 'id')).toBe('12500');
});

test('an amount with decimals that is pasted over another is unchanged', () => {
  expect(unformatAmountText('150.000,00', '1000000', 'id')).toBe('150.000,00');
});

test('a weight has a decimal comma in Indonesian', () => {
  expect(formatDecimalText('2.3', 'id')).toBe('2,3');
});
