import type { SimulationExample } from '../../types/simulation';
import type { TransformerModel } from './model';
import type { TransformerParameters } from './parameters';

export const EXAMPLES: readonly SimulationExample<TransformerParameters, TransformerModel>[] = [
  { key: 'stepUp', parameters: { secondaryTurnCount: 200 } },
  { key: 'equalTurns', parameters: { secondaryTurnCount: 100 } },
  { key: 'doubleFrequency', parameters: { frequency: 100 } },
  {
    key: 'adapter',
    parameters: {
      primaryVoltage: 120,
      primaryTurnCount: 400,
      secondaryTurnCount: 30,
      frequency: 60,
      loadResistance: 6.92,
    },
  },
];
