import { observer } from 'mobx-react-lite';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinQuantity, type QuantityText } from '../i18n/formatQuantity';
import { useTranslate } from '../i18n/localizationContext';
import { selectValue } from '../stores/selectValue';
import { MINIMUM_FONT_SIZE, PANEL_GAP } from '../theme/metrics';
import type { ColorName } from '../types/palette';
import { AppText } from './AppText';
import { useCardWidth, useFontScale, useMinimumFontSize } from './layoutContexts';
import { PanelCard } from './PanelCard';

const MINIMUM_TILE_WIDTH = 108;

export interface Readout extends QuantityText {
  /** The tile's test ID is `readout-<name>`. */
  readonly name: string;
  readonly label: string;
  readonly color?: ColorName;
}

const ReadoutTile = memo(function ReadoutTile(props: Readout & { readonly width: number }): ReactElement {
  const { name, label, number, unit, color, width } = props;
  const translate = useTranslate();
  const isPresenting = useMinimumFontSize() > MINIMUM_FONT_SIZE;
  return (
    <PanelCard
      accessible
      aria-label={translate('common.labeledValue', { label, value: joinQuantity(props) })}
      testID={`readout-${name}`}
      style={[styles.tile, { width }]}
    >
      <AppText variant="caption" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText variant={isPresenting ? 'display' : 'value'} color={color}>
        {unit === '°' ? number + unit : number}
        {unit !== '' && unit !== '°' && (
          <AppText variant="caption" color="onSurfaceVariant" style={styles.unit}>{` ${unit}`}</AppText>
        )}
      </AppText>
    </PanelCard>
  );
});

interface ReadoutGridProps {
  /** Reads `store.sampledState`. The grid renders only when the returned text changes. */
  readonly getReadouts: () => readonly Readout[];
  readonly maximumColumnCount?: number;
}

/** Tiles of labeled values. The tiles of an incomplete last row widen to fill it. */
export const ReadoutGrid = observer(function ReadoutGrid({
  getReadouts,
  maximumColumnCount = 3,
}: ReadoutGridProps): ReactElement {
  const readouts = selectValue(getReadouts);
  const gridWidth = useCardWidth();
  const textScale = Math.max(useFontScale(), Math.sqrt(useMinimumFontSize() / MINIMUM_FONT_SIZE));
  const fittingColumnCount = Math.max(
    1,
    Math.floor((gridWidth + PANEL_GAP) / (MINIMUM_TILE_WIDTH * textScale + PANEL_GAP)),
  );
  const rowCount = Math.ceil(readouts.length / Math.min(maximumColumnCount, fittingColumnCount));
  const columnCount = Math.ceil(readouts.length / rowCount);
  const tileWidth = Math.floor((gridWidth - PANEL_GAP * (columnCount - 1)) / columnCount);
  return (
    <View style={styles.grid}>
      {readouts.map((readout) => (
        <ReadoutTile key={readout.name} {...readout} width={tileWidth} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  // Android applies the last nested lineHeight to the whole line, so the unit inherits the number's.
  unit: { lineHeight: undefined },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: PANEL_GAP },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingLeft: 12,
    paddingRight: 6,
    paddingVertical: 10,
  },
});
