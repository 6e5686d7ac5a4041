/** The circuit in canvas units, with y down. */
import { BATTERY_TERMINAL_OFFSET } from '../../drawing/symbols/Battery';
import { createWireRoute } from '../../drawing/wireRoute';

export const CANVAS_SIZE = { width: 400, height: 268 };
export const [LEFT, RIGHT, TOP, BOTTOM] = [62, 338, 52, 220];
export const CENTER = { x: (LEFT + RIGHT) / 2, y: (TOP + BOTTOM) / 2 };
export const RESISTOR_SIZE = { width: 28, height: 76 };
export const PARTICLE_BOUNDS = {
  x: LEFT - 8,
  y: TOP - 8,
  width: RIGHT - LEFT + 16,
  height: BOTTOM - TOP + 16,
};
const CORNER_RADIUS = 24;

const UPPER_VERTICES = [
  { x: LEFT, y: CENTER.y - BATTERY_TERMINAL_OFFSET },
  { x: LEFT, y: TOP },
  { x: RIGHT, y: TOP },
];

/** The wire at the high potential: from the positive terminal to the resistor. */
export const HIGH_SIDE = createWireRoute(
  [...UPPER_VERTICES, { x: RIGHT, y: CENTER.y - RESISTOR_SIZE.height / 2 }],
  CORNER_RADIUS,
);

/** The whole loop, in the direction of the conventional current. */
export const LOOP = createWireRoute(
  [
    ...UPPER_VERTICES,
    { x: RIGHT, y: BOTTOM },
    { x: LEFT, y: BOTTOM },
    { x: LEFT, y: CENTER.y + BATTERY_TERMINAL_OFFSET },
  ],
  CORNER_RADIUS,
);
