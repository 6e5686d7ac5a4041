import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import { Glow } from './Glow';

const LAMP_RADIUS = 15;
export const LAMP_GLOW_RADIUS = 44;

/** The circuit symbol of a lamp. A change of `brightness`, from 0 to 1, changes two nodes, or three as the cross darkens. */
export const Lamp = memo(function Lamp({
  x,
  y,
  brightness,
}: Point & { readonly brightness: number }): ReactElement {
  const { palette, isDark } = useTheme();
  const arm = LAMP_RADIUS * Math.SQRT1_2;
  const cross = `M${x - arm} ${y - arm}l${2 * arm} ${2 * arm}m0 ${-2 * arm}l${-2 * arm} ${2 * arm}`;
  return (
    <>
      <Glow x={x} y={y} radius={LAMP_GLOW_RADIUS} intensity={brightness} />
      <Circle cx={x} cy={y} r={LAMP_RADIUS} fill={palette.surface} />
      <Circle
        cx={x}
        cy={y}
        r={LAMP_RADIUS}
        fill={isDark ? palette.glow : '#FFE9A8'}
        fillOpacity={brightness}
        stroke={palette.current}
        strokeWidth={2}
      />
      <Path d={cross} stroke={isDark && brightness > 0.4 ? '#5C3A00' : palette.current} strokeWidth={2} />
    </>
  );
});
