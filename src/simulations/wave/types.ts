import type { SimulationContext, SimulationState, SimulationViewProps } from '../../types/simulation';
import type { WaveModel } from './model';
import type { WaveParameters } from './parameters';
import type { WaveStrings } from './strings/en';

export type WaveState = SimulationState<WaveParameters, WaveModel>;
export type WaveProps = SimulationViewProps<WaveParameters, WaveModel, WaveStrings>;
export type WaveContext = SimulationContext<WaveParameters, WaveModel, WaveStrings>;
