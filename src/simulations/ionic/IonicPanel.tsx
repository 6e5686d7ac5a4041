import type { ReactElement } from 'react';
import { SliderCard } from '../../components/parameters/SliderCard';
import { type Readout, ReadoutGrid } from '../../components/ReadoutGrid';
import { splitQuantity, splitScientific } from '../../i18n/formatQuantity';
import {
  computeConductivity,
  computeDriftVelocity,
  computeElectricField,
  computeMobility,
} from './electrolyte';
import { IonicGraph } from './IonicGraph';
import { PARAMETERS } from './parameters';
import type { IonicProps, IonicState } from './types';

function getReadouts({ parameters }: IonicState, translate: IonicProps['translate']): Readout[] {
  return [
    {
      name: 'driftVelocity',
      label: translate('variables.driftVelocity.name'),
      ...splitQuantity(computeDriftVelocity(parameters), 'm/s'),
    },
    {
      name: 'conductivity',
      label: translate('variables.conductivity.name'),
      color: 'current',
      ...splitQuantity(computeConductivity(parameters), 'S/m'),
    },
    {
      name: 'electricField',
      label: translate('readouts.electricField'),
      color: 'positive',
      ...splitQuantity(computeElectricField(parameters), 'V/m'),
    },
    {
      name: 'mobility',
      label: translate('readouts.mobility'),
      color: 'charge',
      ...splitScientific(computeMobility(parameters), PARAMETERS.mobility.unit),
    },
  ];
}

export function IonicPanel(props: IonicProps): ReactElement {
  return (
    <>
      <SliderCard store={props.store} />
      <ReadoutGrid store={props.store} getReadouts={(state) => getReadouts(state, props.translate)} />
      <IonicGraph {...props} />
    </>
  );
}
