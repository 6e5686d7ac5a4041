import type { PropsWithChildren, ReactElement } from 'react';
import { type KeyboardTypeOptions, StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { AppDialog, type AppDialogProps } from './AppDialog';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

interface InputDialogProps extends AppDialogProps {
  readonly fieldLabel: string;
  readonly initialText: string;
  readonly onChangeText: (text: string) => void;
  /** Shown under the field. */
  readonly hint: string;
  readonly errorMessage?: string;
  /** Shown inside the field, after the text. */
  readonly suffix?: string;
  readonly keyboardType?: KeyboardTypeOptions;
  readonly inputTestID: string;
}

/** A dialog with one text field. `children` follow the field. */
export function InputDialog(props: PropsWithChildren<InputDialogProps>): ReactElement {
  const {
    fieldLabel,
    initialText,
    onChangeText,
    hint,
    errorMessage,
    suffix,
    keyboardType,
    inputTestID,
    children,
    ...dialogProps
  } = props;
  const { palette, isDark } = useTheme();
  const accentColor = errorMessage ? 'error' : 'primary';
  return (
    <AppDialog {...dialogProps}>
      <View
        style={[styles.field, { backgroundColor: palette.background, borderColor: palette[accentColor] }]}
      >
        <AppText variant="caption" color={accentColor} aria-hidden>
          {fieldLabel}
        </AppText>
        <View style={styles.inputRow}>
          <TextInput
            autoFocus
            selectTextOnFocus
            // Android otherwise replaces the dialog with a full-screen editor in landscape.
            disableFullscreenUI
            autoCorrect={false}
            aria-label={fieldLabel}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            keyboardType={keyboardType}
            returnKeyType="done"
            submitBehavior="submit"
            // Paper's Portal passes props on one render late, which would break IME composition in a controlled field.
            defaultValue={initialText}
            onChangeText={onChangeText}
            onSubmitEditing={dialogProps.onConfirm}
            testID={inputTestID}
            style={[styles.input, { color: palette.onSurface }]}
          />
          {suffix ? <AppText color="onSurfaceVariant">{suffix}</AppText> : null}
        </View>
      </View>
      {errorMessage && <ErrorText message={errorMessage} />}
      {children}
      <AppText variant="caption" color="onSurfaceVariant">
        {hint}
      </AppText>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: 4, paddingHorizontal: 14, paddingTop: 8, borderRadius: 12, borderWidth: 1.5 },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 40,
    padding: 0,
    fontSize: 18,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
