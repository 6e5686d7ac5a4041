import { convertFromSuperscript, SUPERSCRIPT_CHARACTERS } from './formatQuantity';

export type NumberError = 'empty' | 'notNumeric' | 'ambiguousComma' | 'tooLong';

type ParsedNumber =
  | { readonly isValid: true; readonly value: number }
  | { readonly isValid: false; readonly error: NumberError };

interface NumberSyntax {
  /** A unit that may follow the number. */
  readonly unit?: string;
  /** The power of ten that applies when the text has none of its own. */
  readonly defaultExponent?: number;
}

const MAXIMUM_TEXT_LENGTH = 64;
const SUPERSCRIPT_RUN = new RegExp(`[${SUPERSCRIPT_CHARACTERS}]+`, 'g');
const MANTISSA_AND_EXPONENT = /^([+-]?)([\d., ]+?)(?: *(?:e|[x×*] *10\^) *([+-]?\d+))?$/i;
const BARE_POWER_OF_TEN = /^10\^/;
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const SPACE_GROUPED = /^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/;
const DECIMAL = /^(\d+\.?\d*|\.\d+)$/;

/** Maps full-width forms, superscripts and the punctuation of a Japanese keyboard to ASCII. */
function normalizeText(text: string): string {
  return text
    .replace(SUPERSCRIPT_RUN, (run) => `^${convertFromSuperscript(run)}`)
    .normalize('NFKC')
    .replace(/[−–ー]/g, '-')
    .replace(/。/g, '.')
    .replace(/、/g, ',')
    .trim();
}

function removeUnit(text: string, unit: string): string {
  return unit !== '' && text.endsWith(unit) ? text.slice(0, -unit.length).trim() : text;
}

function normalizeSeparators(mantissa: string): string {
  if (COMMA_GROUPED.test(mantissa)) {
    return mantissa.replaceAll(',', '');
  }
  const ungrouped = SPACE_GROUPED.test(mantissa) ? mantissa.replaceAll(' ', '') : mantissa;
  return ungrouped.replace(',', '.');
}

/** Reads a typed number. An exponent beyond the range of a double gives 0 or an infinity. */
export function parseNumber(
  text: string,
  { unit = '', defaultExponent = 0 }: NumberSyntax = {},
): ParsedNumber {
  if (text.length > MAXIMUM_TEXT_LENGTH) {
    return { isValid: false, error: 'tooLong' };
  }
  const normalizedText = normalizeText(text);
  if (normalizedText === '') {
    return { isValid: false, error: 'empty' };
  }
  const numberText = removeUnit(normalizedText, normalizeText(unit)).replace(BARE_POWER_OF_TEN, '1e');
  const [, sign, mantissa = '', exponent = defaultExponent] = MANTISSA_AND_EXPONENT.exec(numberText) ?? [];
  if (AMBIGUOUS_COMMA.test(mantissa.trim())) {
    return { isValid: false, error: 'ambiguousComma' };
  }
  const decimal = normalizeSeparators(mantissa.trim());
  if (!DECIMAL.test(decimal)) {
    return { isValid: false, error: 'notNumeric' };
  }
  return { isValid: true, value: Number(`${sign}${decimal}e${exponent}`) };
}
