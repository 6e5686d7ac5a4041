import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSimulationTranslate } from '../../i18n/localizationContext';
import { useAppStores, useOpenSimulation } from '../../stores/AppStores';
import { autosaveLastState } from '../../stores/autosaveLastState';
import { QuestionCard } from '../explanation/QuestionCard';
import { ExampleChips } from './ExampleChips';
import { LiveFormula } from './LiveFormula';
import { PresentationView } from './PresentationView';
import { RecoveryView } from './RecoveryView';
import type { SimulationStoreProps } from './simulationContext';
import { SimulationHeader } from './SimulationHeader';
import { SimulationLayout } from './SimulationLayout';
import { Toolbar } from './Toolbar';

function SimulationView({ store }: SimulationStoreProps): ReactElement {
  const translate = useSimulationTranslate(store.type);
  const [isPresenting, setPresenting] = useState(false);
  const { Panel } = store.definition;
  if (isPresenting) {
    return <PresentationView store={store} onExit={() => setPresenting(false)} />;
  }
  return (
    <SimulationLayout
      store={store}
      isPresenting={false}
      header={<SimulationHeader store={store} />}
      toolbar={<Toolbar store={store} onPresent={() => setPresenting(true)} />}
      widePanelFooter={<QuestionCard store={store} />}
    >
      <LiveFormula store={store} />
      <Panel store={store} translate={translate} />
      <ExampleChips store={store} />
    </SimulationLayout>
  );
}

export const SimulationScreen = observer(function SimulationScreen(): ReactElement {
  const stores = useAppStores();
  const store = useOpenSimulation();
  useEffect(() => autosaveLastState(store, stores), [store, stores]);
  return (
    <ErrorBoundary
      key={store.type}
      onReset={store.reset}
      fallbackRender={({ resetErrorBoundary }) => <RecoveryView store={store} onReset={resetErrorBoundary} />}
    >
      <SimulationView store={store} />
    </ErrorBoundary>
  );
});
