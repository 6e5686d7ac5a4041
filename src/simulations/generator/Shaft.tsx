/** The parts of the rotor that look the same at every phase, split by what they cover. */
import { memo, type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { createCenteredArrowheadPath, createPolylinePath } from '../../drawing/paths';
import { FULL_TURN, QUARTER_TURN } from '../../physics/constants';
import { measureAngle } from '../../physics/vectors';
import { usePalette } from '../../theme/theme';
import { AXLE, CLAMP_RADIUS, COIL_HALF_SIDE, LOWER_RING_Y, RING, UPPER_RING_Y } from './geometry';
import { type MetalColors, useMaterials } from './materials';
import { projectArc } from './projection';

/** The azimuths between which the near and the far wall of a cylinder are seen. */
const WALL_AZIMUTHS = { near: [-QUARTER_TURN, QUARTER_TURN], far: [QUARTER_TURN, 3 * QUARTER_TURN] };
const CLAMP_OVERHANG = 2;
/** The arrow runs toward increasing azimuth, as the phase does. */
const ROTATION_ARROW = { startAzimuth: -2.7, endAzimuth: 0.75, radius: 34, y: 90, headLength: 11 };

interface Cylinder {
  readonly radius: number;
  readonly topY: number;
  readonly bottomY: number;
}

function createWallPath({ radius, topY, bottomY }: Cylinder, wall: keyof typeof WALL_AZIMUTHS): string {
  const [start, end] = WALL_AZIMUTHS[wall];
  return `${createPolylinePath([...projectArc(start, end, radius, topY), ...projectArc(end, start, radius, bottomY)])}Z`;
}

const MetalGradient = memo(function MetalGradient({
  id,
  shadow,
  highlight,
}: MetalColors & { readonly id: string }): ReactElement {
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} x2={1} y2={0}>
        <Stop offset={0} stopColor={shadow} />
        <Stop offset={0.35} stopColor={highlight} />
        <Stop offset={1} stopColor={shadow} />
      </LinearGradient>
    </Defs>
  );
});

/** Fills `path` with the sheen of an upright metal cylinder. */
function MetalSurface({
  path,
  colors,
}: {
  readonly path: string;
  readonly colors: MetalColors;
}): ReactElement {
  const gradientId = useId();
  return (
    <>
      <MetalGradient id={gradientId} {...colors} />
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}

function SteelCylinder(cylinder: Cylinder): ReactElement {
  const { steel } = useMaterials();
  const topFace = createPolylinePath(projectArc(0, FULL_TURN, cylinder.radius, cylinder.topY));
  return (
    <>
      <MetalSurface path={createWallPath(cylinder, 'near')} colors={steel} />
      <Path d={topFace} fill={steel.highlight} stroke={steel.shadow} strokeWidth={0.5} />
    </>
  );
}

/** The axle and its two clamps, stacked from the bottom up because the camera looks down on them. */
export const Axle = memo(function Axle({ bundleWidth }: { readonly bundleWidth: number }): ReactElement {
  const halfHeight = bundleWidth / 2 + CLAMP_OVERHANG;
  const [lowerClamp, upperClamp] = [-COIL_HALF_SIDE, COIL_HALF_SIDE].map((y) => ({
    radius: CLAMP_RADIUS,
    topY: y + halfHeight,
    bottomY: y - halfHeight,
  }));
  return (
    <>
      <SteelCylinder {...AXLE} topY={lowerClamp.bottomY} />
      <SteelCylinder {...lowerClamp} />
      <SteelCylinder {...AXLE} topY={upperClamp.bottomY} bottomY={lowerClamp.topY} />
      <SteelCylinder {...upperClamp} />
      <SteelCylinder {...AXLE} bottomY={upperClamp.topY} />
    </>
  );
});

/** One wall of both slip rings. The axle and the leads are drawn between the far and the near wall. */
export const SlipRingWalls = memo(function SlipRingWalls({
  wall,
}: {
  readonly wall: keyof typeof WALL_AZIMUTHS;
}): ReactElement {
  const { brass } = useMaterials();
  const path = [UPPER_RING_Y, LOWER_RING_Y]
    .map((topY) => createWallPath({ radius: RING.radius, topY, bottomY: topY - RING.height }, wall))
    .join('');
  return wall === 'near' ? (
    <MetalSurface path={path} colors={brass} />
  ) : (
    <Path d={path} fill={brass.shadow} fillOpacity={0.6} />
  );
});

export const RotationArrow = memo(function RotationArrow(): ReactElement {
  const { primary } = usePalette();
  const { startAzimuth, endAzimuth, radius, y, headLength } = ROTATION_ARROW;
  const points = projectArc(startAzimuth, endAzimuth, radius, y);
  const [previous, end] = points.slice(-2);
  return (
    <>
      <Path
        d={createPolylinePath(points)}
        fill="none"
        stroke={primary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        testID="rotation-arrow"
      />
      <Path d={createCenteredArrowheadPath(end, measureAngle(previous, end), headLength)} fill={primary} />
    </>
  );
});
