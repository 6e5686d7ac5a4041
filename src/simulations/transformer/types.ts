import type { SimulationContext, SimulationState, SimulationViewProps } from '../../types/simulation';
import type { TransformerModel } from './model';
import type { TransformerParameters } from './parameters';
import type { TransformerStrings } from './strings/en';

export type TransformerState = SimulationState<TransformerParameters, TransformerModel>;
export type TransformerProps = SimulationViewProps<
  TransformerParameters,
  TransformerModel,
  TransformerStrings
>;
export type TransformerContext = SimulationContext<
  TransformerParameters,
  TransformerModel,
  TransformerStrings
>;
