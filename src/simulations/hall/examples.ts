import type { SimulationExample } from '../../types/simulation';
import type { HallModel } from './carrierMotion';
import type { HallParameters } from './parameters';

type HallExample = SimulationExample<HallParameters, HallModel>;

const SETUPS: readonly HallExample[] = [
  { key: 'electrons', parameters: { carrierType: 'electrons' } },
  { key: 'reversedField', parameters: { fieldSign: -1 } },
  { key: 'thinFilm', parameters: { carrierDensity: 1e26, thickness: 1e-5 } },
  {
    key: 'silver',
    parameters: { carrierType: 'electrons', current: 5, fluxDensity: 1.5, carrierDensity: 5.9e28 },
  },
  {
    key: 'sensor',
    parameters: { carrierType: 'electrons', current: 0.1, fluxDensity: 0.1, carrierDensity: 2e22 },
  },
];

/** Each example starts from uncharged edges, so that it shows which way its carriers are deflected. */
export const EXAMPLES: readonly HallExample[] = SETUPS.map((setup) => ({
  ...setup,
  model: { travelSinceSwitch: 0 },
}));
