import type { SimulationExample } from '../../types/simulation';
import type { IonicModel } from './model';
import type { IonicParameters } from './parameters';

export const EXAMPLES: readonly SimulationExample<IonicParameters, IonicModel>[] = [
  { key: 'doubleVoltage', parameters: { voltage: 10 } },
  { key: 'concentrated', parameters: { concentration: 1000 } },
  { key: 'freezingPoint', parameters: { temperature: 273 } },
  { key: 'heatedHalfVoltage', parameters: { voltage: 2.5, temperature: 348 } },
  // The mobility is the ions' mean at this concentration, 6% below its limit at infinite dilution.
  { key: 'potassiumChloride', parameters: { concentration: 10, mobility: 7.3e-8 } },
];
