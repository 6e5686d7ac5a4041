import type { SimulationExample } from '../../types/simulation';
import type { WaveModel } from './model';
import type { WaveParameters } from './parameters';

const GLASS_REFRACTIVE_INDEX = 1.5;

export const EXAMPLES: readonly SimulationExample<WaveParameters, WaveModel>[] = [
  { key: 'doubleFrequency', parameters: { isVacuum: true, wavelength: 0.5, frequency: 2 } },
  { key: 'halfAmplitude', parameters: { amplitude: 0.4, showsPoyntingVector: true } },
  {
    key: 'energyFlow',
    parameters: { wavelength: 1.5, amplitude: 1, frequency: 0.2, showsPoyntingVector: true },
  },
  { key: 'glass', parameters: { wavelength: 1 / GLASS_REFRACTIVE_INDEX } },
];
