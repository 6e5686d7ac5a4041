import type { ParameterDefinitions } from '../../types/parameters';

/** Lengths and field strengths are in relative units. */
export type WaveParameters = {
  readonly wavelength: number;
  readonly amplitude: number;
  readonly frequency: number;
  readonly showsElectricField: boolean;
  readonly showsMagneticField: boolean;
  readonly showsPoyntingVector: boolean;
  readonly isVacuum: boolean;
};

export const PARAMETERS: ParameterDefinitions<WaveParameters> = {
  wavelength: {
    kind: 'number',
    symbol: 'λ',
    color: 'primary',
    minimum: 0.2,
    maximum: 2,
    step: 0.1,
    defaultValue: 1,
    unit: '',
  },
  amplitude: {
    kind: 'number',
    symbol: 'A',
    color: 'positive',
    minimum: 0.1,
    maximum: 1,
    step: 0.1,
    defaultValue: 0.8,
    unit: '',
  },
  frequency: {
    kind: 'number',
    symbol: 'f',
    color: 'primary',
    minimum: 0.1,
    maximum: 5,
    step: 0.1,
    defaultValue: 1,
    unit: 'Hz',
  },
  showsElectricField: { kind: 'toggle', defaultValue: true },
  showsMagneticField: { kind: 'toggle', defaultValue: true },
  showsPoyntingVector: { kind: 'toggle', defaultValue: false },
  isVacuum: { kind: 'toggle', defaultValue: false },
};
