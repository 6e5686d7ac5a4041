/** The arrows and signs that show the directions at one instant, in canvas units with y down. */
import { createCenteredArrowheadPath, createPolylinePath } from '../../drawing/paths';
import { type CoilGeometry, getCoilPoint } from '../../drawing/symbols/Coil';
import { createWireRoute, getRoutePoint, type WireRoute } from '../../drawing/wireRoute';
import { createIndices, interpolateLinearly } from '../../physics/scalars';
import { measureAngle, offsetAlongAngle } from '../../physics/vectors';
import type { Point } from '../../types/geometry';
import { type AnimationState, computeFieldScale } from './displayScales';
import { CENTER_X, CORE, getDeviceCenter, LIMB_WIDTH, OUTWARD_SIGN } from './geometry';
import {
  computeNormalizedCurrent,
  computeNormalizedFlux,
  computeNormalizedVoltage,
  type WindingName,
} from './model';

const FLUX_ARROWHEAD_LENGTHS = { minimum: 10, maximum: 28 };
const YOKE_ARROWHEAD_OFFSETS = [-46, 0, 46];
const CURRENT_ARROWHEAD_LENGTH = 22;
/** The middle of a loop's near half, and the half-length of the chord that gives its direction, in loops. */
const [NEAR_MIDPOINT, HALF_CHORD] = [0.25, 0.05];
const FIELD_ARROW = { minimumScale: 0.3, segmentCount: 8, barbLength: 6, barbAngle: 0.55 };
const POLARITY_SIGN_OFFSET = { x: 16, y: 29 };

export interface Arrowhead {
  readonly center: Point;
  /** Clockwise from +x, in radians. */
  readonly angle: number;
  /** A negative length points against `angle`. */
  readonly signedLength: number;
}

interface PolaritySign {
  readonly center: Point;
  readonly sign: 1 | -1;
}

export function createArrowheadsPath(arrowheads: readonly Arrowhead[]): string {
  return arrowheads
    .map(({ center, angle, signedLength }) => createCenteredArrowheadPath(center, angle, signedLength))
    .join('');
}

/** `fluxScale`, from 0 to 1, sets the arrowheads' length at the peak of the flux. */
export function getFluxArrowheads(fluxScale: number, phase: number): Arrowhead[] {
  const { minimum, maximum } = FLUX_ARROWHEAD_LENGTHS;
  const signedLength = interpolateLinearly(minimum, maximum, fluxScale) * computeNormalizedFlux(phase);
  return YOKE_ARROWHEAD_OFFSETS.flatMap((offset) => {
    const x = CORE.x + CORE.width / 2 + offset;
    return [
      { center: { x, y: CORE.y + LIMB_WIDTH / 2 }, angle: 0, signedLength },
      { center: { x, y: CORE.y + CORE.height - LIMB_WIDTH / 2 }, angle: Math.PI, signedLength },
    ];
  });
}

/** Returns the direction of the current on the near half of the coil's middle loop. */
export function getCurrentArrowhead(windingName: WindingName, coil: CoilGeometry, phase: number): Arrowhead {
  const loopPosition = Math.floor((coil.loopCount - 1) / 2) + NEAR_MIDPOINT;
  return {
    center: getCoilPoint(coil, loopPosition),
    angle: measureAngle(
      getCoilPoint(coil, loopPosition - HALF_CHORD),
      getCoilPoint(coil, loopPosition + HALF_CHORD),
    ),
    signedLength: CURRENT_ARROWHEAD_LENGTH * computeNormalizedCurrent(windingName, phase),
  };
}

/** Returns a clockwise route around the window's upper corner on the side of the winding. */
function createFieldRoute(windingName: WindingName): WireRoute {
  const outwardSign = OUTWARD_SIGN[windingName];
  const corner = { x: CENTER_X + outwardSign * 39, y: CORE.y + LIMB_WIDTH + 11 };
  const legToYoke = [
    { x: corner.x, y: corner.y + 35 },
    corner,
    { x: corner.x - outwardSign * 35, y: corner.y },
  ];
  return createWireRoute(windingName === 'primary' ? legToYoke : legToYoke.reverse(), 18);
}

const FIELD_ROUTES = { primary: createFieldRoute('primary'), secondary: createFieldRoute('secondary') };

/** Returns the shaft, from tail to tip, of the arrow for the field that a winding's current alone would produce. */
export function getFieldArrowPoints(
  windingName: WindingName,
  { parameters, phase }: AnimationState,
): Point[] {
  const route = FIELD_ROUTES[windingName];
  const { minimumScale, segmentCount } = FIELD_ARROW;
  const scale = interpolateLinearly(minimumScale, 1, computeFieldScale(windingName, parameters));
  const signedLength = route.length * scale * computeNormalizedCurrent(windingName, phase);
  return createIndices(segmentCount + 1).map((index) =>
    getRoutePoint(route, route.length / 2 + signedLength * (index / segmentCount - 0.5)),
  );
}

/** Returns a stroked subpath along `points`, with an open head that shrinks on a short shaft. */
export function createCurvedArrowPath(points: readonly Point[]): string {
  const [tail, previous, tip] = [points[0], points[points.length - 2], points[points.length - 1]];
  const barbLength = Math.min(FIELD_ARROW.barbLength, Math.hypot(tip.x - tail.x, tip.y - tail.y) / 2);
  const [firstBarb, secondBarb] = [-1, 1].map((side) =>
    offsetAlongAngle(tip, measureAngle(tip, previous) + side * FIELD_ARROW.barbAngle, barbLength),
  );
  return createPolylinePath(points) + createPolylinePath([firstBarb, tip, secondBarb]);
}

/** Returns the signs beside the upper and the lower terminal of the source or the lamp. */
export function getPolaritySigns(windingName: WindingName, phase: number): PolaritySign[] {
  const device = getDeviceCenter(windingName);
  const x = device.x + OUTWARD_SIGN[windingName] * POLARITY_SIGN_OFFSET.x;
  const isUpperPositive = computeNormalizedVoltage(phase) >= 0;
  return [
    { center: { x, y: device.y - POLARITY_SIGN_OFFSET.y }, sign: isUpperPositive ? 1 : -1 },
    { center: { x, y: device.y + POLARITY_SIGN_OFFSET.y }, sign: isUpperPositive ? -1 : 1 },
  ];
}
