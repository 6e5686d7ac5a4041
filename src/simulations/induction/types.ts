import type {
  SimulationContext,
  SimulationController,
  SimulationState,
  SimulationViewProps,
} from '../../types/simulation';
import type { InductionModel } from './model';
import type { InductionParameters } from './parameters';
import type { InductionStrings } from './strings/en';

export type InductionStore = SimulationController<InductionParameters, InductionModel>;
export type InductionState = SimulationState<InductionParameters, InductionModel>;
export type InductionProps = SimulationViewProps<InductionParameters, InductionModel, InductionStrings>;
export type InductionContext = SimulationContext<InductionParameters, InductionModel, InductionStrings>;
