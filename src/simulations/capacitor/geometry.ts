/** The positions of the circuit's parts, in canvas units with y down. */
import { BATTERY_TERMINAL_OFFSET } from '../../drawing/symbols/Battery';
import { createWireRoute, type WireRoute } from '../../drawing/wireRoute';
import type { Point, Rectangle } from '../../types/geometry';
import type { ChargingMode } from './parameters';

export const CANVAS_SIZE = { width: 400, height: 216 };

const [LEFT, RIGHT, TOP, BOTTOM] = [34, 312, 30, 170];
const MIDDLE = 102;
const CORNER_RADIUS = 18;

export const BATTERY_CENTER: Point = { x: LEFT, y: MIDDLE };
export const RESISTOR_CENTER: Point = { x: 226, y: TOP };
export const CAPACITOR_CENTER: Point = { x: RIGHT, y: MIDDLE };

/** The pivot is on the resistor's side, so that both loops pass through the resistor. */
export const SWITCH_PIVOT: Point = { x: 152, y: TOP };
/** Both contacts are one lever length, 45 units, from the pivot. */
export const SWITCH_CONTACTS: Record<ChargingMode, Point> = {
  charge: { x: SWITCH_PIVOT.x - 45, y: TOP },
  discharge: { x: SWITCH_PIVOT.x - 27, y: TOP + 36 },
};
export const BYPASS_JUNCTION: Point = { x: SWITCH_CONTACTS.discharge.x, y: BOTTOM };

export const PLATE_GAP = 46;
export const PLATE_THICKNESS = 19;
/** The height of a plate's upper face, which is drawn in perspective. */
export const PLATE_DEPTH = 10;
export const [MINIMUM_PLATE_WIDTH, MAXIMUM_PLATE_WIDTH] = [104, 136];

const PLATE_OUTER_OFFSET = PLATE_GAP / 2 + PLATE_THICKNESS;
/** The upper wire ends in the middle of the upper face. */
export const UPPER_TERMINAL: Point = { x: RIGHT, y: MIDDLE - PLATE_OUTER_OFFSET - PLATE_DEPTH / 2 };

export const PLATE_BOUNDS: Rectangle = {
  x: RIGHT - MAXIMUM_PLATE_WIDTH / 2 - 2,
  y: MIDDLE - PLATE_OUTER_OFFSET - PLATE_DEPTH - 2,
  width: MAXIMUM_PLATE_WIDTH + 4,
  height: 2 * PLATE_OUTER_OFFSET + PLATE_DEPTH + 4,
};
export const PARTICLE_BOUNDS: Rectangle = {
  x: LEFT - 8,
  y: TOP - 8,
  width: RIGHT - LEFT + 16,
  height: BOTTOM - TOP + 16,
};

function createRoute(...vertices: Point[]): WireRoute {
  return createWireRoute(vertices, CORNER_RADIUS);
}

const TO_UPPER_PLATE = [{ x: RIGHT, y: TOP }, UPPER_TERMINAL];
const FROM_LOWER_PLATE = [
  { x: RIGHT, y: MIDDLE + PLATE_GAP / 2 + PLATE_THICKNESS / 2 },
  { x: RIGHT, y: BOTTOM },
];
const FROM_POSITIVE_TERMINAL = [
  { x: LEFT, y: MIDDLE - BATTERY_TERMINAL_OFFSET },
  { x: LEFT, y: TOP },
];
const TO_NEGATIVE_TERMINAL = [
  { x: LEFT, y: BOTTOM },
  { x: LEFT, y: MIDDLE + BATTERY_TERMINAL_OFFSET },
];

/** The wires that belong to both loops. */
export const COMMON_WIRES: readonly WireRoute[] = [
  createRoute(SWITCH_PIVOT, ...TO_UPPER_PLATE),
  createRoute(...FROM_LOWER_PLATE, BYPASS_JUNCTION),
];

/** The wires that carry current in one mode only. */
export const BRANCH_WIRES: Record<ChargingMode, readonly WireRoute[]> = {
  charge: [
    createRoute(...FROM_POSITIVE_TERMINAL, SWITCH_CONTACTS.charge),
    createRoute(BYPASS_JUNCTION, ...TO_NEGATIVE_TERMINAL),
  ],
  discharge: [createRoute(BYPASS_JUNCTION, SWITCH_CONTACTS.discharge)],
};

/** The closed loop of each mode, in the direction of a positive current. No route crosses the plates' gap. */
export const PARTICLE_ROUTES: Record<ChargingMode, readonly WireRoute[]> = {
  charge: [
    createRoute(...FROM_POSITIVE_TERMINAL, ...TO_UPPER_PLATE),
    createRoute(...FROM_LOWER_PLATE, ...TO_NEGATIVE_TERMINAL),
  ],
  discharge: [...COMMON_WIRES, ...BRANCH_WIRES.discharge],
};
