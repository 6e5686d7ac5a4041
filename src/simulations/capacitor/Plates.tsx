import { memo, type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { createArrowPath, createPolylinePath, createSignPath } from '../../drawing/paths';
import { VerticalGradient } from '../../drawing/VerticalGradient';
import { computeLogarithmicFraction, createIndices, interpolateLinearly } from '../../physics/scalars';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import {
  CAPACITOR_CENTER,
  MAXIMUM_PLATE_WIDTH,
  MINIMUM_PLATE_WIDTH,
  PLATE_DEPTH,
  PLATE_GAP,
  PLATE_THICKNESS,
  UPPER_TERMINAL,
} from './geometry';
import { PARAMETERS } from './parameters';

export const SIGNS_PER_ROW = 12;
const SIGNS_PER_FIELD_LINE = 2;
const SIDE_MARGIN = 4;
/** How much narrower the far edge of a plate is on each side. */
const PERSPECTIVE_INSET = 12;

const GAP_TOP = CAPACITOR_CENTER.y - PLATE_GAP / 2;
const GAP_BOTTOM = CAPACITOR_CENTER.y + PLATE_GAP / 2;
const UPPER_PLATE_TOP = GAP_TOP - PLATE_THICKNESS;
const FAR_EDGE_TOP = UPPER_PLATE_TOP - PLATE_DEPTH;
const LOWER_PLATE_BOTTOM = GAP_BOTTOM + PLATE_THICKNESS;
const PLATE_TOPS = [UPPER_PLATE_TOP, GAP_BOTTOM];
/** The ellipse where the wire meets the upper plate. */
const TERMINAL_PATH = `M${UPPER_TERMINAL.x - 7} ${UPPER_TERMINAL.y}a7 2.8 0 0 1 14 0a7 2.8 0 0 1 -14 0`;

interface PlatesProps {
  readonly width: number;
}

/** The gap is fixed, so a larger capacitance has wider plates. */
export function computePlateWidth(capacitance: number): number {
  const { minimum, maximum } = PARAMETERS.capacitance;
  const fraction = computeLogarithmicFraction(capacitance, minimum, maximum);
  // Whole units are shorter in path text.
  return Math.round(interpolateLinearly(MINIMUM_PLATE_WIDTH, MAXIMUM_PLATE_WIDTH, fraction));
}

/** Returns the x of `count` items that are spread evenly across a plate. */
function distributeAcrossPlate(count: number, width: number): number[] {
  return createIndices(count).map(
    (index) => CAPACITOR_CENTER.x + (width - 2 * SIDE_MARGIN) * ((index + 0.5) / count - 0.5),
  );
}

/** Returns the centers of the signs on the plate whose front face starts at `top`, in one or two rows. */
function layOutSigns(count: number, width: number, top: number): Point[] {
  const rowCounts = count <= SIGNS_PER_ROW ? [count] : [Math.ceil(count / 2), Math.floor(count / 2)];
  return rowCounts.flatMap((rowCount, rowIndex) => {
    const y = top + (PLATE_THICKNESS * (rowIndex + 0.5)) / rowCounts.length;
    return distributeAcrossPlate(rowCount, width).map((x) => ({ x, y }));
  });
}

/** Returns an open path along the left, far and right edges of the upper face whose near edge is at `y`. */
function createUpperFacePath(width: number, y: number): string {
  const [left, right] = [CAPACITOR_CENTER.x - width / 2, CAPACITOR_CENTER.x + width / 2];
  return createPolylinePath([
    { x: left, y },
    { x: left + PERSPECTIVE_INSET, y: y - PLATE_DEPTH },
    { x: right - PERSPECTIVE_INSET, y: y - PLATE_DEPTH },
    { x: right, y },
  ]);
}

/** The two uncharged metal plates, seen from slightly above. */
export const Plates = memo(function Plates({ width }: PlatesProps): ReactElement {
  const palette = usePalette();
  const faceGradientId = useId();
  const left = CAPACITOR_CENTER.x - width / 2;
  const frontFaces = PLATE_TOPS.map((top) => `M${left} ${top}h${width}v${PLATE_THICKNESS}h${-width}Z`);
  return (
    <>
      <VerticalGradient id={faceGradientId} topColor={palette.wire} topOpacity={0.3} bottomOpacity={0.7} />
      {PLATE_TOPS.map((top) => (
        <Path key={top} d={createUpperFacePath(width, top)} fill={`url(#${faceGradientId})`} />
      ))}
      <Path d={frontFaces.join('') + TERMINAL_PATH} fill={palette.wire} />
    </>
  );
});

const TintGradient = memo(function TintGradient({ id }: { readonly id: string }): ReactElement {
  const { positiveFill, negativeFill } = usePalette();
  // Each edge spans half a unit, so that no two stops share an offset.
  const stops = [
    { y: FAR_EDGE_TOP, color: positiveFill, opacity: 0.25 },
    { y: UPPER_PLATE_TOP - 0.5, color: positiveFill, opacity: 0.55 },
    { y: UPPER_PLATE_TOP, color: positiveFill, opacity: 1 },
    { y: GAP_TOP, color: positiveFill, opacity: 1 },
    { y: GAP_TOP + 0.5, color: positiveFill, opacity: 0.26 },
    { y: CAPACITOR_CENTER.y, color: negativeFill, opacity: 0.08 },
    { y: GAP_BOTTOM - 0.5, color: negativeFill, opacity: 0.34 },
    { y: GAP_BOTTOM, color: negativeFill, opacity: 1 },
  ];
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
        {stops.map(({ y, color, opacity }) => (
          <Stop
            key={y}
            offset={(y - FAR_EDGE_TOP) / (LOWER_PLATE_BOTTOM - FAR_EDGE_TOP)}
            stopColor={color}
            stopOpacity={opacity}
          />
        ))}
      </LinearGradient>
    </Defs>
  );
});

