import fc from 'fast-check';
import { formatNumber, formatQuantity, formatScientific } from './formatQuantity';

test.each([
  [0.12, 'A', '0.12 A'],
  [0.012, 'A', '12 mA'],
  [50, 'V', '50 V'],
  [-632.1e-6, 'A', '−632 µA'],
  [62415, 'V', '62.4 kV'],
  [6.2415e-10, 'V', '624 pV'],
  [0.1, 'V', '0.1 V'],
  [0.09999, 'V', '0.1 V'],
  [0.0975, 'A', '97.5 mA'],
  [999.6, 'V', '1 kV'],
  [0.0009996, 'V', '1 mV'],
  [0, 'V', '0 V'],
  [-0, 'V', '0 V'],
  [-1e-40, 'A', '0 A'],
])('%d %s reads %s', (value, unit, expectedText) => {
  expect(formatQuantity(value, unit)).toBe(expectedText);
});

test.each([
  [1, '1.0 s'],
  [4.99, '4.99 s'],
  [0.01, '10 ms'],
])('a time constant of %d s reads %s', (value, expectedText) => {
  expect(formatQuantity(value, 's', { keepsDecimal: true })).toBe(expectedText);
});

test('a signed format shows the plus sign', () => {
  expect(formatQuantity(3.12e-3, 'V', { isSigned: true })).toBe('+3.12 mV');
});

test('a ratio takes no prefix', () => {
  expect([formatNumber(0.01), formatNumber(1000)]).toEqual(['0.01', '1000']);
});

test.each([
  [5e-8, '5 × 10⁻⁸ m⁻³'],
  [6.022e25, '6.02 × 10²⁵ m⁻³'],
  [9.999e24, '1 × 10²⁵ m⁻³'],
])('%d reads %s in scientific notation', (value, expectedText) => {
  expect(formatScientific(value, 'm⁻³')).toBe(expectedText);
});

test.each([NaN, Infinity])('%d is rejected rather than shown', (value) => {
  expect(() => formatQuantity(value, 'V')).toThrow(`value must be finite, received ${value}`);
});

test('the text is within 0.5% of the value', () => {
  const scales = { f: 1e-15, p: 1e-12, n: 1e-9, µ: 1e-6, m: 1e-3, '': 1, k: 1e3, M: 1e6, G: 1e9 };
  fc.assert(
    fc.property(
      fc.double({ min: 1, max: 10, noNaN: true }),
      fc.integer({ min: -14, max: 10 }),
      (mantissa, exponent) => {
        const value = mantissa * 10 ** exponent;

        const [, digits, prefix] = /^([\d.]+) (.?)V$/.exec(formatQuantity(value, 'V'));

        expect(Math.abs((Number(digits) * scales[prefix]) / value - 1)).toBeLessThanOrEqual(0.005);
      },
    ),
  );
});
