/** The apparatus in canvas units, y down. */
import { BATTERY_TERMINAL_OFFSET } from '../../drawing/symbols/Battery';
import { createWireRoute } from '../../drawing/wireRoute';
import type { Point } from '../../types/geometry';
import { ELECTRODE_GAP } from './electrolyte';
import { IMMERSION_DEPTH, ROUTE_OVERHANG } from './ions';

export const CANVAS_SIZE = { width: 400, height: 322 };
export const CENTER_X = CANVAS_SIZE.width / 2;

export const BEAKER = { left: 24, right: 376, top: 82, bottom: 276 };
export const SURFACE_Y = 104;

/** The faces of the electrodes: the anode is on the left. */
export const GAP = { left: 80, right: 320 };
export const UNITS_PER_METER = (GAP.right - GAP.left) / ELECTRODE_GAP;
export const ELECTRODE = {
  width: 22,
  top: 56,
  bottom: SURFACE_Y + IMMERSION_DEPTH * UNITS_PER_METER,
};
export const ANODE_X = GAP.left - ELECTRODE.width / 2;
export const CATHODE_X = GAP.right + ELECTRODE.width / 2;

export const BATTERY = { x: CENTER_X, y: 32 };
const WIRE_CORNER_RADIUS = 14;

/** The wires run in the direction of the conventional current: + terminal to anode, cathode to − terminal. */
export const ANODE_WIRE = createWireRoute(
  [
    { x: BATTERY.x - BATTERY_TERMINAL_OFFSET, y: BATTERY.y },
    { x: ANODE_X, y: BATTERY.y },
    { x: ANODE_X, y: ELECTRODE.top + 4 },
  ],
  WIRE_CORNER_RADIUS,
);
export const CATHODE_WIRE = createWireRoute(
  [
    { x: CATHODE_X, y: ELECTRODE.top + 4 },
    { x: CATHODE_X, y: BATTERY.y },
    { x: BATTERY.x + BATTERY_TERMINAL_OFFSET, y: BATTERY.y },
  ],
  WIRE_CORNER_RADIUS,
);

const PARTICLE_GLOW_RADIUS = 8;
export const WIRE_BOUNDS = {
  x: ANODE_X - PARTICLE_GLOW_RADIUS,
  y: BATTERY.y - PARTICLE_GLOW_RADIUS,
  width: CATHODE_X - ANODE_X + 2 * PARTICLE_GLOW_RADIUS,
  height: ELECTRODE.top - BATTERY.y + 2 * PARTICLE_GLOW_RADIUS,
};

/** Its sides lie behind the electrodes, so it also clips the tail of an ion that has just entered. */
export const ION_BOUNDS = {
  x: GAP.left - ROUTE_OVERHANG * UNITS_PER_METER,
  y: SURFACE_Y,
  width: (ELECTRODE_GAP + 2 * ROUTE_OVERHANG) * UNITS_PER_METER,
  height: ELECTRODE.bottom - SURFACE_Y,
};

/** Converts a position between the electrodes from meters, y up, to canvas units. */
export function projectToCanvas({ x, y }: Point): Point {
  return { x: GAP.left + x * UNITS_PER_METER, y: ELECTRODE.bottom - y * UNITS_PER_METER };
}
