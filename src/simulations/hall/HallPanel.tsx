import type { ReactElement } from 'react';
import { SliderCard } from '../../components/parameters/SliderCard';
import { type Readout, ReadoutGrid } from '../../components/ReadoutGrid';
import { splitQuantity, splitScientific } from '../../i18n/formatQuantity';
import { HallChoices } from './HallChoices';
import { computeDriftVelocity, computeHallCoefficient, computeHallField, computeHallVoltage } from './model';
import type { HallProps, HallState } from './types';

function getReadouts({ parameters }: HallState, translate: HallProps['translate']): Readout[] {
  return [
    {
      name: 'hallVoltage',
      label: translate('variables.hallVoltage.name'),
      color: 'voltage',
      ...splitQuantity(computeHallVoltage(parameters), 'V'),
    },
    {
      name: 'hallCoefficient',
      label: translate('variables.hallCoefficient.name'),
      ...splitScientific(computeHallCoefficient(parameters), 'm³/C'),
    },
    {
      name: 'driftVelocity',
      label: translate('variables.driftVelocity.name'),
      ...splitQuantity(computeDriftVelocity(parameters), 'm/s'),
    },
    {
      name: 'hallField',
      label: translate('variables.hallField.name'),
      color: 'positive',
      ...splitQuantity(computeHallField(parameters), 'V/m'),
    },
  ];
}

function HallReadouts({ store, translate }: HallProps): ReactElement {
  return (
    <ReadoutGrid
      store={store}
      getReadouts={(state) => getReadouts(state, translate)}
      maximumColumnCount={2}
    />
  );
}

export function HallPanel(props: HallProps): ReactElement {
  return (
    <>
      <HallChoices {...props} />
      <SliderCard store={props.store} />
      <HallReadouts {...props} />
    </>
  );
}

export function HallPresentationPanel(props: HallProps): ReactElement {
  return (
    <>
      <HallChoices {...props} />
      <HallReadouts {...props} />
    </>
  );
}
