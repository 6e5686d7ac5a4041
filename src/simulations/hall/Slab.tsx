import { memo, type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { createPolylinePath } from '../../drawing/paths';
import { offsetPoint } from '../../physics/vectors';
import { useTheme, usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import { BOTTOM, DEPTH_DIRECTION, FACE, LEFT, RIGHT, TOP } from './geometry';

const ELECTRODE_WIDTH = 7;

/** Returns the outline of the face that extends back from the front edge between `start` and `end`. */
function createSideFacePath(start: Point, end: Point, depth: number): string {
  const backCorners = [end, start].map((corner) => offsetPoint(corner, DEPTH_DIRECTION, depth));
  return `${createPolylinePath([start, end, ...backCorners])}Z`;
}

/** The sample in oblique projection: its front and top, and the copper electrode that covers its right end. */
export const Slab = memo(function Slab({ depth }: { readonly depth: number }): ReactElement {
  const { palette, isDark } = useTheme();
  const createTopPath = (left: number, right: number): string =>
    createSideFacePath({ x: left, y: TOP }, { x: right, y: TOP }, depth);
  const endPath = createSideFacePath({ x: RIGHT, y: TOP }, { x: RIGHT, y: BOTTOM }, depth);
  const outlineProps = { stroke: palette.wire, strokeWidth: 1.2, strokeLinejoin: 'round' } as const;
  return (
    <>
      <Path d={createTopPath(LEFT, RIGHT)} fill={palette.outline} {...outlineProps} testID="slab-top" />
      <Rect {...FACE} fill={palette.surfaceVariant} {...outlineProps} />
      <Path
        d={
          createTopPath(LEFT, LEFT + ELECTRODE_WIDTH) +
          createTopPath(RIGHT - ELECTRODE_WIDTH, RIGHT) +
          endPath
        }
        fill={palette.copper}
        stroke={palette.copper}
        strokeWidth={1.2}
        strokeLinejoin="round"
      />
      <Path
        d={endPath}
        fill={isDark ? palette.canvas : palette.onSurface}
        fillOpacity={isDark ? 0.5 : 0.28}
      />
    </>
  );
});

/** The fronts of the electrodes, which are drawn over the carriers that enter and leave through them. */
export const ElectrodeFronts = memo(function ElectrodeFronts(): ReactElement {
  const { copper, onFill } = usePalette();
  const id = useId();
  const path = [LEFT, RIGHT - ELECTRODE_WIDTH]
    .map((left) => `M${left} ${TOP}h${ELECTRODE_WIDTH}V${BOTTOM}H${left}Z`)
    .join('');
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={onFill} stopOpacity={0.4} />
          <Stop offset={0.7} stopColor={onFill} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={copper} stroke={copper} strokeWidth={1.2} strokeLinejoin="round" />
      <Path d={path} fill={`url(#${id})`} />
    </>
  );
});
