import type { ReactElement } from 'react';
import { SliderCard } from '../../components/parameters/SliderCard';
import { type Readout, ReadoutGrid } from '../../components/ReadoutGrid';
import { formatNumber, type QuantityText, splitQuantity } from '../../i18n/formatQuantity';
import type { ColorName } from '../../types/palette';
import { classifyTransformer, computePeakFlux, computeWindings } from './model';
import type { TransformerStrings } from './strings/en';
import { TransformerGraph } from './TransformerGraph';
import type { TransformerProps, TransformerState } from './types';

type ReadoutName = keyof TransformerStrings['readouts'];

const MAIN_READOUT_NAMES: readonly ReadoutName[] = ['secondaryVoltage', 'power'];
const DETAIL_READOUT_NAMES: readonly ReadoutName[] = [
  'primaryCurrent',
  'secondaryCurrent',
  'currentRatio',
  'inverseCurrentRatio',
  'primaryPower',
  'secondaryPower',
  'transformerKind',
  'peakFlux',
];

function getReadouts(
  { parameters }: TransformerState,
  translate: TransformerProps['translate'],
  names: readonly ReadoutName[],
): Readout[] {
  const { primary, secondary } = computeWindings(parameters);
  const values: Record<ReadoutName, QuantityText & { color?: ColorName }> = {
    secondaryVoltage: { ...splitQuantity(secondary.voltage, 'V'), color: 'voltage' },
    power: splitQuantity(secondary.power, 'W'),
    primaryPower: splitQuantity(primary.power, 'W'),
    secondaryPower: splitQuantity(secondary.power, 'W'),
    primaryCurrent: { ...splitQuantity(primary.current, 'A'), color: 'current' },
    secondaryCurrent: { ...splitQuantity(secondary.current, 'A'), color: 'current' },
    currentRatio: { number: formatNumber(primary.current / secondary.current), unit: '' },
    inverseCurrentRatio: { number: formatNumber(secondary.current / primary.current), unit: '' },
    transformerKind: { number: translate(`kinds.${classifyTransformer(parameters)}`), unit: '' },
    peakFlux: { ...splitQuantity(computePeakFlux(parameters), 'Wb'), color: 'flux' },
  };
  return names.map((name) => ({ name, label: translate(`readouts.${name}`), ...values[name] }));
}

export function TransformerPanel(props: TransformerProps): ReactElement {
  return (
    <>
      <ReadoutGrid
        store={props.store}
        getReadouts={(state) => getReadouts(state, props.translate, MAIN_READOUT_NAMES)}
      />
      <SliderCard store={props.store} />
      <TransformerGraph {...props} hasFluxPane />
      <ReadoutGrid
        store={props.store}
        getReadouts={(state) => getReadouts(state, props.translate, DETAIL_READOUT_NAMES)}
        maximumColumnCount={2}
      />
    </>
  );
}
