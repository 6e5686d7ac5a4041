/**
 * The slowed-down motion of the drawn carriers. They run along a repeating track: x is from 0 (left) to 1,
 * and y is from −1 (the lower edge) to 1. Distances are in track lengths.
 */
import { clamp, createIndices, wrapToPeriod } from '../../physics/scalars';
import type { Point } from '../../types/geometry';
import type { SimulationState } from '../../types/simulation';
import { CARRIER_LAYOUT } from './carrierLayout';
import { computeCarrierCount, computeDrawnSpeed } from './displayScales';
import { computeSigns, type HallSigns } from './model';
import { CHOICE_NAMES, type HallParameters } from './parameters';

export interface HallModel {
  /** The offset of all carriers along the track, from 0 to 1. */
  readonly driftPhase: number;
  /** The distance that the carriers have drifted since a choice last changed, up to `SETTLED_TRAVEL`. */
  readonly travelSinceSwitch: number;
}

type HallState = SimulationState<HallParameters, HallModel>;

/** The build-up is complete, and every deflected carrier has left the track. */
export const SETTLED_TRAVEL = 3;
/** The travel over which the unbalanced force falls to 1/e. */
const RELAXATION_TRAVEL = 0.2;
/** The displacement in y of a carrier that is on the track for the whole build-up. */
const FULL_DEFLECTION = 1;
const TRAIL_SEGMENT_COUNT = 3;

export function advanceCarriers(
  model: HallModel,
  parameters: HallParameters,
  deltaSeconds: number,
): HallModel {
  const travel = computeDrawnSpeed(parameters) * deltaSeconds;
  return {
    driftPhase: wrapToPeriod(model.driftPhase + computeSigns(parameters).driftVelocity * travel, 1),
    travelSinceSwitch: Math.min(SETTLED_TRAVEL, model.travelSinceSwitch + travel),
  };
}

/** A switch starts again from uncharged edges, so the picture never has the polarity of the previous setting. */
export function restartBuildUpOnSwitch(state: HallState, changedKey: keyof HallParameters): HallState {
  return CHOICE_NAMES.some((name) => name === changedKey)
    ? { ...state, model: { ...state.model, travelSinceSwitch: 0 } }
    : state;
}

/**
 * Returns the model to draw. A build-up cannot start while the clock is paused, so its result is drawn instead,
 * in agreement with the readouts. Playing or stepping then shows the build-up from its start.
 */
export function getDrawnModel({
  model,
  isPaused,
}: {
  readonly model: HallModel;
  readonly isPaused: boolean;
}): HallModel {
  return isPaused && model.travelSinceSwitch === 0 ? { ...model, travelSinceSwitch: SETTLED_TRAVEL } : model;
}

/** Returns the edge charge, and so the Hall field, as a fraction of its steady value. */
export function computeBuildUp(travelSinceSwitch: number): number {
  return 1 - Math.exp(-Math.max(0, travelSinceSwitch) / RELAXATION_TRAVEL);
}

/**
 * Returns a carrier's present position, followed by its earlier positions over `trailLength`. The sideways
 * velocity is proportional to the unbalanced force, 1 − build-up, and its integral is a difference of build-ups.
 */
function traceCarrier(origin: Point, model: HallModel, signs: HallSigns, trailLength: number): Point[] {
  const x = wrapToPeriod(origin.x + model.driftPhase, 1);
  const travelSinceEntry = signs.driftVelocity === 1 ? x : 1 - x;
  const buildUpAtEntry = computeBuildUp(model.travelSinceSwitch - travelSinceEntry);
  return createIndices(TRAIL_SEGMENT_COUNT + 1).map((pointIndex) => {
    const distanceBehind = (trailLength * pointIndex) / TRAIL_SEGMENT_COUNT;
    const deflection =
      FULL_DEFLECTION * (computeBuildUp(model.travelSinceSwitch - distanceBehind) - buildUpAtEntry);
    return {
      x: x - signs.driftVelocity * distanceBehind,
      y: clamp(origin.y + signs.magneticForce * deflection, -1, 1),
    };
  });
}

/** Returns the recent path of each drawn carrier, from its present position backward. */
export function traceCarriers(model: HallModel, parameters: HallParameters, trailLength: number): Point[][] {
  const signs = computeSigns(parameters);
  return CARRIER_LAYOUT.slice(0, computeCarrierCount(parameters)).map((origin) =>
    traceCarrier(origin, model, signs, trailLength),
  );
}
