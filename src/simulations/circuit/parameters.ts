import type { ParameterDefinitions } from '../../types/parameters';

export type CircuitParameters = {
  readonly voltage: number;
  readonly resistance: number;
  readonly flowConvention: 'current' | 'electrons';
};

export const PARAMETERS: ParameterDefinitions<CircuitParameters> = {
  voltage: {
    kind: 'number',
    symbol: 'V',
    color: 'voltage',
    minimum: 0,
    maximum: 24,
    step: 0.1,
    defaultValue: 12,
    unit: 'V',
  },
  resistance: {
    kind: 'number',
    symbol: 'R',
    color: 'primary',
    minimum: 1,
    maximum: 1000,
    step: 'logarithmic',
    defaultValue: 100,
    unit: 'Ω',
  },
  flowConvention: { kind: 'choice', options: ['current', 'electrons'], defaultValue: 'current' },
};
