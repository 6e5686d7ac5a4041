import type { SimulationContext, SimulationState, SimulationViewProps } from '../../types/simulation';
import type { IonicModel } from './model';
import type { IonicParameters } from './parameters';
import type { IonicStrings } from './strings/en';

export type IonicState = SimulationState<IonicParameters, IonicModel>;
export type IonicProps = SimulationViewProps<IonicParameters, IonicModel, IonicStrings>;
export type IonicContext = SimulationContext<IonicParameters, IonicModel, IonicStrings>;
