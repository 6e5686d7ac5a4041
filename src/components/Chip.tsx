import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PANEL_GAP, PILL_RADIUS, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  /** Makes the chip a switch. */
  readonly isChecked?: boolean;
  readonly icon?: LucideIcon;
  readonly hint?: string;
  readonly testID?: string;
}

export function Chip({ label, onPress, isChecked, icon: Icon, hint, testID }: ChipProps): ReactElement {
  const palette = usePalette();
  const color = isChecked ? 'primary' : 'onSurface';
  const surfaceStyle = isChecked
    ? { backgroundColor: palette.primaryContainer, borderColor: palette.primary }
    : { borderColor: palette.outline };
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={hint}
      onPress={onPress}
      testID={testID}
      style={[styles.chip, surfaceStyle]}
    >
      {Icon && <Icon size={16} color={palette[color]} />}
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function ChipRow({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 13,
    paddingVertical: 4,
    borderRadius: PILL_RADIUS,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontWeight: '500' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: PANEL_GAP },
});
