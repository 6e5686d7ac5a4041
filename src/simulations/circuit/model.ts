import { ELEMENTARY_CHARGE } from '../../physics/constants';
import type { CircuitParameters } from './parameters';

export interface CircuitModel {
  /** The charge that has passed any point of the loop, in coulombs. */
  readonly transferredCharge: number;
}

type Components = Pick<CircuitParameters, 'voltage' | 'resistance'>;

/** Returns the current in amperes, which leaves the positive terminal. */
export function computeCurrent({ voltage, resistance }: Components): number {
  return voltage / resistance;
}

/** Returns the power that the resistor dissipates, in watts. */
export function computePower(components: Components): number {
  return components.voltage * computeCurrent(components);
}

/** Returns the number of electrons that pass any point of the loop each second. */
export function computeElectronRate(components: Components): number {
  return computeCurrent(components) / ELEMENTARY_CHARGE;
}

export function advanceCircuit(
  model: CircuitModel,
  components: Components,
  deltaSeconds: number,
): CircuitModel {
  const current = computeCurrent(components);
  return current === 0 ? model : { transferredCharge: model.transferredCharge + current * deltaSeconds };
}
