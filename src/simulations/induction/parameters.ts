import type { ParameterDefinitions } from '../../types/parameters';

export type Pole = 'north' | 'south';

export type InductionParameters = {
  readonly turnCount: number;
  /** The magnet's right end, which faces the coil while the magnet is on the left. */
  readonly leadingPole: Pole;
  readonly showsFieldLines: boolean;
};

export const PARAMETERS: ParameterDefinitions<InductionParameters> = {
  turnCount: {
    kind: 'number',
    symbol: 'N',
    color: 'primary',
    minimum: 10,
    maximum: 500,
    step: 1,
    defaultValue: 100,
    unit: '',
    notation: 'integer',
  },
  leadingPole: { kind: 'choice', options: ['north', 'south'], defaultValue: 'north' },
  showsFieldLines: { kind: 'toggle', defaultValue: true },
};
