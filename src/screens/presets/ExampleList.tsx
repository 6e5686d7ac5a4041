import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useSimulationTranslate, useTranslate } from '../../i18n/localizationContext';
import type { SimulationStoreProps } from '../simulation/simulationContext';

export function ExampleList({
  store,
  onLoaded,
}: SimulationStoreProps & { readonly onLoaded: () => void }): ReactElement {
  const translate = useTranslate();
  const translateSimulation = useSimulationTranslate(store.type);
  return (
    <>
      <SectionHeading title={translate('common.examples')} />
      {store.definition.examples.map(({ key }) => (
        <ListRow
          key={key}
          title={translateSimulation(`examples.${key}.title`)}
          description={translateSimulation(`examples.${key}.description`)}
          leading={<IconTile icon={FlaskConical} />}
          hint={translate('presets.loadHint')}
          onPress={() => {
            store.loadExample(key);
            onLoaded();
          }}
          testID={`load-example-${key}`}
        />
      ))}
    </>
  );
}
