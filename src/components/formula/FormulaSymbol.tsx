import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../types/palette';
import { useFontScale, useMinimumFontSize } from '../layoutContexts';
import { FormulaImage } from './FormulaImage';
import { layOutLine } from './layOutFormula';
import { parseFormula } from './parseFormula';

const FONT_SIZE = 18;

interface FormulaSymbolProps {
  readonly source: string;
  readonly color: ColorName;
}

/** The symbol of a quantity, beside a text label that already names it for screen readers. */
export const FormulaSymbol = memo(function FormulaSymbol({
  source,
  color,
}: FormulaSymbolProps): ReactElement {
  const fontScale = useFontScale();
  const fontSize = Math.max(FONT_SIZE * fontScale, useMinimumFontSize());
  return (
    <View aria-hidden>
      <FormulaImage box={layOutLine(parseFormula(source), color)} fontSize={fontSize} />
    </View>
  );
});
