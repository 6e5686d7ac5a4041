import type { ParameterDefinitions } from '../../types/parameters';

export type ChargingMode = 'charge' | 'discharge';

export type CapacitorParameters = {
  readonly resistance: number;
  readonly capacitance: number;
  readonly sourceVoltage: number;
  readonly chargingMode: ChargingMode;
};

export const PARAMETERS: ParameterDefinitions<CapacitorParameters> = {
  resistance: {
    kind: 'number',
    symbol: 'R',
    color: 'primary',
    minimum: 1e3,
    maximum: 100e3,
    step: 'logarithmic',
    defaultValue: 10e3,
    unit: 'kΩ',
    unitScale: 1e3,
  },
  capacitance: {
    kind: 'number',
    symbol: 'C',
    color: 'charge',
    minimum: 1e-6,
    maximum: 1000e-6,
    step: 'logarithmic',
    defaultValue: 100e-6,
    unit: 'µF',
    unitScale: 1e-6,
  },
  sourceVoltage: {
    kind: 'number',
    symbol: 'V_0',
    color: 'voltage',
    minimum: 1,
    maximum: 12,
    step: 0.1,
    defaultValue: 5,
    unit: 'V',
  },
  chargingMode: { kind: 'choice', options: ['charge', 'discharge'], defaultValue: 'charge' },
};
