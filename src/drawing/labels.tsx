import { memo, type ReactElement, useMemo } from 'react';
import { G, Rect, Text } from 'react-native-svg';
import { estimateTextWidth } from '../components/estimateTextWidth';
import { FormulaMarks } from '../components/formula/FormulaMarks';
import { UNITS_PER_EM } from '../components/formula/glyphs';
import { layOutLine } from '../components/formula/layOutFormula';
import { parseFormula } from '../components/formula/parseFormula';
import { usePalette } from '../theme/theme';
import type { Point } from '../types/geometry';
import type { ColorName } from '../types/palette';
import { useViewport } from './viewport';

const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

/** `y` is the label's vertical center. */
interface LabelProps extends Point {
  readonly color?: ColorName;
  readonly anchor?: keyof typeof ANCHOR_FRACTIONS;
  /** In canvas units. It is raised where it would be smaller on screen than the app's minimum. */
  readonly fontSize?: number;
}

interface TextLabelProps extends LabelProps {
  readonly text: string;
  readonly isBold?: boolean;
}

export function useLabelFontSize(preferredFontSize: number): number {
  return Math.max(preferredFontSize, useViewport().minimumFontSize);
}

export const TextLabel = memo(function TextLabel(props: TextLabelProps): ReactElement {
  const { x, y, text, color = 'onSurfaceVariant', anchor = 'middle', isBold } = props;
  const fontSize = useLabelFontSize(props.fontSize ?? 13);
  return (
    <Text
      x={x}
      y={y + 0.35 * fontSize}
      fontSize={fontSize}
      fontWeight={isBold ? '700' : '400'}
      textAnchor={anchor}
      fill={usePalette()[color]}
    >
      {text}
    </Text>
  );
});

/** A typeset symbol, from formula source. */
export const MathLabel = memo(function MathLabel(
  props: LabelProps & { readonly source: string },
): ReactElement {
  const { x, y, source, color = 'onSurface', anchor = 'middle' } = props;
  const fontSize = useLabelFontSize(props.fontSize ?? 18);
  const scale = fontSize / UNITS_PER_EM;
  const box = useMemo(() => layOutLine(parseFormula(source), color), [source, color]);
  const left = x - ANCHOR_FRACTIONS[anchor] * box.width * scale;
  return (
    <G transform={`translate(${left} ${y + 0.3 * fontSize}) scale(${scale})`}>
      <FormulaMarks box={box} />
    </G>
  );
});

/** Text in a pill, for a mode or for the notice that an animation is not at true speed. */
export const Badge = memo(function Badge(props: TextLabelProps): ReactElement {
  const { x, y, text, anchor = 'middle' } = props;
  const palette = usePalette();
  const fontSize = useLabelFontSize(props.fontSize ?? 12);
  const width = estimateTextWidth(text, fontSize) + 1.5 * fontSize;
  const height = fontSize + 11;
  const left = x - ANCHOR_FRACTIONS[anchor] * width;
  return (
    <>
      <Rect
        x={left}
        y={y - height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={palette.surface}
        stroke={palette.outline}
      />
      <TextLabel {...props} x={left + width / 2} anchor="middle" fontSize={fontSize} />
    </>
  );
});
