import type { SimulationContext, SimulationState, SimulationViewProps } from '../../types/simulation';
import type { CircuitModel } from './model';
import type { CircuitParameters } from './parameters';
import type { CircuitStrings } from './strings/en';

export type CircuitState = SimulationState<CircuitParameters, CircuitModel>;
export type CircuitProps = SimulationViewProps<CircuitParameters, CircuitModel, CircuitStrings>;
export type CircuitContext = SimulationContext<CircuitParameters, CircuitModel, CircuitStrings>;
