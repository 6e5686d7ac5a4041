import { formatNumber, joinQuantity, type QuantityText, splitScientific } from '../../i18n/formatQuantity';
import { removeRoundingError } from '../../physics/scalars';
import type { NumberParameter } from '../../types/parameters';

const MAXIMUM_TYPED_DIGITS = 6;

/** Formats `value` in the slider's unit. A typed value keeps up to six digits; a derived one is rounded to three. */
function splitParameter({ unit, unitScale = 1, notation }: NumberParameter, value: number): QuantityText {
  const scaledValue = removeRoundingError(value / unitScale);
  const isShortDecimal = Number(scaledValue.toPrecision(MAXIMUM_TYPED_DIGITS)) === scaledValue;
  const format = isShortDecimal ? { significantDigits: MAXIMUM_TYPED_DIGITS } : {};
  return notation === 'scientific'
    ? splitScientific(scaledValue, unit, format)
    : { number: formatNumber(scaledValue, format), unit };
}

export function formatParameter(parameter: NumberParameter, value: number): string {
  return joinQuantity(splitParameter(parameter, value));
}
