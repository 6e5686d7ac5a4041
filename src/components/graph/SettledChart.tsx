import { compareStructural } from 'mobx';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { usePalette } from '../../theme/theme';
import type { Rectangle } from '../../types/geometry';
import type { ColorName } from '../../types/palette';

/** The padding that chart-kit 7.0 leaves around a plot without labels. `SettledChart.test.tsx` checks it. */
export const CHART_PADDING = { top: 16, right: 18, bottom: 12, left: 10 };
export const CURVE_STROKE_WIDTH = 1.5;
export const CURVE_OPACITY = 0.5;

interface SettledCurve {
  readonly color: ColorName;
  /** Screen y of evenly spaced samples across the plot. All curves have the same number of samples. */
  readonly screenYs: readonly number[];
}

interface SettledChartProps {
  /** The rectangle that encloses all panes. */
  readonly bounds: Rectangle;
  /** Keeps the present picture, whatever the other props are. */
  readonly isFrozen?: boolean;
  readonly gridLineYs: readonly number[];
  readonly curves: readonly SettledCurve[];
}

function canSkipRender(previous: SettledChartProps, next: SettledChartProps): boolean {
  return next.isFrozen === true || compareStructural(previous, next);
}

function formatNoLabel(): string {
  return '';
}

/**
 * Draws the grid and the settled curves with chart-kit. One render takes 16–41 ms, so the data is in screen
 * coordinates: a change of axis limits then changes only the labels, which `AxisLabels` draws.
 */
export const SettledChart = memo(function SettledChart({
  bounds,
  gridLineYs,
  curves,
}: SettledChartProps): ReactElement {
  const palette = usePalette();
  const bottom = bounds.y + bounds.height;
  const data = (curves[0]?.screenYs ?? [0, 0]).map((_, index) => ({
    index,
    ...Object.fromEntries(
      curves.map(({ screenYs }, curveIndex) => [`curve${curveIndex}`, bottom - screenYs[index]]),
    ),
  }));
  const series = curves.map(({ color }, curveIndex) => ({
    yKey: `curve${curveIndex}`,
    color: palette[color],
    strokeWidth: CURVE_STROKE_WIDTH,
    strokeOpacity: CURVE_OPACITY,
  }));
  return (
    <View
      aria-hidden
      style={[styles.chart, { left: bounds.x - CHART_PADDING.left, top: bounds.y - CHART_PADDING.top }]}
    >
      <LineChart<Record<string, number>>
        width={bounds.width + CHART_PADDING.left + CHART_PADDING.right}
        height={bounds.height + CHART_PADDING.top + CHART_PADDING.bottom}
        data={data}
        xKey="index"
        testID="settled-chart"
        accessibilityLabel=""
        series={series.length > 0 ? series : [{ yKey: 'index', strokeOpacity: 0 }]}
        yDomain={[0, bounds.height]}
        referenceLines={gridLineYs.map((y) => ({
          y: bottom - y,
          color: palette.outline,
          strokeWidth: 1,
          opacity: 1,
        }))}
        theme={{ background: 'transparent', plotBackground: 'transparent', axis: 'transparent' }}
        showDots={false}
        legend={false}
        decimation={false}
        labelStrategy="hide"
        yAxisLabelWidth={0}
        formatXLabel={formatNoLabel}
        formatYLabel={formatNoLabel}
      />
    </View>
  );
}, canSkipRender);

const styles = StyleSheet.create({ chart: { position: 'absolute', pointerEvents: 'none' } });
