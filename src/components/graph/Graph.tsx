import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { CARD_PADDING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import type { ColorName } from '../../types/palette';
import { AppText } from '../AppText';
import {
  MinimumPlotHeightContext,
  useCardWidth,
  useIsLargeText,
  useMinimumFontSize,
} from '../layoutContexts';
import { PanelCard } from '../PanelCard';
import type { Axis } from './axes';
import { AxisLabels } from './AxisLabels';
import { GraphCursorArea } from './GraphCursorArea';
import { createTracePath, type Plot, projectY, sampleFunction } from './plot';
import { CURVE_OPACITY, CURVE_STROKE_WIDTH, SettledChart } from './SettledChart';

// In multiples of the font size.
const LABEL_WIDTH = 3.1;
const TOP_MARGIN = 0.9;
const PANE_GAP = 1.7;
const BOTTOM_MARGIN = 1.9;
/** In points: room for the live point on the right edge. */
const RIGHT_MARGIN = 6;
const LARGE_TEXT_FONT_SIZE = 16;

/** A faint curve across the whole horizontal axis, which changes only with the parameters. */
interface GraphCurve {
  readonly color: ColorName;
  readonly computeY: (x: number) => number;
}

interface GraphPane {
  readonly yAxis: Axis;
  readonly height: number;
  readonly curves?: readonly GraphCurve[];
}

interface GraphProps {
  /** Names the vertical axis and its unit. */
  readonly title: string;
  /** Shown opposite the title. */
  readonly headerAccessory?: ReactNode;
  readonly accessibilityLabel: string;
  readonly xAxis: Axis;
  /** Stacked from top to bottom over the one horizontal axis. */
  readonly panes: readonly GraphPane[];
  /** Pass `store.isGestureActive`. While true, the overlay draws the curves in place of the chart. */
  readonly isChanging: boolean;
  /** Number of intervals at which each curve is sampled. */
  readonly curveIntervalCount?: number;
  /** Returns the SVG elements that change every frame, as `observer` components. There is one plot for each pane. */
  readonly renderOverlay: (plots: readonly Plot[]) => ReactNode;
  readonly onCursorChange?: (x: number | undefined) => void;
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

/** A card with labeled axes, settled curves and a live overlay, each in its own `Svg`. */
export function Graph(props: GraphProps): ReactElement {
  const {
    title,
    headerAccessory,
    accessibilityLabel,
    xAxis,
    panes,
    isChanging,
    curveIntervalCount = 60,
    renderOverlay,
    onCursorChange,
  } = props;
  const palette = usePalette();
  const fontSize = Math.max(useMinimumFontSize(), useIsLargeText() ? LARGE_TEXT_FONT_SIZE : 0);
  const width = useCardWidth() - 2 * CARD_PADDING;
  const plots = layOutPlots(props, width, fontSize, useContext(MinimumPlotHeightContext));
  const [firstBounds, lastBounds] = [plots[0].bounds, plots[plots.length - 1].bounds];
  const bottom = lastBounds.y + lastBounds.height;
  const size = { width, height: bottom + BOTTOM_MARGIN * fontSize };
  const curves = plots.flatMap((plot, index) =>
    (panes[index].curves ?? []).map(({ color, computeY }) => ({
      plot,
      color,
      points: sampleFunction(computeY, xAxis.minimum, xAxis.maximum, curveIntervalCount),
    })),
  );
  const gridLineYs = plots.flatMap((plot) => plot.yAxis.ticks.map(({ value }) => projectY(plot, value)));
  // The chart is too slow to follow a drag, so it is hidden, unchanged, until the release.
  const isChartHidden = isChanging && curves.length > 0;

  return (
    <PanelCard style={styles.card}>
      <View style={styles.header}>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.title}>
          {title}
        </AppText>
        {headerAccessory}
      </View>
      <View accessible role="img" aria-label={accessibilityLabel} testID="graph" style={size}>
        <View style={[StyleSheet.absoluteFill, isChartHidden && styles.hidden]}>
          <SettledChart
            isFrozen={isChartHidden}
            bounds={{ ...firstBounds, height: bottom - firstBounds.y }}
            gridLineYs={gridLineYs}
            curves={
              isChartHidden
                ? []
                : curves.map(({ plot, color, points }) => ({
                    color,
                    screenYs: points.map(({ y }) => projectY(plot, y)),
                  }))
            }
          />
        </View>
        <AxisLabels plots={plots} size={size} />
        <Svg {...size} style={StyleSheet.absoluteFill}>
          {isChartHidden && (
            <Path
              d={gridLineYs.map((y) => `M${firstBounds.x} ${y}h${firstBounds.width}`).join('')}
              stroke={palette.outline}
            />
          )}
          {isChartHidden &&
            curves.map(({ plot, color, points }, index) => (
              <Path
                key={index}
                d={createTracePath(plot, points)}
                fill="none"
                stroke={palette[color]}
                strokeWidth={CURVE_STROKE_WIDTH}
                strokeOpacity={CURVE_OPACITY}
              />
            ))}
          {renderOverlay(plots)}
        </Svg>
        {onCursorChange && <GraphCursorArea plot={plots[0]} onCursorChange={onCursorChange} />}
      </View>
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10 },
  hidden: { opacity: 0 },
  title: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
