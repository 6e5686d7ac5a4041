import type { ReactElement } from 'react';
import { SliderCard } from '../../components/parameters/SliderCard';
import { type Readout, ReadoutGrid } from '../../components/ReadoutGrid';
import { splitQuantity, splitScientific } from '../../i18n/formatQuantity';
import { HallChoices } from './HallChoices';
import { computeDriftVelocity, computeHallCoefficient, computeHallField, computeHallVoltage } from './model';
import type { HallProps, HallState } from './types';

/** The quantities of the force balance, which the formula and the voltmeter do not show. */
const PRESENTED_READOUT_NAMES = ['driftVelocity', 'hallField'];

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

export function HallPanel(props: HallProps): ReactElement {
  return (
    <>
      <HallChoices {...props} />
      <SliderCard store={props.store} />
      <ReadoutGrid
        store={props.store}
        getReadouts={(state) => getReadouts(state, props.translate)}
        maximumColumnCount={2}
      />
    </>
  );
}

export function HallPresentationPanel(props: HallProps): ReactElement {
  return (
    <>
      <HallChoices {...props} />
      <ReadoutGrid
        store={props.store}
        getReadouts={(state) =>
          getReadouts(state, props.translate).filter(({ name }) => PRESENTED_READOUT_NAMES.includes(name))
        }
      />
    </>
  );
}
