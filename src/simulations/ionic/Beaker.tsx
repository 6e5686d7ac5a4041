import { memo, type ReactElement, useId } from 'react';
import { Path } from 'react-native-svg';
import { VerticalGradient } from '../../drawing/VerticalGradient';
import { createIndices, interpolateLinearly } from '../../physics/scalars';
import { useTheme } from '../../theme/theme';
import { BEAKER, SURFACE_Y } from './geometry';

const CORNER_RADIUS = 20;
const LIP_SIZE = 7;
/** Distance from the outer line of the glass to the solution. */
const WALL_THICKNESS = 4;
const MENISCUS_HEIGHT = 4;
const GRADUATION_COUNT = 7;
const GRADUATION_SPACING = 19;

/** Continues a path from the top of the left wall, along the floor, to `endY` on the right wall. */
function createWallPath(inset: number, endY: number): string {
  const radius = CORNER_RADIUS - inset;
  const arc = `a${radius} ${radius} 0 0 0 ${radius}`;
  return `V${BEAKER.bottom - CORNER_RADIUS}${arc} ${radius}H${BEAKER.right - CORNER_RADIUS}${arc} ${-radius}V${endY}`;
}

const GLASS_PATH = [
  `M${BEAKER.left - LIP_SIZE} ${BEAKER.top}q${LIP_SIZE} 0 ${LIP_SIZE} ${LIP_SIZE}`,
  createWallPath(0, BEAKER.top + LIP_SIZE),
  `q0 ${-LIP_SIZE} ${LIP_SIZE} ${-LIP_SIZE}`,
].join('');
/** From the right wall to the left wall. */
const SURFACE_PATH = [
  `M${BEAKER.right - WALL_THICKNESS} ${SURFACE_Y - MENISCUS_HEIGHT}q-2 ${MENISCUS_HEIGHT} -14 ${MENISCUS_HEIGHT}`,
  `H${BEAKER.left + WALL_THICKNESS + 14}q-12 0 -14 ${-MENISCUS_HEIGHT}`,
].join('');
const SOLUTION_PATH = `${SURFACE_PATH}${createWallPath(WALL_THICKNESS, SURFACE_Y - MENISCUS_HEIGHT)}Z`;
const GRADUATION_PATH = createIndices(GRADUATION_COUNT)
  .map(
    (index) => `M${BEAKER.left + 11} ${SURFACE_Y + (index + 1) * GRADUATION_SPACING}h${index % 2 ? 13 : 7}`,
  )
  .join('');

/** `tint` deepens the solution's color, from 0 at the lowest concentration to 1 at the highest. */
export const Beaker = memo(function Beaker({ tint }: { readonly tint: number }): ReactElement {
  const { palette, isDark } = useTheme();
  const gradientId = useId();
  return (
    <>
      <VerticalGradient
        id={gradientId}
        topColor={palette.flux}
        topOpacity={isDark ? 0.26 : 0.13}
        bottomColor={palette.negative}
        bottomOpacity={isDark ? 0.2 : 0.24}
      />
      <Path d={GLASS_PATH} fill={palette.canvas} />
      <Path d={SOLUTION_PATH} fill={`url(#${gradientId})`} fillOpacity={interpolateLinearly(0.45, 1, tint)} />
      <Path d={SURFACE_PATH} fill="none" stroke={palette.flux} strokeOpacity={0.65} strokeWidth={1.5} />
      <Path d={GRADUATION_PATH} stroke={palette.wire} strokeWidth={1.3} strokeLinecap="round" />
      <Path d={GLASS_PATH} fill="none" stroke={palette.wire} strokeWidth={3} strokeLinecap="round" />
    </>
  );
});
