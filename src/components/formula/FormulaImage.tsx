import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { FormulaMarks } from './FormulaMarks';
import { UNITS_PER_EM } from './glyphs';
import type { FittedFormula } from './layOutFormula';

/** Room for the overhang of slanted glyphs, in font units. */
const MARGIN = 60;

export function FormulaImage({ box, fontSize }: FittedFormula): ReactElement {
  const width = box.width + 2 * MARGIN;
  const height = box.ascent + box.descent + 2 * MARGIN;
  const scale = fontSize / UNITS_PER_EM;
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`${-MARGIN} ${-box.ascent - MARGIN} ${width} ${height}`}
    >
      <FormulaMarks box={box} />
    </Svg>
  );
}
