import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { MinimumFontSizeContext } from '../../components/layoutContexts';
import { useSimulationTranslate } from '../../i18n/localizationContext';
import { useAppStores } from '../../stores/AppStores';
import { PRESENTATION_FONT_SIZE } from '../../theme/metrics';
import { useAppNavigation } from '../routes';
import { LiveFormula } from './LiveFormula';
import { PresentationSlider } from './PresentationSlider';
import { PresentationToolbar } from './PresentationToolbar';
import type { SimulationStoreProps } from './simulationContext';
import { SimulationLayout } from './SimulationLayout';

/** The projector layout: large text, one slider, and the display kept on. */
export function PresentationView({
  store,
  onExit,
}: SimulationStoreProps & { readonly onExit: () => void }): ReactElement {
  const { services } = useAppStores();
  const translate = useSimulationTranslate(store.type);
  const navigation = useAppNavigation();
  const { PresentationPanel } = store.definition;

  // The system's back action leaves presentation mode, not the simulation.
  usePreventRemove(true, onExit);
  useEffect(() => {
    function setProjectorMode(isEnabled: boolean): void {
      services.setKeepAwake(isEnabled);
      navigation.setOptions({ statusBarHidden: isEnabled, autoHideHomeIndicator: isEnabled });
    }
    setProjectorMode(true);
    return () => setProjectorMode(false);
  }, [services, navigation]);

  return (
    <MinimumFontSizeContext value={PRESENTATION_FONT_SIZE}>
      <SimulationLayout
        store={store}
        isPresenting
        toolbar={<PresentationToolbar store={store} onExit={onExit} />}
      >
        <LiveFormula store={store} />
        {PresentationPanel && <PresentationPanel store={store} translate={translate} />}
        <PresentationSlider store={store} />
      </SimulationLayout>
    </MinimumFontSizeContext>
  );
}
