import type { SimulationContext, SimulationState, SimulationViewProps } from '../../types/simulation';
import type { HallModel } from './carrierMotion';
import type { HallParameters } from './parameters';
import type { HallStrings } from './strings/en';

export type HallState = SimulationState<HallParameters, HallModel>;
export type HallProps = SimulationViewProps<HallParameters, HallModel, HallStrings>;
export type HallContext = SimulationContext<HallParameters, HallModel, HallStrings>;
