/** The apparatus in the space coordinates of `projection.ts`. */

/** The coil is square. */
export const COIL_HALF_SIDE = 60;
export const AXLE = { radius: 2.8, topY: 100, bottomY: -152 };
/** The clamps that hold the coil on the axle. */
export const CLAMP_RADIUS = 6;
export const POLE = { innerX: 112, outerX: 178, halfHeight: 58, halfDepth: 40 };
export const RING = { radius: 17, height: 8 };
/** The top edges of the slip rings. */
export const [UPPER_RING_Y, LOWER_RING_Y] = [-98, -130];
