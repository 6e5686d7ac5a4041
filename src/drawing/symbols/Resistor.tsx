import { memo, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import type { Point, Size } from '../../types/geometry';

/** The rectangular IEC and JIS symbol, centered on `x` and `y`. */
export const Resistor = memo(function Resistor({ x, y, width, height }: Point & Size): ReactElement {
  const palette = usePalette();
  return (
    <Rect
      x={x - width / 2}
      y={y - height / 2}
      width={width}
      height={height}
      rx={3}
      fill={palette.surface}
      stroke={palette.onSurface}
      strokeWidth={2}
    />
  );
});
