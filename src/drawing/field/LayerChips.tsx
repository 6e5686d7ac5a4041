import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ChipRow } from '../../components/Chip';
import { ParameterToggle } from '../../components/parameters/ParameterToggle';
import type { Arrangement, PlacedSource } from '../../physics/field/arrangement';
import { selectValue } from '../../stores/selectValue';
import type { SimulationController } from '../../types/simulation';
import type { FieldParameters } from './types';

/** A switch for each layer. An empty canvas has no layers to switch. */
export const LayerChips = observer(function LayerChips<
  Parameters extends FieldParameters,
  Source extends PlacedSource,
>({ store }: { readonly store: SimulationController<Parameters, Arrangement<Source>> }): ReactElement | null {
  const names = Object.keys(store.parameterDefinitions) as (keyof Parameters & string)[];
  return selectValue(() => store.model.sources.length === 0) ? null : (
    <ChipRow>
      {names.map((name) => (
        <ParameterToggle key={name} store={store} name={name} />
      ))}
    </ChipRow>
  );
});
