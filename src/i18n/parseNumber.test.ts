import fc from 'fast-check';
import { parseNumber } from './parseNumber';

test.each([
  '4.7',
  '4,7',
  '４．７',
  '４，７',
  '４。７',
  ' 4.7 ',
  '\u30004.7\n',
  '4.7e0',
  '47E-1',
  '47e−1',
  '+4.7',
  '04.70',
  '0.47×10^1',
  '47 x 10⁻¹',
])('%j means 4.7', (text) => {
  expect(parseNumber(text)).toEqual({ isValid: true, value: 4.7 });
});

test.each([
  ['.5', 0.5],
  ['5.', 5],
  ['0,125', 0.125],
  ['1.000', 1],
  ['1 000', 1000],
  ['1,000.5', 1000.5],
  ['1,000,000', 1e6],
  ['−3', -3],
  ['10^25', 1e25],
  ['10²⁵', 1e25],
])('%j means %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ isValid: true, value });
});

test.each([
  ['4.7 kΩ', 'kΩ'],
  ['4.7μF', 'µF'],
  ['4.7 m⁻³', 'm⁻³'],
])('%j may end with its own unit', (text, unit) => {
  expect(parseNumber(text, { unit })).toEqual({ isValid: true, value: 4.7 });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['1,000', 'ambiguousComma'],
  ['１，０００', 'ambiguousComma'],
  ['4,700 V', 'ambiguousComma'],
  ['4.7 mV', 'notNumeric'],
  ['abc', 'notNumeric'],
  ['.', 'notNumeric'],
  ['1.2.3', 'notNumeric'],
  ['1 2', 'notNumeric'],
  ['0x10', 'notNumeric'],
  ['Infinity', 'notNumeric'],
  ['2²', 'notNumeric'],
  ['½', 'notNumeric'],
  ['9'.repeat(65), 'tooLong'],
])('%j is rejected as %s', (text, error) => {
  expect(parseNumber(text, { unit: 'V' })).toEqual({ isValid: false, error });
});

test('the default exponent applies to text without one', () => {
  expect(parseNumber('5.9', { defaultExponent: 28 })).toEqual({ isValid: true, value: 5.9e28 });
});

test('an exponent in the text overrides the default', () => {
  expect(parseNumber('5.9e22', { defaultExponent: 28 })).toEqual({ isValid: true, value: 5.9e22 });
});

test('no text gives NaN', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789.,e+-× ^²') }), (text) => {
      expect(parseNumber(text).value).not.toBeNaN();
    }),
    { numRuns: 2000 },
  );
});
