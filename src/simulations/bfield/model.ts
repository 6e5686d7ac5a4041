import { FULL_TURN, VACUUM_PERMEABILITY } from '../../physics/constants';
import type { Arrangement, PlacedSource } from '../../physics/field/arrangement';
import { type Dipole, DIPOLE_LAW } from '../../physics/field/dipoleLaw';
import { CANVAS_SIDE } from '../../physics/field/fieldLaw';
import { wrapToPeriod } from '../../physics/scalars';
import type { Point } from '../../types/geometry';

export interface Magnet extends PlacedSource {
  /** Direction from S to N in radians, counterclockwise from +x, from 0 to 2π. */
  readonly angle: number;
  /** Magnetic moment in A·m². */
  readonly strength: number;
}

export type MagneticModel = Arrangement<Magnet>;

export const MAXIMUM_MAGNET_COUNT = 10;
/** m */
export const CANVAS_WIDTH = 0.3;

const PIXELS_PER_METER = CANVAS_SIDE / CANVAS_WIDTH;
const FIELD_SCALE = (VACUUM_PERMEABILITY / (4 * Math.PI)) * PIXELS_PER_METER ** 3;
/** In teslas. What is smaller is the rounding error of contributions that cancel. */
const RESOLUTION = 1e-12;

function convertToDipole({ x, y, angle, strength }: Magnet): Dipole {
  return {
    x: x * CANVAS_SIDE,
    y: y * CANVAS_SIDE,
    momentX: strength * Math.cos(angle),
    momentY: strength * Math.sin(angle),
  };
}

interface CompassReading {
  /** |B| in teslas. */
  readonly fluxDensity: number;
  /** Direction of B in radians, counterclockwise from +x. A zero field has none. */
  readonly angle: number | undefined;
}

export function computeCompassReading(magnets: readonly Magnet[], position: Point): CompassReading {
  const { x, y } = DIPOLE_LAW.sampleField(
    magnets.map(convertToDipole),
    position.x * CANVAS_SIDE,
    position.y * CANVAS_SIDE,
  );
  const fluxDensity = FIELD_SCALE * Math.hypot(x, y);
  return fluxDensity < RESOLUTION
    ? { fluxDensity: 0, angle: undefined }
    : { fluxDensity, angle: Math.atan2(y, x) };
}

export function orientMagnet(magnet: Magnet, angle: number): Magnet {
  return { ...magnet, angle: wrapToPeriod(angle, FULL_TURN) };
}

export function reverseMagnet(magnet: Magnet): Magnet {
  return orientMagnet(magnet, magnet.angle + Math.PI);
}
