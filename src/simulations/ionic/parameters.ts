import type { ParameterDefinitions } from '../../types/parameters';

export type IonicParameters = {
  readonly voltage: number;
  /** In mol/m³. */
  readonly concentration: number;
  /** The mobility of both ion species at 298 K. */
  readonly mobility: number;
  readonly temperature: number;
};

export const PARAMETERS: ParameterDefinitions<IonicParameters> = {
  voltage: {
    kind: 'number',
    symbol: 'V',
    color: 'voltage',
    minimum: 0.1,
    maximum: 10,
    step: 0.1,
    defaultValue: 5,
    unit: 'V',
  },
  concentration: {
    kind: 'number',
    symbol: 'c',
    color: 'flux',
    minimum: 10,
    maximum: 2000,
    step: 'logarithmic',
    defaultValue: 100,
    unit: 'mol/L',
    unitScale: 1000,
  },
  mobility: {
    kind: 'number',
    symbol: 'μ_{298}',
    color: 'charge',
    minimum: 1e-8,
    maximum: 1e-7,
    step: 1e-9,
    defaultValue: 5e-8,
    unit: 'm²/(V·s)',
    notation: 'scientific',
  },
  temperature: {
    kind: 'number',
    symbol: 'T',
    color: 'primary',
    minimum: 273,
    maximum: 373,
    step: 1,
    defaultValue: 298,
    unit: 'K',
  },
};
