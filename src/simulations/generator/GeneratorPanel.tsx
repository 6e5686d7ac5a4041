import type { ReactElement } from 'react';
import { SliderCard } from '../../components/parameters/SliderCard';
import { type Readout, ReadoutGrid } from '../../components/ReadoutGrid';
import { splitQuantity } from '../../i18n/formatQuantity';
import type { ColorName } from '../../types/palette';
import { GeneratorGraph } from './GeneratorGraph';
import {
  computeEmf,
  computeFrequency,
  computeMeanPower,
  computeMeanTorque,
  computePeakEmf,
  computePower,
} from './model';
import type { GeneratorStrings } from './strings/en';
import type { GeneratorProps, GeneratorState } from './types';

function getReadouts(
  { parameters, model }: GeneratorState,
  translate: GeneratorProps['translate'],
): Readout[] {
  const createReadout = (
    name: keyof GeneratorStrings['variables'],
    value: number,
    unit: string,
    color?: ColorName,
  ): Readout => ({
    name,
    label: translate(`variables.${name}.name`),
    color,
    ...splitQuantity(value, unit),
  });
  return [
    createReadout('peakEmf', computePeakEmf(parameters), 'V', 'voltage'),
    createReadout('meanPower', computeMeanPower(parameters), 'W'),
    createReadout('frequency', computeFrequency(parameters), 'Hz'),
    createReadout('emf', computeEmf(parameters, model.phase), 'V', 'voltage'),
    createReadout('power', computePower(parameters, model.phase), 'W'),
    createReadout('meanTorque', computeMeanTorque(parameters), 'N·m'),
  ];
}

export function GeneratorPanel(props: GeneratorProps): ReactElement {
  return (
    <>
      <GeneratorGraph {...props} />
      <SliderCard store={props.store} />
      <ReadoutGrid store={props.store} getReadouts={(state) => getReadouts(state, props.translate)} />
    </>
  );
}
