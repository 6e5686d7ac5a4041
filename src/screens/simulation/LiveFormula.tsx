import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Formula } from '../../components/formula/Formula';
import { useCardWidth } from '../../components/layoutContexts';
import { PanelCard } from '../../components/PanelCard';
import { selectValue } from '../../stores/selectValue';
import { type SimulationStoreProps, useSimulationContextGetter } from './simulationContext';

const SIDE_PADDING = 8;

/** The simulation's law at the chosen level, with the present values. */
export const LiveFormula = observer(function LiveFormula({ store }: SimulationStoreProps): ReactElement {
  const getContext = useSimulationContextGetter(store);
  const source = selectValue(() => store.definition.getFormula(getContext()));
  return (
    <PanelCard style={styles.card}>
      <Formula source={source} availableWidth={useCardWidth() - 2 * SIDE_PADDING} testID="formula" />
    </PanelCard>
  );
});

const styles = StyleSheet.create({
  card: { minHeight: 64, justifyContent: 'center', paddingHorizontal: SIDE_PADDING },
});
