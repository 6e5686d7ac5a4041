import type { ReactElement } from 'react';
import { ParameterChoice } from '../../components/parameters/ParameterChoice';
import { SliderCard } from '../../components/parameters/SliderCard';
import { type Readout, ReadoutGrid } from '../../components/ReadoutGrid';
import { type QuantityText, splitQuantity } from '../../i18n/formatQuantity';
import { CapacitorGraph } from './CapacitorGraph';
import { type CapacitorState, getLiveSample } from './model';
import { computeTimeConstant } from './segment';
import type { CapacitorStrings } from './strings/en';
import type { CapacitorProps } from './types';

function getReadouts(state: CapacitorState, translate: CapacitorProps['translate']): Readout[] {
  const sample = getLiveSample(state);
  const createReadout = (
    name: keyof CapacitorStrings['readouts'],
    text: QuantityText,
    color?: Readout['color'],
  ): Readout => ({ name, label: translate(`readouts.${name}`), color, ...text });
  return [
    createReadout('charge', splitQuantity(sample.charge, 'C'), 'charge'),
    createReadout('current', splitQuantity(sample.current, 'A'), 'current'),
    createReadout('voltage', splitQuantity(sample.voltage, 'V'), 'voltage'),
    createReadout(
      'timeConstant',
      splitQuantity(computeTimeConstant(state.parameters), 's', { keepsDecimal: true }),
    ),
    createReadout('time', splitQuantity(sample.seconds, 's')),
    createReadout('resistorVoltage', splitQuantity(sample.resistorVoltage, 'V'), 'voltage'),
    createReadout('energy', splitQuantity(sample.energy, 'J')),
  ];
}

export function CapacitorPanel(props: CapacitorProps): ReactElement {
  return (
    <>
      <CapacitorGraph {...props} />
      <ParameterChoice store={props.store} name="chargingMode" />
      <SliderCard store={props.store} />
      <ReadoutGrid store={props.store} getReadouts={(state) => getReadouts(state, props.translate)} />
    </>
  );
}
