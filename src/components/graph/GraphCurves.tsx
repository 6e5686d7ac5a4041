/** The grid and the faint curves. The chart is too slow to follow a drag, so light paths replace it until the release. */
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import type { Point, Rectangle } from '../../types/geometry';
import type { ColorName } from '../../types/palette';
import type { SimulationController } from '../../types/simulation';
import { createTracePath, type Plot, projectY } from './plot';
import { CURVE_OPACITY, CURVE_STROKE_WIDTH, SettledChart } from './SettledChart';

/** A faint curve across the whole horizontal axis, which changes only with the parameters. */
export interface GraphCurve {
  readonly plot: Plot;
  readonly color: ColorName;
  /** Evenly spaced in x. All curves of a graph have the same number of points. */
  readonly points: readonly Point[];
}

export interface GraphCurvesProps {
  readonly store: Pick<SimulationController, 'isGestureActive'>;
  readonly plots: readonly Plot[];
  /** Called inside an `observer`, so that a parameter change renders the curves without the rest of the graph. */
  readonly getCurves?: (plots: readonly Plot[]) => readonly GraphCurve[];
}

function isChartReplaced({ store, getCurves }: GraphCurvesProps): boolean {
  return getCurves !== undefined && store.isGestureActive;
}

function getGridLineYs(plots: readonly Plot[]): number[] {
  return plots.flatMap((plot) => plot.yAxis.ticks.map(({ value }) => projectY(plot, value)));
}

function getEnclosingBounds(plots: readonly Plot[]): Rectangle {
  const [first, last] = [plots[0].bounds, plots[plots.length - 1].bounds];
  return { ...first, height: last.y + last.height - first.y };
}

export const SettledCurves = observer(function SettledCurves(props: GraphCurvesProps): ReactElement {
  const { plots, getCurves } = props;
  const isHidden = isChartReplaced(props);
  const curves = isHidden ? [] : (getCurves?.(plots) ?? []);
  return (
    <View style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}>
      <SettledChart
        isFrozen={isHidden}
        bounds={getEnclosingBounds(plots)}
        gridLineYs={getGridLineYs(plots)}
        curves={curves.map(({ plot, color, points }) => ({
          color,
          screenYs: points.map(({ y }) => projectY(plot, y)),
        }))}
      />
    </View>
  );
});

/** SVG elements, present only during a drag. */
export const ChangingCurves = observer(function ChangingCurves(props: GraphCurvesProps): ReactElement | null {
  const { plots, getCurves } = props;
  const palette = usePalette();
  if (!isChartReplaced(props)) {
    return null;
  }
  const { x, width } = plots[0].bounds;
  const gridLines = getGridLineYs(plots).map((y) => `M${x} ${y}h${width}`);
  return (
    <>
      <Path d={gridLines.join('')} stroke={palette.outline} />
      {getCurves?.(plots).map(({ plot, color, points }, index) => (
        <Path
          key={index}
          d={createTracePath(plot, points)}
          fill="none"
          stroke={palette[color]}
          strokeWidth={CURVE_STROKE_WIDTH}
          strokeOpacity={CURVE_OPACITY}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
