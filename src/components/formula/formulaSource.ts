import type { ColorName } from '../../types/palette';

/** Template tag for formula source, in which a backslash is literal. `parseFormula.ts` lists the syntax. */
export const tex = String.raw;

/** Returns formula source that draws `source` in the color of a quantity. */
export function colorize(color: ColorName, source: string): string {
  return `\\color{${color}}{${source}}`;
}

/** Returns formula source for a formatted value, such as `12 mA`: upright, and in its quantity's color. */
export function typesetValue(text: string, color: ColorName = 'onSurface'): string {
  return colorize(color, `\\text{${text}}`);
}
