import type { SimulationContext, SimulationViewProps } from '../../types/simulation';
import type { CircuitModel } from './model';
import type { CircuitParameters } from './parameters';
import type { CircuitStrings } from './strings/en';

export type CircuitProps = SimulationViewProps<CircuitParameters, CircuitModel, CircuitStrings>;
export type CircuitContext = SimulationContext<CircuitParameters, CircuitModel, CircuitStrings>;
