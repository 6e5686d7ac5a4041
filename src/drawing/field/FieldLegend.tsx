import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { usePalette } from '../../theme/theme';
import { useViewport } from '../viewport';
import { useFieldColors } from './fieldColors';
import type { FieldTranslate } from './strings';
import type { FieldName } from './types';

const INSET = 8;
/** Hexadecimal alpha of the legend's background. */
const BACKGROUND_ALPHA = 'E0';

interface FieldLegendProps {
  readonly name: FieldName;
  readonly translate: FieldTranslate;
  readonly showsStrength: boolean;
  /** Explains the equipotentials. */
  readonly contourCaption?: string;
}

/** The key to the colors, in the lower left corner of the canvas region. */
export const FieldLegend = memo(function FieldLegend(props: FieldLegendProps): ReactElement {
  const { name, translate, showsStrength, contourCaption } = props;
  const palette = usePalette();
  const { bands } = useFieldColors(name);
  const { scale, visibleBounds } = useViewport();
  const placement = { left: visibleBounds.x * scale + INSET, bottom: visibleBounds.y * scale + INSET };
  const textProps = { variant: 'caption', maxFontSizeMultiplier: 1.3 } as const;
  return (
    <View
      testID="field-legend"
      style={[styles.legend, placement, { backgroundColor: palette.surface + BACKGROUND_ALPHA }]}
    >
      {contourCaption !== undefined && (
        <View style={styles.row}>
          <View style={[styles.contour, { backgroundColor: palette.voltage }]} />
          <AppText {...textProps}>{contourCaption}</AppText>
        </View>
      )}
      {showsStrength && (
        <View style={styles.row}>
          <AppText {...textProps}>{translate('field.weak')}</AppText>
          <View style={[styles.colorScale, { borderColor: palette.outline }]}>
            {bands.map((color) => (
              <View key={color} style={[styles.band, { backgroundColor: color }]} />
            ))}
          </View>
          <AppText {...textProps}>{translate('field.strong')}</AppText>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    pointerEvents: 'none',
    gap: 2,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: 12,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  colorScale: { flexDirection: 'row', borderRadius: 5, borderWidth: 1, overflow: 'hidden' },
  band: { width: 4, height: 8 },
  contour: { width: 18, height: 2, borderRadius: 1 },
});
