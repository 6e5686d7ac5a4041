import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useSimulationTranslate } from '../../i18n/localizationContext';
import { selectValue } from '../../stores/selectValue';
import type { ChoiceParameter } from '../../types/parameters';
import { SegmentedControl } from '../SegmentedControl';
import { eraseStoreTypes, type ParameterControlProps } from './parameterControl';

/** Segmented buttons for a choice parameter, with the test IDs `choice-<name>-<option>`. */
export const ParameterChoice = observer(function ParameterChoice<Parameters, Model>(
  props: ParameterControlProps<Parameters, Model>,
): ReactElement {
  const { name } = props;
  const store = eraseStoreTypes(props.store);
  const translate = useSimulationTranslate(store.type);
  const { options } = store.parameterDefinitions[name] as ChoiceParameter;
  return (
    <SegmentedControl
      label={translate(`parameters.${name}.label`)}
      options={options.map((value) => ({ value, label: translate(`parameters.${name}.${value}`) }))}
      value={selectValue(() => store.parameters[name] as string | number)}
      onChange={(value) => store.setParameter(name, value)}
      testIDPrefix={`choice-${name}`}
    />
  );
});
