import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormulaSymbol } from '../../components/formula/FormulaSymbol';
import { PanelCard } from '../../components/PanelCard';
import { ParameterSlider } from '../../components/parameters/ParameterSlider';
import { getSliderNames } from '../../components/parameters/SliderCard';
import { Touchable } from '../../components/Touchable';
import { useSimulationTranslate, useTranslate } from '../../i18n/localizationContext';
import { PILL_RADIUS, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import type { NumberParameter } from '../../types/parameters';
import type { SimulationStoreProps } from './simulationContext';

/** One slider, chosen by its symbol. */
export function PresentationSlider({ store }: SimulationStoreProps): ReactElement | null {
  const translate = useTranslate();
  const translateSimulation = useSimulationTranslate(store.type);
  const palette = usePalette();
  const names = getSliderNames(store);
  const [chosenName, setChosenName] = useState(names[0]);
  if (names.length === 0) {
    return null;
  }
  return (
    <PanelCard>
      <ParameterSlider key={chosenName} store={store} name={chosenName} />
      {names.length > 1 && (
        <View
          role="radiogroup"
          aria-label={translate('presentation.chooseSlider')}
          style={[styles.chooser, { backgroundColor: palette.surfaceVariant }]}
        >
          {names.map((name) => (
            <Touchable
              key={name}
              role="radio"
              aria-checked={name === chosenName}
              aria-label={translateSimulation(`parameters.${name}`)}
              onPress={() => setChosenName(name)}
              testID={`choose-slider-${name}`}
              style={[styles.option, name === chosenName && { backgroundColor: palette.primary }]}
            >
              <FormulaSymbol
                source={(store.parameterDefinitions[name] as NumberParameter).symbol}
                color={name === chosenName ? 'onPrimary' : 'onSurface'}
              />
            </Touchable>
          ))}
        </View>
      )}
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  chooser: { flexDirection: 'row', marginVertical: 4, borderRadius: PILL_RADIUS },
  option: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
});
