import type { SimulationContext, SimulationViewProps } from '../../types/simulation';
import type { GeneratorModel } from './model';
import type { GeneratorParameters } from './parameters';
import type { GeneratorStrings } from './strings/en';

export type GeneratorProps = SimulationViewProps<GeneratorParameters, GeneratorModel, GeneratorStrings>;
export type GeneratorContext = SimulationContext<GeneratorParameters, GeneratorModel, GeneratorStrings>;
