import Diff from 'lucide-react-native/icons/diff';
import type { ReactElement } from 'react';
import type { Readout } from '../../components/ReadoutGrid';
import { FieldPanel } from '../../drawing/field/FieldPanel';
import { SelectionButtons } from '../../drawing/field/SelectionButtons';
import { splitQuantity } from '../../i18n/formatQuantity';
import { computeFieldStrength, computePotential, MAXIMUM_CHARGE_COUNT, reverseCharge } from './model';
import type { ElectricProps, ElectricState } from './types';

function getReadouts({ parameters, model }: ElectricState, translate: ElectricProps['translate']): Readout[] {
  const { sources, probePosition } = model;
  const probeReadouts: Readout[] = [
    {
      name: 'fieldStrength',
      label: translate('readouts.fieldStrength'),
      color: 'positive',
      ...splitQuantity(computeFieldStrength(sources, probePosition), 'V/m'),
    },
    {
      name: 'potential',
      label: translate('variables.potential.name'),
      color: 'voltage',
      ...splitQuantity(computePotential(sources, probePosition), 'V'),
    },
  ];
  return [
    ...(parameters.showsProbe ? probeReadouts : []),
    {
      name: 'chargeCount',
      label: translate('readouts.chargeCount'),
      number: String(sources.length),
      unit: `/ ${MAXIMUM_CHARGE_COUNT}`,
    },
  ];
}

export function ElectricPanel(props: ElectricProps): ReactElement {
  return <FieldPanel store={props.store} getReadouts={(state) => getReadouts(state, props.translate)} />;
}

export function ElectricToolbarActions(props: ElectricProps): ReactElement {
  return <SelectionButtons {...props} reverseSource={reverseCharge} reverseIcon={Diff} />;
}
