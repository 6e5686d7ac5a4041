import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { SectionHeading } from '../../components/SectionHeading';
import { useSimulationTranslate, useTranslate } from '../../i18n/localizationContext';
import { selectValue } from '../../stores/selectValue';
import type { SimulationStoreProps } from './simulationContext';

export const ExampleChips = observer(function ExampleChips({ store }: SimulationStoreProps): ReactElement {
  const translate = useTranslate();
  const translateSimulation = useSimulationTranslate(store.type);
  const isEmpty = selectValue(() => store.definition.isEmpty?.(store.model));
  return (
    <>
      <SectionHeading title={translate(isEmpty ? 'toolbar.startFromExample' : 'common.examples')} />
      <ChipRow>
        {store.definition.examples.map(({ key }) => (
          <Chip
            key={key}
            label={translateSimulation(`examples.${key}.title`)}
            hint={translateSimulation(`examples.${key}.description`)}
            onPress={() => store.loadExample(key)}
            testID={`example-${key}`}
          />
        ))}
      </ChipRow>
    </>
  );
});
