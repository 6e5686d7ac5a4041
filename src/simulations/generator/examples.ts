import type { SimulationExample } from '../../types/simulation';
import type { GeneratorModel } from './model';
import type { GeneratorParameters } from './parameters';

export const EXAMPLES: readonly SimulationExample<GeneratorParameters, GeneratorModel>[] = [
  { key: 'slowTurn', parameters: { fluxDensity: 1, angularFrequency: 1.5, showsFlux: true } },
  { key: 'halfSpeed', parameters: { angularFrequency: 3 } },
  { key: 'strongAndSlow', parameters: { fluxDensity: 1, angularFrequency: 3 } },
  { key: 'twentyFourVolts', parameters: { fluxDensity: 0.477, turnCount: 120, angularFrequency: 41.9 } },
];
