import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PanelCard } from '../../components/PanelCard';
import { ParameterSlider } from '../../components/parameters/ParameterSlider';
import { useTranslate } from '../../i18n/localizationContext';
import { PANEL_PADDING } from '../../theme/metrics';
import type { SimulationStoreProps } from './simulationContext';

interface PresentationSliderProps extends SimulationStoreProps {
  readonly name: string;
  /** Undefined when the simulation has only one slider. */
  readonly onChooseNext: (() => void) | undefined;
}

/** One slider, with a button that replaces it with the next. */
export function PresentationSlider({ store, name, onChooseNext }: PresentationSliderProps): ReactElement {
  const translate = useTranslate();
  const chooser = onChooseNext && (
    <IconButton
      icon={ChevronsUpDown}
      label={translate('presentation.nextSlider')}
      color="primary"
      onPress={onChooseNext}
      testID="next-slider"
    />
  );
  return (
    <PanelCard style={styles.card}>
      <ParameterSlider key={name} store={store} name={name} trackAccessory={chooser} />
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: PANEL_PADDING, marginVertical: 6, paddingVertical: 4 },
});
