import { addSource, getMoveActions, getSelectionActions } from '../../drawing/field/fieldActions';
import type { TouchRules } from '../../drawing/field/FieldTouchController';
import { measureDistance } from '../../physics/vectors';
import type { Point } from '../../types/geometry';
import type { CanvasAction } from '../../types/simulation';
import { type Charge, MAXIMUM_CHARGE_COUNT, reverseCharge } from './model';
import type { ElectricProps } from './types';

function addCharge(props: ElectricProps, chargeSign: 1 | -1, position?: Point): void {
  addSource<Charge>(props, {
    maximumCount: MAXIMUM_CHARGE_COUNT,
    createSource: (placement) => ({ ...placement, chargeSign }),
    position,
  });
}

export function createTouchRules(props: ElectricProps): TouchRules<Charge> {
  return {
    isTouching: (charge, position, touchRadius) => measureDistance(charge, position) <= touchRadius,
    addSource: (position) => addCharge(props, 1, position),
    findLongPress: (position, charge) =>
      charge ? undefined : { ringColor: 'negative', perform: () => addCharge(props, -1, position) },
  };
}

export function getCanvasActions(props: ElectricProps): CanvasAction[] {
  const { translate } = props;
  return [
    { name: 'add-positive', label: translate('actions.addPositive'), perform: () => addCharge(props, 1) },
    { name: 'add-negative', label: translate('actions.addNegative'), perform: () => addCharge(props, -1) },
    ...getSelectionActions(props, reverseCharge),
    ...getMoveActions(props),
  ];
}
