import type { ParameterDefinitions } from '../../types/parameters';

export type Sign = 1 | -1;

export type HallParameters = {
  readonly current: number;
  readonly fluxDensity: number;
  readonly carrierDensity: number;
  readonly thickness: number;
  readonly carrierType: 'holes' | 'electrons';
  /** +1 is to the right. */
  readonly currentSign: Sign;
  /** +1 is out of the screen. */
  readonly fieldSign: Sign;
};

export const CHOICE_NAMES = ['carrierType', 'currentSign', 'fieldSign'] as const;

export const PARAMETERS: ParameterDefinitions<HallParameters> = {
  current: {
    kind: 'number',
    symbol: 'I',
    color: 'current',
    minimum: 0.1,
    maximum: 5,
    step: 0.1,
    defaultValue: 1,
    unit: 'A',
  },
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
  carrierDensity: {
    kind: 'number',
    symbol: 'n',
    color: 'primary',
    minimum: 1e20,
    maximum: 1e29,
    step: 'logarithmic',
    defaultValue: 1e25,
    unit: 'm⁻³',
    notation: 'scientific',
  },
  thickness: {
    kind: 'number',
    symbol: 't',
    color: 'onSurface',
    minimum: 1e-5,
    maximum: 1e-3,
    step: 'logarithmic',
    defaultValue: 1e-4,
    unit: 'mm',
    unitScale: 1e-3,
  },
  carrierType: { kind: 'choice', options: ['holes', 'electrons'], defaultValue: 'holes' },
  currentSign: { kind: 'choice', options: [1, -1], defaultValue: 1 },
  fieldSign: { kind: 'choice', options: [1, -1], defaultValue: 1 },
};
