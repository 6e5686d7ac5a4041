import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTranslate } from '../i18n/localizationContext';
import { PILL_RADIUS, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { AppText } from './AppText';

const MAXIMUM_WIDTH = 400;
const SIDE_MARGIN = 16;

export interface AppDialogProps {
  readonly title: string;
  readonly confirmLabel: string;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
  readonly isDestructive?: boolean;
  /** Disables confirmation while a write is in progress. */
  readonly isBusy?: boolean;
}

/**
 * A dialog with Cancel and one confirming button, which stay above the keyboard. A tap on the backdrop
 * does not dismiss it, so typed text is never lost by accident.
 */
export function AppDialog(props: PropsWithChildren<AppDialogProps>): ReactElement {
  const { title, confirmLabel, onConfirm, onCancel, isDestructive, isBusy, children } = props;
  const translate = useTranslate();
  const palette = usePalette();
  const frame = useSafeAreaFrame();
  // KeyboardAvoidingView compares its own coordinates with the screen's, and an iOS modal starts below the top.
  const topOffset = Math.max(0, useWindowDimensions().height - frame.height);
  const width = Math.min(MAXIMUM_WIDTH, frame.width - 2 * SIDE_MARGIN);
  return (
    <Portal>
      {/* Paper's Modal fills its parent and ignores the keyboard, so the parent shrinks instead. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.visibleArea}>
          <Modal
            visible
            dismissable={false}
            dismissableBackButton
            onDismiss={onCancel}
            // Paper's Dialog is this Modal with an English label that it does not let a caller replace.
            overlayAccessibilityLabel={translate('common.close')}
            style={styles.dialogArea}
            contentContainerStyle={[styles.dialog, { width, backgroundColor: palette.surface }]}
          >
            <ScrollView
              keyboardShouldPersistTaps="always"
              style={styles.body}
              contentContainerStyle={styles.content}
            >
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {children}
            </ScrollView>
            <View style={styles.actions}>
              <Button
                onPress={onCancel}
                style={styles.button}
                contentStyle={styles.buttonContent}
                testID="dialog-cancel"
              >
                {translate('common.cancel')}
              </Button>
              <Button
                mode="contained"
                buttonColor={isDestructive ? palette.error : palette.primary}
                disabled={isBusy}
                onPress={onConfirm}
                style={styles.button}
                contentStyle={styles.buttonContent}
                testID="dialog-confirm"
              >
                {confirmLabel}
              </Button>
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  visibleArea: { flex: 1 },
  dialogArea: { paddingVertical: 4 },
  // On iOS, Paper resolves a percentage against the dialog's own height, so only 100% leaves it whole.
  dialog: { alignSelf: 'center', maxHeight: '100%', borderRadius: 24 },
  body: { flexGrow: 0 },
  content: { gap: 8, paddingHorizontal: 20, paddingTop: 20 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  button: { borderRadius: PILL_RADIUS },
  buttonContent: { minHeight: TOUCH_TARGET_SIZE },
});
