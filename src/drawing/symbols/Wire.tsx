import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import type { ColorName } from '../../types/palette';
import type { WireRoute } from '../wireRoute';

interface WireProps {
  readonly route: WireRoute;
  readonly color?: ColorName;
  readonly opacity?: number;
  readonly width?: number;
}

export const Wire = memo(function Wire({
  route,
  color = 'wire',
  opacity = 1,
  width = 3.5,
}: WireProps): ReactElement {
  return (
    <Path
      d={route.path}
      fill="none"
      stroke={usePalette()[color]}
      strokeOpacity={opacity}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
