import type { SimulationExample } from '../../types/simulation';
import type { CircuitModel } from './model';
import type { CircuitParameters } from './parameters';

export const EXAMPLES: readonly SimulationExample<CircuitParameters, CircuitModel>[] = [
  { key: 'doubleResistance', parameters: { resistance: 200 } },
  { key: 'doubleVoltage', parameters: { voltage: 24 } },
  { key: 'doubleBoth', parameters: { voltage: 24, resistance: 200 } },
  { key: 'flashlight', parameters: { voltage: 3, resistance: 3.6 } },
];
