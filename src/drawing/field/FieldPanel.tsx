import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ChipRow } from '../../components/Chip';
import { ParameterToggle } from '../../components/parameters/ParameterToggle';
import { ReadoutGrid, type ReadoutGridProps } from '../../components/ReadoutGrid';
import type { Arrangement, PlacedSource } from '../../physics/field/arrangement';
import { selectValue } from '../../stores/selectValue';
import type { SimulationController } from '../../types/simulation';
import type { FieldParameters } from './types';

interface FieldPanelProps<Parameters, Source extends PlacedSource> {
  readonly store: SimulationController<Parameters, Arrangement<Source>>;
  readonly getReadouts: ReadoutGridProps<Parameters, Arrangement<Source>>['getReadouts'];
}

/** The readouts, and a switch for each layer. An empty canvas has neither, which brings the examples into view. */
export const FieldPanel = observer(function FieldPanel<
  Parameters extends FieldParameters,
  Source extends PlacedSource,
>({ store, getReadouts }: FieldPanelProps<Parameters, Source>): ReactElement | null {
  const names = Object.keys(store.parameterDefinitions) as (keyof Parameters & string)[];
  return selectValue(() => store.model.sources.length === 0) ? null : (
    <>
      <ReadoutGrid store={store} getReadouts={getReadouts} />
      <ChipRow>
        {names.map((name) => (
          <ParameterToggle key={name} store={store} name={name} />
        ))}
      </ChipRow>
    </>
  );
});
