import { createArrowheadPath, createPolylinePath } from '../../drawing/paths';
import { clamp, createIndices } from '../../physics/scalars';
import type { CoilHalf } from './coilGeometry';
import { AXLE, COIL_HALF_SIDE, POLE } from './geometry';
import { CAMERA, CANVAS_ORIGIN, computeMagnification, projectPoint } from './projection';

const MINIMUM_LINE_COUNT = 2;
const LINES_PER_TESLA = 6;
/** The height on the canvas over which the lines are spread. */
const SPREAD = 96;
/** Neighboring lines pass on opposite sides of the axle. */
const DEPTHS = [-26, 12, -12, 26];
const ARROWHEAD_TIP_XS = [-92, 100];
const ARROWHEAD_LENGTH = 8;
/** The coil covers no part of a line beyond this distance from the axle on the canvas. */
const OVERLAP_HALF_WIDTH = COIL_HALF_SIDE + 14;
/** Two circles around the current point, which the line's stroke merges into a dot. */
const CROSSING_MARK_PATH = 'm-2 0a2 2 0 0 0 4 0a2 2 0 0 0 -4 0m1.2 0a.8 .8 0 0 0 1.6 0a.8 .8 0 0 0 -1.6 0';

/** A line parallel to the x axis, from the N pole to the S pole. */
interface FieldLine {
  readonly y: number;
  readonly z: number;
}

/** An upright part of the rotor, which hides the lines behind it: a side of the coil, or the axle. */
interface Column {
  readonly canvasX: number;
  readonly z: number;
  readonly radius: number;
}

/** Returns lines at several depths, whose heights are chosen so that they are evenly spaced on the canvas. */
export function createFieldLines(fluxDensity: number): FieldLine[] {
  const lineCount = Math.round(MINIMUM_LINE_COUNT + LINES_PER_TESLA * fluxDensity);
  return createIndices(lineCount).map((index) => {
    const apparentY = SPREAD * (0.5 - (index + 0.5) / lineCount);
    const z = DEPTHS[index % DEPTHS.length];
    return { y: CAMERA.y - (CAMERA.y - apparentY) / computeMagnification(z), z };
  });
}

export function createFieldLinePath(lines: readonly FieldLine[]): string {
  return lines
    .map((line) => createPolylinePath([-POLE.innerX, POLE.innerX].map((x) => projectPoint({ ...line, x }))))
    .join('');
}

export function createFieldArrowheadPath(lines: readonly FieldLine[]): string {
  return lines
    .flatMap((line) =>
      ARROWHEAD_TIP_XS.map((x) => createArrowheadPath(projectPoint({ ...line, x }), 0, ARROWHEAD_LENGTH)),
    )
    .join('');
}

function getOccludingColumns(halves: readonly CoilHalf[]): Column[] {
  const sides = halves.map(({ sideCenter, proximity, bundleWidth }) => ({
    canvasX: sideCenter.x,
    z: COIL_HALF_SIDE * proximity,
    radius: bundleWidth / 2,
  }));
  return [...sides, { canvasX: CANVAS_ORIGIN.x, z: 0, radius: AXLE.radius }];
}

/**
 * Returns the parts of the lines that pass in front of the coil and the axle, with a mark wherever a line is
 * seen to pass through the coil. Each part runs from the camera's side of the coil's plane to that plane,
 * or to the edge of a column that hides it sooner.
 */
export function createForegroundLinePath(
  lines: readonly FieldLine[],
  phase: number,
  halves: readonly CoilHalf[],
): string {
  // The plane is x = z·tan(phase). The camera is to its left when the slope is positive.
  const slope = Math.tan(phase);
  const direction = slope >= 0 ? 1 : -1;
  const startX = CANVAS_ORIGIN.x - direction * OVERLAP_HALF_WIDTH;
  const columns = getOccludingColumns(halves);
  const paths = lines.map((line) => {
    const crossing = projectPoint({ ...line, x: line.z * slope });
    const crossingDistance = direction * (crossing.x - startX);
    const columnDistances = columns
      .filter(({ z }) => z > line.z)
      .map(({ canvasX, radius }) => direction * (canvasX - startX) - radius);
    const length = clamp(Math.min(crossingDistance, ...columnDistances), 0, 2 * OVERLAP_HALF_WIDTH);
    const segment = createPolylinePath(
      [startX, startX + direction * length].map((x) => ({ x, y: crossing.y })),
    );
    const crossesCoil = Math.hypot(line.z * slope, line.z) < COIL_HALF_SIDE;
    return crossesCoil && length === crossingDistance ? segment + CROSSING_MARK_PATH : segment;
  });
  return paths.join('');
}
