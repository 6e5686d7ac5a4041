import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { FULL_TURN } from '../../physics/constants';
import { createIndices } from '../../physics/scalars';
import { useTheme } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import { createRelativePolylinePath, formatPoint } from '../paths';

const SAMPLES_PER_HALF_LOOP = 12;

/** A helix, centered on `x` and `y`, whose first loop starts at the left or at the top of its axis. */
export interface CoilGeometry extends Point {
  readonly axis: 'horizontal' | 'vertical';
  readonly length: number;
  readonly radius: number;
  /** How far a loop bulges along the axis in perspective. Its sign chooses the end that faces the viewer. */
  readonly bulge: number;
  readonly loopCount: number;
  /** The side of the axis on which the wire starts and ends: −1 is above or left, 1 is below or right. */
  readonly terminalSide: 1 | -1;
}

/**
 * Returns the point `loopPosition` loops along the wire. The first half of each loop, from the terminal
 * side to the opposite side, is nearer to the viewer than the axis.
 */
export function getCoilPoint(coil: CoilGeometry, loopPosition: number): Point {
  const angle = FULL_TURN * loopPosition;
  const axialOffset = coil.length * (loopPosition / coil.loopCount - 0.5) + coil.bulge * Math.sin(angle);
  const radialOffset = coil.terminalSide * coil.radius * Math.cos(angle);
  return coil.axis === 'horizontal'
    ? { x: coil.x + axialOffset, y: coil.y + radialOffset }
    : { x: coil.x + radialOffset, y: coil.y + axialOffset };
}

/** Returns one half of every loop. The halves differ only by a translation, so the shape is computed once. */
function createHalfLoopsPath(coil: CoilGeometry, startPosition: number): string {
  const points = createIndices(SAMPLES_PER_HALF_LOOP + 1).map((index) =>
    getCoilPoint(coil, startPosition + index / (2 * SAMPLES_PER_HALF_LOOP)),
  );
  const shape = createRelativePolylinePath(points);
  return createIndices(coil.loopCount)
    .map((loopIndex) => `M${formatPoint(getCoilPoint(coil, startPosition + loopIndex))}${shape}`)
    .join('');
}

interface CoilProps extends CoilGeometry {
  /** Draw `far`, then whatever passes through the coil, then `near`. */
  readonly half: 'far' | 'near';
  readonly wireWidth: number;
}

export const Coil = memo(function Coil({ half, wireWidth, ...coil }: CoilProps): ReactElement {
  const { palette, isDark } = useTheme();
  const path = createHalfLoopsPath(coil, half === 'near' ? 0 : 0.5);
  const strokeProps = { d: path, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  const shadeColor = isDark ? '#7A4E31' : '#8F4E22';
  if (half === 'far') {
    return (
      <Path
        {...strokeProps}
        stroke={shadeColor}
        strokeOpacity={isDark ? 1 : 0.55}
        strokeWidth={0.85 * wireWidth}
      />
    );
  }
  return (
    <>
      <Path {...strokeProps} stroke={shadeColor} strokeWidth={wireWidth + 1} />
      <Path {...strokeProps} stroke={palette.copper} strokeWidth={wireWidth} />
      <Path {...strokeProps} stroke="#FFE2C4" strokeOpacity={0.5} strokeWidth={0.28 * wireWidth} />
    </>
  );
});
