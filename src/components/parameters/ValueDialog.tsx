import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { convertToSuperscript, getDecimalExponent } from '../../i18n/formatQuantity';
import { useTranslate } from '../../i18n/localizationContext';
import { type NumberError, parseNumber } from '../../i18n/parseNumber';
import { removeRoundingError } from '../../physics/scalars';
import type { NumberParameter } from '../../types/parameters';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { InputDialog } from '../InputDialog';
import { showToast } from '../toast';
import { formatParameter } from './formatParameter';

interface ExponentStepperProps {
  readonly parameter: NumberParameter;
  readonly exponent: number;
  readonly onChange: (exponent: number) => void;
}

/** A phone's decimal pad has no `e`, so the power of ten has its own control. */
function ExponentStepper({ parameter, exponent, onChange }: ExponentStepperProps): ReactElement {
  const translate = useTranslate();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={translate('valueDialog.decreaseExponent')}
        backgroundColor="surfaceVariant"
        isDisabled={exponent <= getDecimalExponent(parameter.minimum)}
        onPress={() => onChange(exponent - 1)}
      />
      <AppText variant="title" aria-live="polite" style={styles.exponent}>
        {`× 10${convertToSuperscript(exponent)} ${parameter.unit}`}
      </AppText>
      <IconButton
        icon={Plus}
        label={translate('valueDialog.increaseExponent')}
        backgroundColor="surfaceVariant"
        isDisabled={exponent >= getDecimalExponent(parameter.maximum)}
        onPress={() => onChange(exponent + 1)}
      />
    </View>
  );
}

interface ValueDialogProps {
  readonly title: string;
  readonly parameter: NumberParameter;
  readonly value: number;
  /** Applies a value, and returns the one that took effect. */
  readonly onSubmit: (value: number) => number;
  readonly onClose: () => void;
}

export function ValueDialog({ title, parameter, value, onSubmit, onClose }: ValueDialogProps): ReactElement {
  const { minimum, maximum, unit, unitScale = 1, notation } = parameter;
  const translate = useTranslate();
  const isScientific = notation === 'scientific';
  const [exponent, setExponent] = useState(isScientific ? getDecimalExponent(value / unitScale) : 0);
  const [initialText] = useState(String(removeRoundingError(value / unitScale / 10 ** exponent)));
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<NumberError>();

  function submitText(): void {
    const parsed = parseNumber(text, { unit, defaultExponent: exponent });
    if (!parsed.isValid) {
      setError(parsed.error);
      return;
    }
    const typedValue = removeRoundingError(parsed.value * unitScale);
    const acceptedValue = onSubmit(typedValue);
    onClose();
    if (acceptedValue !== (notation === 'integer' ? Math.round(typedValue) : typedValue)) {
      const key = typedValue < acceptedValue ? 'clampedToMinimum' : 'clampedToMaximum';
      showToast(translate(`valueDialog.${key}`, { value: formatParameter(parameter, acceptedValue) }));
    }
  }

  return (
    <InputDialog
      title={title}
      fieldLabel={translate('valueDialog.value')}
      hint={translate('valueDialog.range', {
        minimum: formatParameter(parameter, minimum),
        maximum: formatParameter(parameter, maximum),
      })}
      errorMessage={error && translate(`valueDialog.errors.${error}`)}
      suffix={isScientific ? undefined : unit}
      keyboardType="decimal-pad"
      inputTestID="parameter-input"
      initialText={initialText}
      onChangeText={(newText) => {
        setText(newText);
        setError(undefined);
      }}
      confirmLabel={translate('common.ok')}
      onConfirm={submitText}
      onCancel={onClose}
    >
      {isScientific && <ExponentStepper parameter={parameter} exponent={exponent} onChange={setExponent} />}
    </InputDialog>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  exponent: { flex: 1, textAlign: 'center' },
});
