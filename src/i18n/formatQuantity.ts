const SIGNIFICANT_DIGITS = 3;
const PREFIXES = ['f', 'p', 'n', 'µ', 'm', '', 'k', 'M', 'G', 'T'];
const SMALLEST_PREFIX_EXPONENT = -15;
const LARGEST_PREFIX_EXPONENT = 12;

/** Shown in place of a quantity that has no value. */
export const ABSENT_VALUE = '—';

/** Superscript forms of the digits 0 to 9, followed by the minus sign. */
export const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁻';
const BASELINE_CHARACTERS = '0123456789-';

/** A formatted value, split so that the two parts can be styled separately. */
export interface QuantityText {
  readonly number: string;
  readonly unit: string;
}

interface NumberFormat {
  readonly significantDigits?: number;
  /** Shows `+` before a positive value. */
  readonly isSigned?: boolean;
  /** Keeps one decimal on an integer that has no prefix: `1.0 s`. */
  readonly keepsDecimal?: boolean;
}

interface UnitPrefix {
  readonly symbol: string;
  readonly scale: number;
}

function roundToSignificantDigits(value: number, digitCount: number = SIGNIFICANT_DIGITS): number {
  if (!Number.isFinite(value)) {
    throw new RangeError(`value must be finite, received ${value}`);
  }
  return Number(value.toPrecision(digitCount));
}

/** Returns the power of ten of the leading digit, without the rounding error of `Math.log10`. */
export function getDecimalExponent(value: number): number {
  return Number(value.toExponential().split('e')[1]);
}

export function convertToSuperscript(integer: number): string {
  return String(integer).replace(
    /./g,
    (character) => SUPERSCRIPT_CHARACTERS[BASELINE_CHARACTERS.indexOf(character)],
  );
}

export function convertFromSuperscript(text: string): string {
  return text.replace(/./g, (character) => BASELINE_CHARACTERS[SUPERSCRIPT_CHARACTERS.indexOf(character)]);
}

/** Formats a count or a ratio: three significant digits, a true minus sign and no prefix. */
export function formatNumber(value: number, format: NumberFormat = {}): string {
  const rounded = roundToSignificantDigits(value, format.significantDigits);
  const magnitude = Math.abs(rounded);
  const digits =
    format.keepsDecimal && Number.isInteger(magnitude) ? magnitude.toFixed(1) : String(magnitude);
  if (rounded < 0) {
    return `−${digits}`;
  }
  return format.isSigned && rounded > 0 ? `+${digits}` : digits;
}

/** Returns the SI prefix for `value`: none from 0.1 up to 1000. */
export function chooseUnitPrefix(value: number): UnitPrefix {
  const magnitude = Math.abs(roundToSignificantDigits(value));
  if (magnitude === 0 || (magnitude >= 0.1 && magnitude < 1000)) {
    return { symbol: '', scale: 1 };
  }
  const engineeringExponent = 3 * Math.floor(getDecimalExponent(magnitude) / 3);
  const exponent = Math.max(SMALLEST_PREFIX_EXPONENT, Math.min(LARGEST_PREFIX_EXPONENT, engineeringExponent));
  return { symbol: PREFIXES[(exponent - SMALLEST_PREFIX_EXPONENT) / 3], scale: 10 ** exponent };
}

/** Formats an SI value with a prefix. A magnitude below the smallest prefix reads as 0. */
export function splitQuantity(value: number, unit: string, format: NumberFormat = {}): QuantityText {
  const visibleValue = Math.abs(value) < 10 ** SMALLEST_PREFIX_EXPONENT ? 0 : value;
  const prefix = chooseUnitPrefix(visibleValue);
  const keepsDecimal = format.keepsDecimal && prefix.symbol === '';
  return {
    number: formatNumber(visibleValue / prefix.scale, { ...format, keepsDecimal }),
    unit: prefix.symbol + unit,
  };
}

/** Formats an SI value with a power of ten, which becomes part of the unit: `5` and `× 10⁻⁸ m²/(V·s)`. */
export function splitScientific(value: number, unit: string, format: NumberFormat = {}): QuantityText {
  const rounded = roundToSignificantDigits(value, format.significantDigits);
  const exponent = getDecimalExponent(rounded);
  const number = formatNumber(rounded / 10 ** exponent, format);
  return { number, unit: exponent === 0 ? unit : `× 10${convertToSuperscript(exponent)} ${unit}`.trim() };
}

export function joinQuantity({ number, unit }: QuantityText): string {
  return unit === '' || unit === '°' || unit === '%' ? number + unit : `${number} ${unit}`;
}

export function formatQuantity(value: number, unit: string, format?: NumberFormat): string {
  return joinQuantity(splitQuantity(value, unit, format));
}

export function formatScientific(value: number, unit: string, format?: NumberFormat): string {
  return joinQuantity(splitScientific(value, unit, format));
}
