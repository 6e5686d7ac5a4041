import type { NumberParameter, ParameterDefinitions } from '../../types/parameters';

export type TransformerParameters = {
  /** RMS, in volts. */
  readonly primaryVoltage: number;
  readonly primaryTurnCount: number;
  readonly secondaryTurnCount: number;
  readonly frequency: number;
  readonly loadResistance: number;
};

const TURN_COUNT: Omit<NumberParameter, 'symbol' | 'defaultValue'> = {
  kind: 'number',
  color: 'primary',
  minimum: 10,
  maximum: 1000,
  step: 'logarithmic',
  unit: '',
  notation: 'integer',
};

export const PARAMETERS: ParameterDefinitions<TransformerParameters> = {
  primaryVoltage: {
    kind: 'number',
    symbol: 'V_1',
    color: 'voltage',
    minimum: 1,
    maximum: 240,
    step: 1,
    defaultValue: 100,
    unit: 'V',
  },
  primaryTurnCount: { ...TURN_COUNT, symbol: 'N_1', defaultValue: 100 },
  secondaryTurnCount: { ...TURN_COUNT, symbol: 'N_2', defaultValue: 50 },
  frequency: {
    kind: 'number',
    symbol: 'f',
    color: 'primary',
    minimum: 1,
    maximum: 100,
    step: 1,
    defaultValue: 50,
    unit: 'Hz',
  },
  loadResistance: {
    kind: 'number',
    symbol: 'R',
    color: 'primary',
    minimum: 1,
    maximum: 1000,
    step: 'logarithmic',
    defaultValue: 100,
    unit: 'Ω',
  },
};
