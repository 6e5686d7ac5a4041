import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PrimaryButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: LucideIcon;
  readonly testID: string;
}

/** The main action of a screen. Unlike Paper's button, it wraps a long or enlarged label. */
export function PrimaryButton({ label, onPress, icon: Icon, testID }: PrimaryButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      testID={testID}
      style={[styles.button, { backgroundColor: palette.primary }]}
    >
      {Icon && <Icon size={18} color={palette.onPrimary} />}
      <AppText variant="subtitle" color="onPrimary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: 24,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
