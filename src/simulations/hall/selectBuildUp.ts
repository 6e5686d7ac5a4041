import { selectFraction } from '../../stores/selectValue';
import { computeBuildUp, getDrawnModel } from './carrierMotion';
import type { HallProps } from './types';

export function selectBuildUp(store: HallProps['store']): number {
  return selectFraction(() => computeBuildUp(getDrawnModel(store).travelSinceSwitch));
}
