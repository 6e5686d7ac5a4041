import type { SimulationContext, SimulationViewProps } from '../../types/simulation';
import type { IonicModel } from './model';
import type { IonicParameters } from './parameters';
import type { IonicStrings } from './strings/en';

export type IonicProps = SimulationViewProps<IonicParameters, IonicModel, IonicStrings>;
export type IonicContext = SimulationContext<IonicParameters, IonicModel, IonicStrings>;
