import Maximize from 'lucide-react-native/icons/maximize-2';
import StepForward from 'lucide-react-native/icons/step-forward';
import Undo from 'lucide-react-native/icons/undo-2';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useSimulationTranslate, useTranslate } from '../../i18n/localizationContext';
import { useAppStores } from '../../stores/AppStores';
import { isDefaultSetup } from '../../stores/simulationStates';
import { PILL_RADIUS, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { PlayButton } from './PlayButton';
import type { SimulationStoreProps } from './simulationContext';

const SpeedButton = observer(function SpeedButton({ store }: SimulationStoreProps): ReactElement {
  const translate = useTranslate();
  const speed = store.speed === 0.25 ? '¼×' : `${store.speed}×`;
  return (
    <Touchable
      aria-label={translate('toolbar.speed', { speed })}
      onPress={store.cycleSpeed}
      testID="cycle-speed"
      style={styles.textButton}
    >
      <AppText
        variant="subtitle"
        color={store.speed === 1 ? 'onSurfaceVariant' : 'primary'}
        maxFontSizeMultiplier={1.3}
      >
        {speed}
      </AppText>
    </Touchable>
  );
});

/** Before the first edit there is nothing to undo, so "Resume" takes that button's position. */
const HistoryButton = observer(function HistoryButton({ store }: SimulationStoreProps): ReactElement {
  const translate = useTranslate();
  const palette = usePalette();
  const { lastStates } = useAppStores();
  const lastState = store.hasEdits ? undefined : lastStates.values[store.type];
  if (lastState && !isDefaultSetup(store.definition, lastState)) {
    return (
      <Touchable
        aria-label={translate('toolbar.resume')}
        accessibilityHint={translate('toolbar.resumeHint')}
        onPress={() => store.loadState(lastState)}
        testID="resume"
        style={[styles.textButton, styles.resumeButton, { backgroundColor: palette.primaryContainer }]}
      >
        <AppText variant="button" color="primary" maxFontSizeMultiplier={1.3}>
          {translate('toolbar.resume')}
        </AppText>
      </Touchable>
    );
  }
  return (
    <IconButton
      icon={Undo}
      label={translate('toolbar.undo')}
      color="onSurfaceVariant"
      isDisabled={!store.canUndo}
      onPress={store.undo}
      testID="undo"
    />
  );
});

export function Toolbar({
  store,
  onPresent,
}: SimulationStoreProps & { readonly onPresent: () => void }): ReactElement {
  const translate = useTranslate();
  const translateSimulation = useSimulationTranslate(store.type);
  const { ToolbarActions, isRealTimeOnly } = store.definition;
  return (
    <View style={styles.toolbar}>
      <PlayButton store={store} />
      <IconButton
        icon={StepForward}
        label={translate('toolbar.step')}
        color="onSurfaceVariant"
        onPress={store.stepForward}
        testID="step"
      />
      {!isRealTimeOnly && <SpeedButton store={store} />}
      <View style={styles.simulationActions}>
        {ToolbarActions && <ToolbarActions store={store} translate={translateSimulation} />}
      </View>
      <HistoryButton store={store} />
      <IconButton
        icon={Maximize}
        label={translate('toolbar.present')}
        color="onSurfaceVariant"
        onPress={onPresent}
        testID="enter-presentation"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6, paddingLeft: 12 },
  simulationActions: { flex: 1, flexDirection: 'row', justifyContent: 'space-evenly' },
  textButton: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  resumeButton: { paddingHorizontal: 16, borderRadius: PILL_RADIUS },
});
