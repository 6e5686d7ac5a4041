import type { SimulationContext, SimulationViewProps } from '../../types/simulation';
import type { CapacitorModel } from './model';
import type { CapacitorParameters } from './parameters';
import type { CapacitorStrings } from './strings/en';

export type CapacitorProps = SimulationViewProps<CapacitorParameters, CapacitorModel, CapacitorStrings>;
export type CapacitorContext = SimulationContext<CapacitorParameters, CapacitorModel, CapacitorStrings>;
export type CapacitorStoreProps = Pick<CapacitorProps, 'store'>;
