import type { SimulationExample } from '../../types/simulation';
import type { IonicModel } from './model';
import type { IonicParameters } from './parameters';

export const EXAMPLES: readonly SimulationExample<IonicParameters, IonicModel>[] = [
  { key: 'doubleVoltage', parameters: { voltage: 10 } },
  { key: 'concentrated', parameters: { concentration: 1000 } },
  { key: 'freezingPoint', parameters: { temperature: 273 } },
  { key: 'heatedHalfVoltage', parameters: { voltage: 2.5, temperature: 348 } },
  { key: 'potassiumChloride', parameters: { concentration: 10, mobility: 7.8e-8 } },
];
