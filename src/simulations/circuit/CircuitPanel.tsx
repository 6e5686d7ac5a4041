import type { ReactElement } from 'react';
import { ParameterChoice } from '../../components/parameters/ParameterChoice';
import { SliderCard } from '../../components/parameters/SliderCard';
import { type Readout, ReadoutGrid } from '../../components/ReadoutGrid';
import { splitQuantity } from '../../i18n/formatQuantity';
import { CircuitGraph } from './CircuitGraph';
import { computeCurrent, computePower } from './model';
import type { CircuitProps, CircuitState } from './types';

function getReadouts({ parameters }: CircuitState, translate: CircuitProps['translate']): Readout[] {
  return [
    {
      name: 'current',
      label: translate('variables.current.name'),
      color: 'current',
      ...splitQuantity(computeCurrent(parameters), 'A'),
    },
    {
      name: 'power',
      label: translate('variables.power.name'),
      ...splitQuantity(computePower(parameters), 'W'),
    },
  ];
}

export function CircuitPanel(props: CircuitProps): ReactElement {
  return (
    <>
      <SliderCard store={props.store} />
      <ReadoutGrid store={props.store} getReadouts={(state) => getReadouts(state, props.translate)} />
      <ParameterChoice store={props.store} name="flowConvention" />
      <CircuitGraph {...props} />
    </>
  );
}
