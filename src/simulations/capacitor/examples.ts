import type { SimulationExample } from '../../types/simulation';
import type { CapacitorModel } from './model';
import type { CapacitorParameters } from './parameters';

/** 100 µF that was full at 10 V for one second, until the example's parameter change. */
const CHANGED_WHILE_FULL: Partial<CapacitorModel> = {
  secondsSinceToggle: 1,
  segmentStartSeconds: 1,
  segmentStartCharge: 1e-3,
  pastSegments: [
    { startSeconds: 0, startCharge: 1e-3, resistance: 10e3, capacitance: 100e-6, appliedVoltage: 10 },
  ],
};

export const EXAMPLES: readonly SimulationExample<CapacitorParameters, CapacitorModel>[] = [
  { key: 'doubleResistance', parameters: { resistance: 20e3 } },
  {
    key: 'discharge',
    parameters: { sourceVoltage: 10, chargingMode: 'discharge' },
    model: { segmentStartCharge: 1e-3 },
  },
  {
    key: 'doubleCapacitance',
    parameters: { capacitance: 200e-6, sourceVoltage: 10 },
    model: CHANGED_WHILE_FULL,
  },
  { key: 'weakerBattery', parameters: { sourceVoltage: 4 }, model: { segmentStartCharge: 1e-3 } },
  {
    key: 'shortPulse',
    parameters: { resistance: 1.25e3, capacitance: 8e-6, sourceVoltage: 10, chargingMode: 'discharge' },
    model: { segmentStartCharge: 80e-6 },
  },
];
