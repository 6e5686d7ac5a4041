import type { SimulationContext, SimulationState, SimulationViewProps } from '../../types/simulation';
import type { ElectricModel } from './model';
import type { ElectricParameters } from './parameters';
import type { ElectricStrings } from './strings/en';

export type ElectricState = SimulationState<ElectricParameters, ElectricModel>;
export type ElectricProps = SimulationViewProps<ElectricParameters, ElectricModel, ElectricStrings>;
export type ElectricContext = SimulationContext<ElectricParameters, ElectricModel, ElectricStrings>;
