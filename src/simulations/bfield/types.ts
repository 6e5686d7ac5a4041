import type { SimulationContext, SimulationState, SimulationViewProps } from '../../types/simulation';
import type { MagneticModel } from './model';
import type { MagneticParameters } from './parameters';
import type { MagneticStrings } from './strings/en';

export type MagneticState = SimulationState<MagneticParameters, MagneticModel>;
export type MagneticProps = SimulationViewProps<MagneticParameters, MagneticModel, MagneticStrings>;
export type MagneticContext = SimulationContext<MagneticParameters, MagneticModel, MagneticStrings>;
