import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { CARD_RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { AppText } from './AppText';

type ToastType = 'info' | 'error';

const VISIBILITY_MS: Record<ToastType, number> = { info: 3000, error: 6000 };
/** Clears the ad slot on Home. */
const BOTTOM_MARGIN = 76;

export function showToast(message: string, type: ToastType = 'info'): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

interface ToastCardProps {
  readonly type: ToastType;
  readonly message: string | undefined;
  readonly isVisible: boolean;
}

function ToastCard({ type, message, isVisible }: ToastCardProps): ReactElement | null {
  const palette = usePalette();
  const Icon = type === 'error' ? CircleAlert : Info;
  if (!message) {
    return null;
  }
  return (
    <View
      aria-hidden={!isVisible}
      testID="toast"
      style={[styles.card, { backgroundColor: type === 'error' ? palette.error : palette.onSurface }]}
    >
      <View>
        <Icon size={20} color={palette.onPrimary} />
      </View>
      <AppText variant="button" color="onPrimary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1, isVisible }) => <ToastCard type="info" message={text1} isVisible={isVisible} />,
  error: ({ text1, isVisible }) => <ToastCard type="error" message={text1} isVisible={isVisible} />,
  // The library renders its default type until the first toast is shown.
  success: () => null,
};

/** Shows toasts. The most recently mounted host receives them, so a native modal mounts its own. */
export function ToastHost(): ReactElement {
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_MARGIN}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 480,
    marginHorizontal: 16,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderRadius: CARD_RADIUS,
    boxShadow: '0 6px 24px #00000047',
  },
  message: { flexShrink: 1 },
});
