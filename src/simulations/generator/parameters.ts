import type { ParameterDefinitions } from '../../types/parameters';

export type GeneratorParameters = {
  readonly fluxDensity: number;
  readonly turnCount: number;
  readonly angularFrequency: number;
  readonly loadResistance: number;
  readonly showsFlux: boolean;
};

export const PARAMETERS: ParameterDefinitions<GeneratorParameters> = {
  fluxDensity: {
    kind: 'number',
    symbol: 'B',
    color: 'flux',
    minimum: 0.1,
    maximum: 2,
    step: 0.1,
    defaultValue: 0.5,
    unit: 'T',
  },
  turnCount: {
    kind: 'number',
    symbol: 'N',
    color: 'primary',
    minimum: 1,
    maximum: 500,
    step: 1,
    defaultValue: 100,
    unit: '',
    notation: 'integer',
  },
  angularFrequency: {
    kind: 'number',
    symbol: 'ω',
    color: 'primary',
    minimum: 1,
    maximum: 100,
    step: 'logarithmic',
    defaultValue: 6,
    unit: 'rad/s',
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
  showsFlux: { kind: 'toggle', defaultValue: false },
};
