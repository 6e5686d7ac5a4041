import Link from 'lucide-react-native/icons/link';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/Chip';
import { ParameterToggle } from '../../components/parameters/ParameterToggle';
import { SliderCard } from '../../components/parameters/SliderCard';
import { type Readout, ReadoutGrid } from '../../components/ReadoutGrid';
import { formatNumber, splitQuantity } from '../../i18n/formatQuantity';
import { selectValue } from '../../stores/selectValue';
import { computeIntensity, computePeriod, computeWaveSpeed } from './model';
import type { WaveProps, WaveState } from './types';

function getReadouts({ parameters }: WaveState, translate: WaveProps['translate']): Readout[] {
  return [
    {
      name: 'waveSpeed',
      label: translate('variables.speed.name'),
      number: formatNumber(computeWaveSpeed(parameters)),
      unit: translate('units.speed'),
    },
    {
      name: 'period',
      label: translate('variables.period.name'),
      ...splitQuantity(computePeriod(parameters), 's'),
    },
    {
      name: 'intensity',
      label: translate('variables.intensity.name'),
      color: 'current',
      number: formatNumber(computeIntensity(parameters)),
      unit: '',
    },
  ];
}

function LayerToggles({ store, children }: PropsWithChildren<Pick<WaveProps, 'store'>>): ReactElement {
  return (
    <ChipRow>
      <ParameterToggle store={store} name="showsElectricField" />
      <ParameterToggle store={store} name="showsMagneticField" />
      <ParameterToggle store={store} name="showsPoyntingVector" />
      {children}
    </ChipRow>
  );
}

/** The formula above these tiles already gives the speed. */
export function WavePresentationPanel({ store, translate }: WaveProps): ReactElement {
  return (
    <>
      <ReadoutGrid
        store={store}
        getReadouts={(state) => getReadouts(state, translate).filter(({ name }) => name !== 'waveSpeed')}
      />
      <LayerToggles store={store} />
    </>
  );
}

const CouplingCaption = observer(function CouplingCaption({ store, translate }: WaveProps): ReactElement {
  const isVacuum = selectValue(() => store.parameters.isVacuum);
  return (
    <AppText variant="caption" color="onSurfaceVariant">
      {translate(isVacuum ? 'coupling.vacuum' : 'coupling.independent')}
    </AppText>
  );
});

export function WavePanel(props: WaveProps): ReactElement {
  const { store } = props;
  return (
    <>
      <SliderCard store={store} />
      <LayerToggles store={store}>
        <ParameterToggle store={store} name="isVacuum" icon={Link} />
      </LayerToggles>
      <CouplingCaption {...props} />
      <ReadoutGrid store={store} getReadouts={(state) => getReadouts(state, props.translate)} />
    </>
  );
}
