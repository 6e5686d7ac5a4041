/** The coil is drawn as two halves, one on each side of the axle, so that the axle can pass between them. */
import { createPolylinePath, formatPoint } from '../../drawing/paths';
import { createIndices } from '../../physics/scalars';
import { measureAngle } from '../../physics/vectors';
import type { Point } from '../../types/geometry';
import { CLAMP_RADIUS, COIL_HALF_SIDE, LOWER_RING_Y, RING, UPPER_RING_Y } from './geometry';
import { PARAMETERS } from './parameters';
import { computeMagnification, projectAroundAxle } from './projection';

const MAXIMUM_STRAND_COUNT = 6;
const STRAND_PITCH = 2.7;
const BUNDLE_MARGIN = 2.4;
const CORNER_RADIUS = 14;
const CORNER_SEGMENT_COUNT = 4;
const LEAD_RADIUS = 9;
/** A circle around the current point, small enough for the wire's stroke to fill it. */
const SOLDER_JOINT_PATH = 'm-1.2 0a1.2 1.2 0 0 0 2.4 0a1.2 1.2 0 0 0 -2.4 0';

/** A point of a half's center line, with its unit tangent. `x` is the distance from the axle. */
interface OutlineVertex extends Point {
  readonly tangent: Point;
}

export interface CoilHalf {
  /** From −1, directly behind the axle, to 1, directly in front of it. */
  readonly proximity: number;
  /** From the upper clamp to the lower clamp, on the canvas. */
  readonly centerLine: readonly Point[];
  /** The midpoint of the vertical side, on the canvas. */
  readonly sideCenter: Point;
  readonly bundleWidth: number;
  readonly strandPath: string;
  /** The wire from this half's end of the coil to its slip ring. */
  readonly leadPath: string;
}

/** Returns a clockwise quarter circle whose first vertex is at `startAngle` from its center. */
function createCorner(centerY: number, startAngle: number): OutlineVertex[] {
  return createIndices(CORNER_SEGMENT_COUNT + 1).map((index) => {
    const angle = startAngle - (Math.PI / 2) * (index / CORNER_SEGMENT_COUNT);
    return {
      x: COIL_HALF_SIDE - CORNER_RADIUS + CORNER_RADIUS * Math.cos(angle),
      y: centerY + CORNER_RADIUS * Math.sin(angle),
      tangent: { x: Math.sin(angle), y: -Math.cos(angle) },
    };
  });
}

const HALF_OUTLINE: readonly OutlineVertex[] = [
  { x: CLAMP_RADIUS, y: COIL_HALF_SIDE, tangent: { x: 1, y: 0 } },
  ...createCorner(COIL_HALF_SIDE - CORNER_RADIUS, Math.PI / 2),
  ...createCorner(CORNER_RADIUS - COIL_HALF_SIDE, 0),
  { x: CLAMP_RADIUS, y: -COIL_HALF_SIDE, tangent: { x: -1, y: 0 } },
];

/** Returns the number of wires drawn across the bundle, which grows with the square root of its cross-section. */
export function computeStrandCount(turnCount: number): number {
  return Math.ceil(MAXIMUM_STRAND_COUNT * Math.sqrt(turnCount / PARAMETERS.turnCount.maximum));
}

export function computeBundleWidth(strandCount: number): number {
  return strandCount * STRAND_PITCH + BUNDLE_MARGIN;
}

/** The bundle is round, so from any direction its wires appear as parallels of its center line. */
function createStrandPath(
  azimuth: number,
  centerLine: readonly Point[],
  strandCount: number,
  pitch: number,
): string {
  const normals = HALF_OUTLINE.map(({ x, y, tangent }, index) => {
    const nextPoint = projectAroundAxle(azimuth, x + tangent.x, y + tangent.y);
    const direction = measureAngle(centerLine[index], nextPoint);
    return { x: -Math.sin(direction), y: Math.cos(direction) };
  });
  const strandPaths = createIndices(strandCount).map((strandIndex) => {
    const offset = (strandIndex - (strandCount - 1) / 2) * pitch;
    return createPolylinePath(
      centerLine.map(({ x, y }, index) => ({
        x: x + offset * normals[index].x,
        y: y + offset * normals[index].y,
      })),
    );
  });
  return strandPaths.join('');
}

/** The lead runs down beside the axle, inside the rings, and then outward to the rim of the ring at `ringY`. */
function createLeadPath(azimuth: number, ringY: number, strandCount: number): string {
  const start = projectAroundAxle(
    azimuth,
    LEAD_RADIUS,
    -COIL_HALF_SIDE - ((strandCount - 1) * STRAND_PITCH) / 2,
  );
  const bend = projectAroundAxle(azimuth, LEAD_RADIUS, ringY + 3);
  const joint = projectAroundAxle(azimuth, RING.radius, ringY);
  return `M${formatPoint(start)}L${formatPoint(bend)}L${formatPoint(joint)}${SOLDER_JOINT_PATH}`;
}

function createCoilHalf(azimuth: number, ringY: number, strandCount: number): CoilHalf {
  const proximity = Math.cos(azimuth);
  const magnification = computeMagnification(COIL_HALF_SIDE * proximity);
  const centerLine = HALF_OUTLINE.map(({ x, y }) => projectAroundAxle(azimuth, x, y));
  return {
    proximity,
    centerLine,
    sideCenter: projectAroundAxle(azimuth, COIL_HALF_SIDE, 0),
    bundleWidth: computeBundleWidth(strandCount) * magnification,
    strandPath: createStrandPath(azimuth, centerLine, strandCount, STRAND_PITCH * magnification),
    leadPath: createLeadPath(azimuth, ringY, strandCount),
  };
}

/** Returns the far half, then the near half. The half at azimuth `phase` is wired to the upper ring. */
export function createCoilHalves(phase: number, strandCount: number): [CoilHalf, CoilHalf] {
  const upperRingHalf = createCoilHalf(phase, UPPER_RING_Y, strandCount);
  const lowerRingHalf = createCoilHalf(phase + Math.PI, LOWER_RING_Y, strandCount);
  return upperRingHalf.proximity < 0 ? [upperRingHalf, lowerRingHalf] : [lowerRingHalf, upperRingHalf];
}
