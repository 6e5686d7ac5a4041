import type { CanvasAction } from '../../types/simulation';
import type { CapacitorProps } from './types';

export function toggleChargingMode(store: CapacitorProps['store']): void {
  store.setParameter('chargingMode', store.parameters.chargingMode === 'charge' ? 'discharge' : 'charge');
}

export function getCanvasActions({ store, translate }: CapacitorProps): CanvasAction[] {
  return [
    {
      name: 'toggleChargingMode',
      label: translate(`toggleAction.${store.parameters.chargingMode}`),
      perform: () => toggleChargingMode(store),
    },
  ];
}
