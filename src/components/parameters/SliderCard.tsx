import type { ReactElement } from 'react';
import type { SimulationController } from '../../types/simulation';
import { PanelCard } from '../PanelCard';
import { ParameterSlider } from './ParameterSlider';
import { eraseStoreTypes } from './parameterControl';

export function getSliderNames({ parameterDefinitions }: SimulationController): string[] {
  return Object.keys(parameterDefinitions).filter((name) => parameterDefinitions[name].kind === 'number');
}

/** One slider for each number parameter, in the order of their definitions. */
export function SliderCard<Parameters, Model>(props: {
  readonly store: SimulationController<Parameters, Model>;
}): ReactElement {
  const store = eraseStoreTypes(props.store);
  return (
    <PanelCard>
      {getSliderNames(store).map((name) => (
        <ParameterSlider key={name} store={store} name={name} />
      ))}
    </PanelCard>
  );
}
