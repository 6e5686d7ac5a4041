/** The apparatus in canvas units, with y down. */
import type { CoilGeometry } from '../../drawing/symbols/Coil';
import { interpolateLinearly } from '../../physics/scalars';
import { PARAMETERS } from './parameters';

const CANVAS_WIDTH_METERS = 0.3;
const [MINIMUM_LOOP_COUNT, MAXIMUM_LOOP_COUNT] = [3, 9];

export const CANVAS_SIZE = { width: 400, height: 288 };
export const UNITS_PER_METER = CANVAS_SIZE.width / CANVAS_WIDTH_METERS;
export const COIL_CENTER = { x: 200, y: 188 };
export const COIL_LENGTH = 80;
export const COIL_RADIUS = 40;
export const COIL_WIRE_WIDTH = 2.8;
export const MAGNET_SIZE = { length: 100, thickness: 34 };
export const METER_BOUNDS = { x: 130, y: 8, width: 140, height: 108 };
/** The row under the coil, for the induced poles or the hint. */
export const CAPTION_Y = 266;

/**
 * The wire starts at the top left and runs down the near side. That is a right-handed turn about the
 * rightward axis, so a positive current enters at the left terminal and leaves at the right one.
 */
export function createCoilGeometry(turnCount: number): CoilGeometry {
  const { minimum, maximum } = PARAMETERS.turnCount;
  // The square root gives the low counts, where the default is, visibly different coils.
  const fraction = Math.sqrt((turnCount - minimum) / (maximum - minimum));
  return {
    ...COIL_CENTER,
    axis: 'horizontal',
    length: COIL_LENGTH,
    radius: COIL_RADIUS,
    bulge: 10,
    loopCount: Math.round(interpolateLinearly(MINIMUM_LOOP_COUNT, MAXIMUM_LOOP_COUNT, fraction)),
    terminalSide: -1,
  };
}
