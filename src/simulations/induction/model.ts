import type { SimulationState } from '../../types/simulation';
import { computeEmf } from './faraday';
import { EMPTY_MEASUREMENT, isSettled, type Measurement, recordFrame } from './measurement';
import { advanceMotion, enqueueTouch, type Motion, type TouchStep } from './motion';
import type { InductionParameters } from './parameters';

export interface InductionModel extends Motion {
  /** The end of the last drag's path so far. The magnet is drawn here, so that it does not trail the finger. */
  readonly fingerPosition?: number;
  /** Absent until the magnet moves. */
  readonly measurement?: Measurement;
}

type InductionState = SimulationState<InductionParameters, InductionModel>;

export const INITIAL_MODEL: InductionModel = { magnetPosition: -0.09, pendingMoves: [] };

export function getMeasurement(model: InductionModel): Measurement {
  return model.measurement ?? EMPTY_MEASUREMENT;
}

export function getDrawnPosition(model: InductionModel): number {
  return model.fingerPosition ?? model.magnetPosition;
}

/** Returns the present EMF in volts. */
export function getEmf({ parameters, model }: Pick<InductionState, 'parameters' | 'model'>): number {
  return computeEmf(parameters.turnCount, getMeasurement(model).fluxRate);
}

/** Returns `model` itself once the magnet, the needle and the graph are at rest, so that nothing renders. */
export function advanceInduction(
  model: InductionModel,
  parameters: InductionParameters,
  deltaSeconds: number,
): InductionModel {
  const measurement = getMeasurement(model);
  if (deltaSeconds === 0 || (model.pendingMoves.length === 0 && isSettled(measurement))) {
    return model;
  }
  const motion = advanceMotion(model, deltaSeconds);
  const travel = { startPosition: model.magnetPosition, endPosition: motion.magnetPosition, deltaSeconds };
  return { ...model, ...motion, measurement: recordFrame(measurement, travel, parameters) };
}

/** Replaces the magnet's path and releases the held peak. The jump to the path's start induces nothing. */
export function startMotion(model: InductionModel, motion: Motion): InductionModel {
  return { ...motion, measurement: { ...getMeasurement(model), peak: undefined } };
}

/** Stops any pass, so that a drag continues from the magnet's present position. */
export function startDrag(model: InductionModel): InductionModel {
  return startMotion(model, { magnetPosition: model.magnetPosition, pendingMoves: [] });
}

export function continueDrag(model: InductionModel, touch: TouchStep): InductionModel {
  if (model.pendingMoves.length === 0 && touch.position === model.magnetPosition) {
    return model;
  }
  return { ...model, pendingMoves: enqueueTouch(model, touch), fingerPosition: touch.position };
}

/** Keeps only the position, so that loading a preset, undoing and resuming induce nothing. */
export function captureModel(model: InductionModel): InductionModel {
  return { magnetPosition: getDrawnPosition(model), pendingMoves: [] };
}

/** A change of pole clears the measurement, and puts the magnet on the left, where that pole faces the coil. */
export function applyParameterChange(
  state: InductionState,
  changedKey: keyof InductionParameters,
): InductionState {
  if (changedKey !== 'leadingPole') {
    return state;
  }
  return { ...state, model: { magnetPosition: -Math.abs(getDrawnPosition(state.model)), pendingMoves: [] } };
}
