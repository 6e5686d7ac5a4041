import { memo, type ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import type { ColorName } from '../../types/palette';
import { type Box, listMarks } from './boxes';

/** Draws a laid-out formula in font units, with one path for each color. */
export const FormulaMarks = memo(function FormulaMarks({ box }: { readonly box: Box }): ReactElement {
  const palette = usePalette();
  const pathsByColor = new Map<ColorName, string>();
  const texts: ReactElement[] = [];
  for (const mark of listMarks(box)) {
    const x = Math.round(mark.x);
    const y = Math.round(mark.y);
    if ('outline' in mark) {
      pathsByColor.set(mark.color, `${pathsByColor.get(mark.color) ?? ''}M${x} ${y}${mark.outline}`);
    } else {
      texts.push(
        <Text key={texts.length} x={x} y={y} fontSize={mark.fontSize} fill={palette[mark.color]}>
          {mark.text}
        </Text>,
      );
    }
  }
  // The stroke thickens the font's hairlines, which are too faint at phone sizes.
  const paths = Array.from(pathsByColor, ([color, path]) => (
    <Path key={color} d={path} fill={palette[color]} stroke={palette[color]} strokeWidth={16} />
  ));
  return (
    <>
      {paths}
      {texts}
    </>
  );
});
