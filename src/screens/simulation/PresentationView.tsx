import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { GraphFillsPanelContext, MinimumFontSizeContext } from '../../components/layoutContexts';
import { getSliderNames } from '../../components/parameters/SliderCard';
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
  const sliderNames = getSliderNames(store);
  const [sliderIndex, setSliderIndex] = useState(0);
  const chooseNextSlider = (): void => setSliderIndex((sliderIndex + 1) % sliderNames.length);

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
        pinnedControl={
          sliderNames.length > 0 && (
            <PresentationSlider
              store={store}
              name={sliderNames[sliderIndex]}
              onChooseNext={sliderNames.length > 1 ? chooseNextSlider : undefined}
            />
          )
        }
      >
        <LiveFormula store={store} />
        <GraphFillsPanelContext value>
          {PresentationPanel && <PresentationPanel store={store} translate={translate} />}
        </GraphFillsPanelContext>
      </SimulationLayout>
    </MinimumFontSizeContext>
  );
}
