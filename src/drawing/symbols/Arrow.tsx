import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import type { ColorName } from '../../types/palette';
import { createArrowPath } from '../paths';

interface ArrowProps {
  readonly start: Point;
  readonly end: Point;
  readonly color: ColorName;
  readonly width?: number;
}

export function Arrow({ start, end, color, width = 2 }: ArrowProps): ReactElement {
  const paint = usePalette()[color];
  return (
    <Path
      d={createArrowPath(start, end, 4 + 2 * width)}
      fill={paint}
      stroke={paint}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
