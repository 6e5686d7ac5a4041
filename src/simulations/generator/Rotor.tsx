import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createPolylinePath } from '../../drawing/paths';
import { interpolateLinearly } from '../../physics/scalars';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import { type CoilHalf, computeBundleWidth, computeStrandCount, createCoilHalves } from './coilGeometry';
import { createCurrentArrowPath } from './currentArrows';
import { createFieldLines, createForegroundLinePath } from './fieldLines';
import { useMaterials } from './materials';
import { Axle, RotationArrow, SlipRingWalls } from './Shaft';
import { FIELD_LINE_WIDTH } from './Stator';

const WIRE_WIDTH = 1.9;
const [FARTHEST_WIRE_OPACITY, NEAREST_WIRE_OPACITY] = [0.68, 1];
const [ZERO_FLUX_OPACITY, PEAK_FLUX_OPACITY] = [0.02, 0.36];
/** The mean of |cos θ|. */
const MEAN_FLUX_FRACTION = 2 / Math.PI;

function Wires({ half, testID }: { readonly half: CoilHalf; readonly testID: string }): ReactElement {
  return (
    <Path
      d={half.strandPath + half.leadPath}
      fill="none"
      stroke={useMaterials().wire}
      strokeOpacity={interpolateLinearly(
        FARTHEST_WIRE_OPACITY,
        NEAREST_WIRE_OPACITY,
        (half.proximity + 1) / 2,
      )}
      strokeWidth={WIRE_WIDTH}
      strokeLinejoin="round"
      testID={testID}
    />
  );
}

interface RotorProps {
  readonly phase: number;
  readonly turnCount: number;
  readonly fluxDensity: number;
  /** Tints the coil's face by the mean flux, where the tint would otherwise flash. */
  readonly isTintSteady?: boolean;
  /** Adds the load current's arrow, which shares one node with the coil's arrows. */
  readonly loadArrowCenter?: Point;
}

/** Everything that turns, painted from back to front. A change of `phase` changes six nodes. */
export function Rotor({
  phase,
  turnCount,
  fluxDensity,
  isTintSteady,
  loadArrowCenter,
}: RotorProps): ReactElement {
  const palette = usePalette();
  const materials = useMaterials();
  const strandCount = computeStrandCount(turnCount);
  const [farHalf, nearHalf] = createCoilHalves(phase, strandCount);
  const fluxFraction = isTintSteady ? MEAN_FLUX_FRACTION : Math.abs(Math.cos(phase));
  const bundleProps = { stroke: materials.bundle, strokeLinejoin: 'round' } as const;
  return (
    <>
      <SlipRingWalls wall="far" />
      {/* The whole loop gives the face its fill and the far half its stroke. The wider near half covers the rest. */}
      <Path
        d={`${createPolylinePath([...farHalf.centerLine, ...[...nearHalf.centerLine].reverse()])}Z`}
        fill={palette.flux}
        fillOpacity={interpolateLinearly(ZERO_FLUX_OPACITY, PEAK_FLUX_OPACITY, fluxFraction)}
        strokeWidth={farHalf.bundleWidth}
        {...bundleProps}
        testID="coil-face"
      />
      <Wires half={farHalf} testID="coil-far-wires" />
      <Axle bundleWidth={computeBundleWidth(strandCount)} />
      <RotationArrow />
      <Path
        d={createPolylinePath(nearHalf.centerLine)}
        fill="none"
        strokeWidth={nearHalf.bundleWidth}
        {...bundleProps}
      />
      <Wires half={nearHalf} testID="coil-near-wires" />
      <SlipRingWalls wall="near" />
      <Path
        d={createForegroundLinePath(createFieldLines(fluxDensity), phase, [farHalf, nearHalf])}
        fill="none"
        stroke={materials.fieldLine}
        strokeWidth={FIELD_LINE_WIDTH}
      />
      <Path
        d={createCurrentArrowPath(phase, [farHalf, nearHalf], loadArrowCenter)}
        fill={palette.current}
        testID="current-arrows"
      />
    </>
  );
}
