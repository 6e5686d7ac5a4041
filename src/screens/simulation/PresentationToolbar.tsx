import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useTranslate } from '../../i18n/localizationContext';
import { wrapToPeriod } from '../../physics/scalars';
import { useAppStores } from '../../stores/AppStores';
import { PlayButton } from './PlayButton';
import type { SimulationStoreProps } from './simulationContext';

/** Steps through the saved presets in the order in which they were saved. */
export const PresentationToolbar = observer(function PresentationToolbar(
  props: SimulationStoreProps & { readonly onExit: () => void },
): ReactElement {
  const { store, onExit } = props;
  const translate = useTranslate();
  const presets = useAppStores().presets.getPresets(store.type);
  const [presetIndex, setPresetIndex] = useState<number>();
  const hasPresets = presets.length > 0;

  function loadAdjacentPreset(direction: 1 | -1): void {
    const startIndex = presetIndex ?? (direction === 1 ? -1 : 0);
    const index = wrapToPeriod(startIndex + direction, presets.length);
    setPresetIndex(index);
    store.loadState(presets[index].state);
  }

  const summary = hasPresets
    ? translate('presets.count', { count: presets.length })
    : translate('presentation.noPresets');
  return (
    <View style={styles.toolbar}>
      <PlayButton store={store} />
      <IconButton
        icon={ChevronLeft}
        label={translate('presentation.previousPreset')}
        isDisabled={!hasPresets}
        onPress={() => loadAdjacentPreset(-1)}
        testID="previous-preset"
      />
      <AppText
        variant="button"
        color={presetIndex === undefined ? 'onSurfaceVariant' : 'onSurface'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        aria-live="polite"
        testID="presentation-preset"
        style={styles.presetName}
      >
        {presetIndex === undefined ? summary : presets[presetIndex].name}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={translate('presentation.nextPreset')}
        isDisabled={!hasPresets}
        onPress={() => loadAdjacentPreset(1)}
        testID="next-preset"
      />
      <IconButton
        icon={Minimize}
        label={translate('presentation.exit')}
        onPress={onExit}
        testID="exit-presentation"
      />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingVertical: 4, paddingLeft: 12 },
  presetName: { flex: 1, textAlign: 'center', lineHeight: 24 },
});
