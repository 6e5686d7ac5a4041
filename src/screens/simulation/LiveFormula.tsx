import { observer } from 'mobx-react-lite';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Formula } from '../../components/formula/Formula';
import { useCardWidth } from '../../components/layoutContexts';
import { PanelCard } from '../../components/PanelCard';
import { useAppStores } from '../../stores/AppStores';
import { selectValue } from '../../stores/selectValue';
import { type SimulationStoreProps, useSimulationContextGetter } from './simulationContext';

const SIDE_PADDING = 8;
const MINIMUM_HEIGHT = 64;

/** Keeps its greatest height, so that the controls below stay still when changing values wrap and unwrap. */
function GrowingCard({ children }: PropsWithChildren): ReactElement {
  const [minHeight, setMinHeight] = useState(MINIMUM_HEIGHT);
  return (
    <PanelCard
      style={[styles.card, { minHeight }]}
      onLayout={({ nativeEvent }) => setMinHeight(Math.max(minHeight, Math.floor(nativeEvent.layout.height)))}
    >
      {children}
    </PanelCard>
  );
}

const FormulaWithValues = observer(function FormulaWithValues({ store }: SimulationStoreProps): ReactElement {
  const getContext = useSimulationContextGetter(store, 'formula');
  const source = selectValue(() => store.definition.getFormula(getContext()));
  return <Formula source={source} availableWidth={useCardWidth() - 2 * SIDE_PADDING} testID="formula" />;
});

/** The simulation's law at the chosen level, with the present values. */
export const LiveFormula = observer(function LiveFormula({ store }: SimulationStoreProps): ReactElement {
  const { settings } = useAppStores();
  const level = selectValue(() => settings.values.explanationLevel);
  return (
    <GrowingCard key={`${useCardWidth()} ${level}`}>
      <FormulaWithValues store={store} />
    </GrowingCard>
  );
});

const styles = StyleSheet.create({
  card: { justifyContent: 'center', paddingHorizontal: SIDE_PADDING },
});
