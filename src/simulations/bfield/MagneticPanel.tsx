import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import type { Readout } from '../../components/ReadoutGrid';
import { FieldPanel } from '../../drawing/field/FieldPanel';
import { SelectionButtons } from '../../drawing/field/SelectionButtons';
import { splitQuantity } from '../../i18n/formatQuantity';
import { splitAngle } from './formulas';
import { computeCompassReading, MAXIMUM_MAGNET_COUNT, reverseMagnet } from './model';
import type { MagneticProps, MagneticState } from './types';

function getReadouts({ parameters, model }: MagneticState, translate: MagneticProps['translate']): Readout[] {
  const { fluxDensity, angle } = computeCompassReading(model.sources, model.probePosition);
  const compassReadouts: Readout[] = [
    {
      name: 'fluxDensity',
      label: translate('readouts.fluxDensity'),
      color: 'flux',
      ...splitQuantity(fluxDensity, 'T'),
    },
    { name: 'fieldAngle', label: translate('readouts.fieldAngle'), ...splitAngle(angle) },
  ];
  return [
    ...(parameters.showsProbe ? compassReadouts : []),
    {
      name: 'magnetCount',
      label: translate('readouts.magnetCount'),
      number: String(model.sources.length),
      unit: `/ ${MAXIMUM_MAGNET_COUNT}`,
    },
  ];
}

export function MagneticPanel(props: MagneticProps): ReactElement {
  return <FieldPanel store={props.store} getReadouts={(state) => getReadouts(state, props.translate)} />;
}

export function MagneticToolbarActions(props: MagneticProps): ReactElement {
  return <SelectionButtons {...props} reverseSource={reverseMagnet} reverseIcon={ArrowLeftRight} />;
}
