import { observer } from 'mobx-react-lite';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinQuantity, type QuantityText } from '../i18n/formatQuantity';
import { useTranslate } from '../i18n/localizationContext';
import { selectValue } from '../stores/selectValue';
import { MINIMUM_FONT_SIZE, PANEL_GAP } from '../theme/metrics';
import type { ColorName } from '../types/palette';
import type { SimulationController, SimulationState } from '../types/simulation';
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

interface ReadoutTileProps {
  /** Returns undefined for a tile that its grid is about to remove. */
  readonly getReadout: () => Readout | undefined;
  readonly width: number;
}

const ReadoutTile = observer(function ReadoutTile({
  getReadout,
  width,
}: ReadoutTileProps): ReactElement | null {
  const readout = selectValue(getReadout);
  const translate = useTranslate();
  const isPresenting = useMinimumFontSize() > MINIMUM_FONT_SIZE;
  if (!readout) {
    return null;
  }
  const { name, label, number, unit, color } = readout;
  return (
    <PanelCard
      accessible
      aria-label={translate('common.labeledValue', { label, value: joinQuantity(readout) })}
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

/** Computes the readouts of a state once, however many tiles ask for them. */
function cacheByState<State extends object>(
  getReadouts: (state: State) => readonly Readout[],
): typeof getReadouts {
  const cache = new WeakMap<State, readonly Readout[]>();
  return (state) => {
    const readouts = cache.get(state) ?? getReadouts(state);
    cache.set(state, readouts);
    return readouts;
  };
}

export interface ReadoutGridProps<Parameters, Model> {
  readonly store: Pick<SimulationController<Parameters, Model>, 'textStates'>;
  /** Pure. A tile renders only when its own text changes. */
  readonly getReadouts: (state: SimulationState<Parameters, Model>) => readonly Readout[];
  readonly maximumColumnCount?: number;
}

/** Tiles of labeled values. The tiles of an incomplete last row widen to fill it. */
export const ReadoutGrid = observer(function ReadoutGrid<Parameters, Model>({
  store: { textStates },
  getReadouts,
  maximumColumnCount = 3,
}: ReadoutGridProps<Parameters, Model>): ReactElement {
  const getCachedReadouts = cacheByState(getReadouts);
  const names = selectValue(() => getCachedReadouts(textStates.getReadoutState(0)).map(({ name }) => name));
  const gridWidth = useCardWidth();
  const textScale = Math.max(useFontScale(), Math.sqrt(useMinimumFontSize() / MINIMUM_FONT_SIZE));
  const fittingColumnCount = Math.max(
    1,
    Math.floor((gridWidth + PANEL_GAP) / (MINIMUM_TILE_WIDTH * textScale + PANEL_GAP)),
  );
  const rowCount = Math.ceil(names.length / Math.min(maximumColumnCount, fittingColumnCount));
  const columnCount = Math.ceil(names.length / rowCount);
  const tileWidth = Math.floor((gridWidth - PANEL_GAP * (columnCount - 1)) / columnCount);
  return (
    <View style={styles.grid}>
      {names.map((name, index) => (
        <ReadoutTile
          key={name}
          getReadout={() =>
            getCachedReadouts(textStates.getReadoutState(index)).find((readout) => readout.name === name)
          }
          width={tileWidth}
        />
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
