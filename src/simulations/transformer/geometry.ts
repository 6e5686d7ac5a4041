/** The apparatus in canvas units, with y down. */
import { type CoilGeometry, getCoilPoint } from '../../drawing/symbols/Coil';
import { createWireRoute, type WireRoute } from '../../drawing/wireRoute';
import type { Point, Rectangle } from '../../types/geometry';
import type { WindingName } from './model';

export const CANVAS_SIZE = { width: 400, height: 274 };
export const CENTER_X = CANVAS_SIZE.width / 2;

/** The outer edge of the core's front face. */
export const CORE: Rectangle = { x: 99, y: 54, width: 190, height: 186 };
/** The width of each leg and yoke of the core. */
export const LIMB_WIDTH = 34;
/** The offset of the rearmost lamination from the front face. */
export const CORE_DEPTH: Point = { x: 12, y: -12 };
const CORE_OUTER_RADIUS = 26;
const CORE_INNER_RADIUS = 5;

export const CIRCUIT_CENTER_Y = CORE.y + (CORE.height + CORE_DEPTH.y) / 2;
export const CIRCUIT_HALF_HEIGHT = 45;
/** The direction along x from the core toward each winding's circuit. */
export const OUTWARD_SIGN: Record<WindingName, 1 | -1> = { primary: -1, secondary: 1 };
/** Distances from the canvas's center line. */
const DEVICE_OFFSET = 160;
const LEAD_BEND_OFFSET = 124;
const LEAD_CORNER_RADIUS = 8;
/** A lead whose terminal is nearer to its rail than this runs straight, without two tight bends. */
const MINIMUM_LEAD_STEP = 10;

const COIL_RADIUS = 31;
/** Positive, since the core is seen from above. */
const COIL_BULGE = 6;
const MAXIMUM_LOOP_PITCH = 9;
const MAXIMUM_WIRE_WIDTH = 4;
const WIRE_WIDTH_PER_PITCH = 0.62;
const TURNS_PER_LOOP = 10;
const PROPORTIONAL_TURN_LIMIT = 200;
const LOOPS_PER_DOUBLING = 4;

export interface WindingGeometry {
  readonly coil: CoilGeometry;
  readonly wireWidth: number;
  /** From the coil's upper terminal, through the source or the lamp, to its lower terminal. */
  readonly route: WireRoute;
}

/** Returns a closed subpath around the core's front face, `inset` inside its outer edge. */
export function createCoreLoopPath(inset: number): string {
  const radius = CORE_OUTER_RADIUS + ((CORE_INNER_RADIUS - CORE_OUTER_RADIUS) * inset) / LIMB_WIDTH;
  const [left, top] = [CORE.x + inset, CORE.y + inset];
  const [right, bottom] = [CORE.x + CORE.width - inset, CORE.y + CORE.height - inset];
  const arc = `A${radius} ${radius} 0 0 1`;
  return [
    `M${left + radius} ${top}`,
    `H${right - radius}${arc} ${right} ${top + radius}`,
    `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
    `H${left + radius}${arc} ${left} ${bottom - radius}`,
    `V${top + radius}${arc} ${left + radius} ${top}Z`,
  ].join('');
}

/** Returns the center of the source (primary) or of the lamp (secondary). */
export function getDeviceCenter(windingName: WindingName): Point {
  return { x: CENTER_X + OUTWARD_SIGN[windingName] * DEVICE_OFFSET, y: CIRCUIT_CENTER_Y };
}

/** Returns the number of loops drawn: in proportion while they fit on the leg, and logarithmic above that. */
export function computeLoopCount(turnCount: number): number {
  const proportionalTurnCount = Math.min(turnCount, PROPORTIONAL_TURN_LIMIT);
  const doublingCount = Math.log2(turnCount / proportionalTurnCount);
  return Math.round(proportionalTurnCount / TURNS_PER_LOOP + LOOPS_PER_DOUBLING * doublingCount);
}

function createCircuitRoute(windingName: WindingName, coil: CoilGeometry): WireRoute {
  const outwardSign = OUTWARD_SIGN[windingName];
  const bendX = CENTER_X + outwardSign * LEAD_BEND_OFFSET;
  const deviceX = getDeviceCenter(windingName).x;
  const createLeadVertices = (terminal: Point, railY: number): Point[] =>
    Math.abs(railY - terminal.y) < MINIMUM_LEAD_STEP
      ? [terminal, { x: deviceX, y: terminal.y }]
      : [terminal, { x: bendX, y: terminal.y }, { x: bendX, y: railY }, { x: deviceX, y: railY }];
  const upperLead = createLeadVertices(getCoilPoint(coil, 0), CIRCUIT_CENTER_Y - CIRCUIT_HALF_HEIGHT);
  const lowerLead = createLeadVertices(
    getCoilPoint(coil, coil.loopCount),
    CIRCUIT_CENTER_Y + CIRCUIT_HALF_HEIGHT,
  );
  return createWireRoute([...upperLead, ...lowerLead.reverse()], LEAD_CORNER_RADIUS);
}

/**
 * Each coil starts at its upper terminal and crosses the front of its leg toward the window. The coils are
 * mirror images on opposite legs, so a current into either upper terminal magnetizes the core clockwise.
 */
export function createWindingGeometry(windingName: WindingName, turnCount: number): WindingGeometry {
  const loopCount = computeLoopCount(turnCount);
  const pitch = Math.min(MAXIMUM_LOOP_PITCH, (2 * CIRCUIT_HALF_HEIGHT) / loopCount);
  const coil: CoilGeometry = {
    x: CENTER_X + (OUTWARD_SIGN[windingName] * (CORE.width - LIMB_WIDTH)) / 2,
    y: CIRCUIT_CENTER_Y,
    axis: 'vertical',
    length: pitch * loopCount,
    radius: COIL_RADIUS,
    bulge: COIL_BULGE,
    loopCount,
    terminalSide: OUTWARD_SIGN[windingName],
  };
  return {
    coil,
    wireWidth: Math.min(MAXIMUM_WIRE_WIDTH, WIRE_WIDTH_PER_PITCH * pitch),
    route: createCircuitRoute(windingName, coil),
  };
}
