import type { LucideIcon } from 'lucide-react-native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useSimulationTranslate } from '../../i18n/localizationContext';
import { selectValue } from '../../stores/selectValue';
import { Chip } from '../Chip';
import { eraseStoreTypes, type ParameterControlProps } from './parameterControl';

/** A chip for a toggle parameter, with the test ID `toggle-<name>`. */
export const ParameterToggle = observer(function ParameterToggle<Parameters, Model>(
  props: ParameterControlProps<Parameters, Model> & { readonly icon?: LucideIcon },
): ReactElement {
  const { name, icon } = props;
  const store = eraseStoreTypes(props.store);
  const translate = useSimulationTranslate(store.type);
  const isChecked = selectValue(() => store.parameters[name] as boolean);
  return (
    <Chip
      label={translate(`parameters.${name}`)}
      icon={icon}
      isChecked={isChecked}
      onPress={() => store.setParameter(name, !isChecked)}
      testID={`toggle-${name}`}
    />
  );
});
