import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { PILL_RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import { useIsLargeText, useMinimumFontSize } from './layoutContexts';

const FONT_SIZE = 13;

interface SegmentedControlProps<Value> {
  /** Names the control for screen readers. */
  readonly label: string;
  readonly options: readonly { readonly value: Value; readonly label: string }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  /** Each button's test ID is this prefix, a hyphen and the option's value. */
  readonly testIDPrefix: string;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
): ReactElement {
  const { label, options, value, onChange, testIDPrefix } = props;
  const palette = usePalette();
  const fontSize = Math.max(FONT_SIZE, useMinimumFontSize());
  const isStacked = useIsLargeText();
  return (
    <SegmentedButtons
      value={String(options.findIndex((option) => option.value === value))}
      onValueChange={(index) => onChange(options[Number(index)].value)}
      style={[styles.track, isStacked && styles.stackedTrack, { backgroundColor: palette.surfaceVariant }]}
      buttons={options.map((option, index) => ({
        value: String(index),
        label: option.label,
        accessibilityLabel: `${label}, ${option.label}`,
        testID: `${testIDPrefix}-${option.value}`,
        checkedColor: palette.onPrimary,
        uncheckedColor: palette.onSurfaceVariant,
        labelStyle: [styles.label, { fontSize, lineHeight: Math.max(20, 1.3 * fontSize) }],
        style: [
          styles.segment,
          isStacked && styles.stackedSegment,
          option.value === value && { backgroundColor: palette.primary },
        ],
      }))}
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: PILL_RADIUS },
  stackedTrack: { flexDirection: 'column' },
  // Paper sets each corner and the end border separately, so each is overridden separately.
  segment: {
    minWidth: 0,
    overflow: 'hidden',
    borderWidth: 0,
    borderEndWidth: 0,
    borderRadius: PILL_RADIUS,
    borderTopLeftRadius: PILL_RADIUS,
    borderTopRightRadius: PILL_RADIUS,
    borderBottomLeftRadius: PILL_RADIUS,
    borderBottomRightRadius: PILL_RADIUS,
  },
  stackedSegment: { flex: 0, flexBasis: 'auto' },
  // The padding raises Paper's 38 pt button to 44 pt; the margin reclaims its 16 pt side padding for long labels.
  label: { paddingVertical: 3, marginHorizontal: -14, maxWidth: 400, fontWeight: '600' },
});
