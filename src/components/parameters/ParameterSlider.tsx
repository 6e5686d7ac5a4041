import { observer } from 'mobx-react-lite';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSimulationTranslate, useTranslate } from '../../i18n/localizationContext';
import { selectValue } from '../../stores/selectValue';
import { TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import type { NumberParameter } from '../../types/parameters';
import { AppText } from '../AppText';
import { FormulaSymbol } from '../formula/FormulaSymbol';
import { useIsLargeText } from '../layoutContexts';
import { Touchable } from '../Touchable';
import { formatParameter } from './formatParameter';
import { eraseStoreTypes, type ParameterControlProps } from './parameterControl';
import { SliderTrack } from './SliderTrack';
import { ValueDialog } from './ValueDialog';

interface ValueButtonProps extends ParameterControlProps {
  readonly label: string;
  readonly parameter: NumberParameter;
}

/** The only part of the button that renders at each step of a drag. */
const ValueText = observer(function ValueText({
  store,
  name,
  parameter,
}: Omit<ValueButtonProps, 'label'>): ReactElement {
  const value = selectValue(() => store.parameters[name] as number);
  return <AppText variant="button">{formatParameter(parameter, value)}</AppText>;
});

const ValueButton = observer(function ValueButton({
  store,
  name,
  label,
  parameter,
}: ValueButtonProps): ReactElement {
  const translate = useTranslate();
  const palette = usePalette();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const value = selectValue(() => store.textStates.speech.parameters[name] as number);
  return (
    <>
      <Touchable
        aria-label={translate('common.labeledValue', { label, value: formatParameter(parameter, value) })}
        accessibilityHint={translate('valueDialog.edit')}
        onPress={() => setDialogOpen(true)}
        testID={`parameter-${name}`}
        style={styles.valueButton}
      >
        <View style={[styles.valuePill, { backgroundColor: palette.surfaceVariant }]}>
          <ValueText store={store} name={name} parameter={parameter} />
        </View>
      </Touchable>
      {isDialogOpen && (
        <ValueDialog
          title={label}
          parameter={parameter}
          value={value}
          onSubmit={(typedValue) => {
            store.setParameter(name, typedValue);
            return store.parameters[name] as number;
          }}
          onClose={() => setDialogOpen(false)}
        />
      )}
    </>
  );
});

/** A labeled slider for a number parameter. Its value opens a dialog for typing. */
export function ParameterSlider<Parameters, Model>(
  props: ParameterControlProps<Parameters, Model> & { readonly trackAccessory?: ReactNode },
): ReactElement {
  const store = eraseStoreTypes(props.store);
  const parameter = store.parameterDefinitions[props.name] as NumberParameter;
  const label = useSimulationTranslate(store.type)(`parameters.${props.name}`);
  const isLargeText = useIsLargeText();
  const controlProps = { store, name: props.name, label, parameter };
  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <View style={styles.symbol}>
          <FormulaSymbol source={parameter.symbol} color={parameter.color} />
        </View>
        <AppText variant="label" aria-hidden style={[styles.label, isLargeText && styles.largeLabel]}>
          {label}
        </AppText>
        <ValueButton {...controlProps} />
      </View>
      <View style={styles.trackRow}>
        <SliderTrack {...controlProps} />
        {props.trackAccessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins overlap the empty edges of the two 44 pt rows.
  container: { marginVertical: -4 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginBottom: -10,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  trackRow: { flexDirection: 'row', gap: 4 },
  symbol: { minWidth: 22 },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 64 },
  // The value wraps to a line of its own rather than break a long word.
  largeLabel: { flexBasis: 190 },
  valueButton: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    marginLeft: 'auto',
    justifyContent: 'center',
  },
  valuePill: { alignItems: 'center', paddingHorizontal: 10, paddingVertical: 4, borderRadius: 10 },
});
