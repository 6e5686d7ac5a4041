import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { CARD_PADDING } from '../../theme/metrics';
import {
  MinimumPlotHeightContext,
  useCardWidth,
  useIsLargeText,
  useMinimumFontSize,
} from '../layoutContexts';
import { PanelCard } from '../PanelCard';
import type { Axis } from './axes';
import { AxisLabels } from './AxisLabels';
import { GraphCursorArea, type GraphCursorAreaProps } from './GraphCursorArea';
import { ChangingCurves, getEnclosingBounds, type GraphCurvesProps, SettledCurves } from './GraphCurves';
import { DescribedImage, GraphTitle } from './graphText';
import type { Plot } from './plot';

// In multiples of the font size.
const LABEL_WIDTH = 3.1;
const TOP_MARGIN = 0.9;
const PANE_GAP = 1.7;
const BOTTOM_MARGIN = 1.9;
/** In points: room for the live point on the right edge. */
const RIGHT_MARGIN = 6;
const LARGE_TEXT_FONT_SIZE = 16;

interface GraphPane {
  readonly yAxis: Axis;
  readonly height: number;
}

interface GraphProps extends Omit<GraphCurvesProps, 'plots'> {
  /** Names the vertical axis and its unit. */
  readonly getTitle: () => string;
  /** Shown opposite the title. */
  readonly headerAccessory?: ReactNode;
  /** Returns what a screen reader speaks for the graph. */
  readonly getDescription: () => string;
  readonly xAxis: Axis;
  /** Stacked from top to bottom over the one horizontal axis. */
  readonly panes: readonly GraphPane[];
  /** Returns the SVG elements that change every frame, as `observer` components. There is one plot for each pane. */
  readonly renderOverlay: (plots: readonly Plot[]) => ReactNode;
  readonly onCursorChange?: GraphCursorAreaProps['onCursorChange'];
}

function layOutPlots(
  { xAxis, panes }: GraphProps,
  width: number,
  fontSize: number,
  minimumHeight: number,
): Plot[] {
  const stretch = Math.max(1, minimumHeight / panes.reduce((sum, { height }) => sum + height, 0));
  const x = LABEL_WIDTH * fontSize;
  let nextY = TOP_MARGIN * fontSize;
  return panes.map(({ yAxis, height }) => {
    // Enlarged labels need more height than the pane asks for.
    const labelsHeight = (yAxis.ticks.length - 1) * 1.2 * fontSize;
    const bounds = {
      x,
      y: nextY,
      width: width - x - RIGHT_MARGIN,
      height: Math.max(stretch * height, labelsHeight),
    };
    nextY += bounds.height + PANE_GAP * fontSize;
    return { bounds, xAxis, yAxis, fontSize };
  });
}

/** A card with labeled axes, settled curves and a live overlay, each in its own `Svg`. Render it only when an axis changes. */
export function Graph(props: GraphProps): ReactElement {
  const { store, getTitle, headerAccessory, getDescription, getCurves, renderOverlay, onCursorChange } =
    props;
  const fontSize = Math.max(useMinimumFontSize(), useIsLargeText() ? LARGE_TEXT_FONT_SIZE : 0);
  const width = useCardWidth() - 2 * CARD_PADDING;
  const plots = layOutPlots(props, width, fontSize, useContext(MinimumPlotHeightContext));
  const bounds = getEnclosingBounds(plots);
  const size = { width, height: bounds.y + bounds.height + BOTTOM_MARGIN * fontSize };

  return (
    <PanelCard style={styles.card}>
      <View style={styles.header}>
        <GraphTitle getText={getTitle} />
        {headerAccessory}
      </View>
      <DescribedImage getText={getDescription} size={size}>
        <SettledCurves store={store} plots={plots} getCurves={getCurves} />
        <AxisLabels plots={plots} size={size} />
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <ChangingCurves store={store} plots={plots} getCurves={getCurves} />
          {renderOverlay(plots)}
        </Svg>
        {onCursorChange && (
          <GraphCursorArea left={bounds.x} width={bounds.width} onCursorChange={onCursorChange} />
        )}
      </DescribedImage>
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
