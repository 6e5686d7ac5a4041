import type { SimulationContext, SimulationState, SimulationViewProps } from '../../types/simulation';
import type { GeneratorModel } from './model';
import type { GeneratorParameters } from './parameters';
import type { GeneratorStrings } from './strings/en';

export type GeneratorState = SimulationState<GeneratorParameters, GeneratorModel>;
export type GeneratorProps = SimulationViewProps<GeneratorParameters, GeneratorModel, GeneratorStrings>;
export type GeneratorContext = SimulationContext<GeneratorParameters, GeneratorModel, GeneratorStrings>;
