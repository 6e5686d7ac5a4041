import FastForward from 'lucide-react-native/icons/fast-forward';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { ParameterChoice } from '../../components/parameters/ParameterChoice';
import { ParameterToggle } from '../../components/parameters/ParameterToggle';
import { SliderCard } from '../../components/parameters/SliderCard';
import { type Readout, ReadoutGrid } from '../../components/ReadoutGrid';
import { splitQuantity } from '../../i18n/formatQuantity';
import { playPass } from './actions';
import { CurrentGraph } from './CurrentGraph';
import { computeCurrent, computeFlux } from './faraday';
import { computePeakEmf } from './measurement';
import { getEmf, getMeasurement } from './model';
import type { InductionProps, InductionState } from './types';

function getReadouts(
  { parameters, model }: InductionState,
  translate: InductionProps['translate'],
): Readout[] {
  return [
    {
      name: 'flux',
      label: translate('readouts.flux'),
      color: 'flux',
      ...splitQuantity(computeFlux(model.magnetPosition, parameters.leadingPole), 'Wb'),
    },
    {
      name: 'current',
      label: translate('readouts.current'),
      color: 'current',
      ...splitQuantity(computeCurrent(getEmf({ parameters, model })), 'A'),
    },
    {
      name: 'peakEmf',
      label: translate('readouts.peakEmf'),
      color: 'voltage',
      ...splitQuantity(Math.abs(computePeakEmf(getMeasurement(model).peak)), 'V'),
    },
  ];
}

function PassChips({ store, translate }: InductionProps): ReactElement {
  return (
    <>
      <Chip
        label={translate('actions.slowPass')}
        hint={translate('actions.slowPassHint')}
        icon={Play}
        onPress={() => playPass(store, 'slowPass')}
        testID="slow-pass"
      />
      <Chip
        label={translate('actions.fastPass')}
        hint={translate('actions.fastPassHint')}
        icon={FastForward}
        onPress={() => playPass(store, 'fastPass')}
        testID="fast-pass"
      />
    </>
  );
}

export function InductionPanel(props: InductionProps): ReactElement {
  return (
    <>
      <CurrentGraph {...props} />
      <ChipRow>
        <PassChips {...props} />
        <ParameterToggle store={props.store} name="showsFieldLines" />
      </ChipRow>
      <SliderCard store={props.store} />
      <ParameterChoice store={props.store} name="leadingPole" />
      <ReadoutGrid store={props.store} getReadouts={(state) => getReadouts(state, props.translate)} />
    </>
  );
}

export function InductionPresentationPanel(props: InductionProps): ReactElement {
  return (
    <>
      <CurrentGraph {...props} />
      <ChipRow>
        <PassChips {...props} />
      </ChipRow>
    </>
  );
}
