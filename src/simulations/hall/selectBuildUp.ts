import { selectValue } from '../../stores/selectValue';
import { computeBuildUp, getDrawnModel } from './carrierMotion';
import type { HallProps } from './types';

const LEVEL_COUNT = 100;

/** Returns the drawn build-up, rounded so that the observer stops rendering once the change is too small to see. */
export function selectBuildUp(store: HallProps['store']): number {
  return selectValue(
    () => Math.round(LEVEL_COUNT * computeBuildUp(getDrawnModel(store).travelSinceSwitch)) / LEVEL_COUNT,
  );
}