/** Colors the upper plate red, the lower plate blue and the gap faintly. `intensity`, 0 to 1, changes one node. */
export function PlateTint({ width, intensity }: PlatesProps & { readonly intensity: number }): ReactElement {
  const gradientId = useId();
  return (
    <>
      <TintGradient id={gradientId} />
      <Path
        d={`${createUpperFacePath(width, UPPER_PLATE_TOP)}V${LOWER_PLATE_BOTTOM}h${-width}Z`}
        fill={`url(#${gradientId})`}
        fillOpacity={intensity}
      />
    </>
  );
}

/** `signCount` signs on each plate, and field lines from + to − in proportion, and the plates' lit edges. */
export const PlateCharges = memo(function PlateCharges({
  width,
  signCount,
}: PlatesProps & { readonly signCount: number }): ReactElement {
  const palette = usePalette();
  const armLength = signCount <= SIGNS_PER_ROW ? 3 : 2.4;
  const createSignsPath = (sign: 1 | -1, top: number): string =>
    layOutSigns(signCount, width, top)
      .map((center) => createSignPath(center, sign, armLength))
      .join('');
  const fieldPath = distributeAcrossPlate(Math.ceil(signCount / SIGNS_PER_FIELD_LINE), width)
    .map((x) => createArrowPath({ x, y: GAP_TOP + 2 }, { x, y: GAP_BOTTOM - 3 }, 7))
    .join('');
  const signProps = { stroke: palette.onFill, strokeWidth: 1.6, strokeLinecap: 'round' } as const;
  return (
    <>
      <Path
        d={fieldPath}
        fill={palette.positive}
        stroke={palette.positive}
        strokeWidth={1.4}
        strokeLinejoin="round"
        testID="field-lines"
      />
      <Path
        d={`M${CAPACITOR_CENTER.x - width / 2} ${UPPER_PLATE_TOP}h${width}m0 ${GAP_BOTTOM - UPPER_PLATE_TOP}h${-width}`}
        stroke={palette.onFill}
        strokeOpacity={0.55}
      />
      <Path d={createSignsPath(1, UPPER_PLATE_TOP)} {...signProps} testID="positive-signs" />
      <Path d={createSignsPath(-1, GAP_BOTTOM)} {...signProps} testID="negative-signs" />
    </>
  );
});
