import { compareShallow } from 'mobx';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import type { Size } from '../../types/geometry';
import { estimateTextWidth } from '../estimateTextWidth';
import type { AxisTick } from './axes';
import { type Plot, projectX, projectY } from './plot';

const LABEL_GAP = 6;

function isAtRightEdge({ xAxis }: Plot, value: number): boolean {
  return value >= xAxis.maximum;
}

/** Omits each label that would touch its right neighbor. The last label, which has the unit, always stays. */
function selectFittingTicks(plot: Plot): AxisTick[] {
  let freeRight = Infinity;
  return [...plot.xAxis.ticks].reverse().filter(({ value, label }) => {
    const width = estimateTextWidth(label, plot.fontSize);
    const right = projectX(plot, value) + (isAtRightEdge(plot, value) ? 0 : width / 2);
    const fits = right <= freeRight;
    if (fits) {
      freeRight = right - width - LABEL_GAP;
    }
    return fits;
  });
}

interface PlotProps {
  readonly plot: Plot;
}

/** `Graph` creates new plots and axes on every render. A graph's axis with the same limits has the same ticks. */
function createPlotComparer(axisName: 'xAxis' | 'yAxis'): (previous: PlotProps, next: PlotProps) => boolean {
  return ({ plot: previous }, { plot: next }) =>
    previous[axisName].minimum === next[axisName].minimum &&
    previous[axisName].maximum === next[axisName].maximum &&
    previous.fontSize === next.fontSize &&
    compareShallow(previous.bounds, next.bounds);
}

const VerticalLabels = memo(function VerticalLabels({ plot }: PlotProps): ReactElement[] {
  const { bounds, fontSize } = plot;
  const textProps = { x: bounds.x - LABEL_GAP, fontSize, fill: usePalette().onSurfaceVariant };
  return plot.yAxis.ticks.map(({ value, label }, index) => (
    <Text key={index} y={projectY(plot, value) + 0.35 * fontSize} textAnchor="end" {...textProps}>
      {label}
    </Text>
  ));
}, createPlotComparer('yAxis'));

const HorizontalLabels = memo(function HorizontalLabels({ plot }: PlotProps): ReactElement[] {
  const { bounds, fontSize } = plot;
  const textProps = {
    y: bounds.y + bounds.height + LABEL_GAP + fontSize,
    fontSize,
    fill: usePalette().onSurfaceVariant,
  };
  return selectFittingTicks(plot).map(({ value, label }, index) => (
    <Text
      key={index}
      x={projectX(plot, value)}
      textAnchor={isAtRightEdge(plot, value) ? 'end' : 'middle'}
      {...textProps}
    >
      {label}
    </Text>
  ));
}, createPlotComparer('xAxis'));

interface AxisLabelsProps {
  readonly plots: readonly Plot[];
  readonly size: Size;
}

/** The tick labels of every pane's vertical axis, and of the shared horizontal axis. */
export function AxisLabels({ plots, size }: AxisLabelsProps): ReactElement {
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      {plots.map((plot, index) => (
        <VerticalLabels key={index} plot={plot} />
      ))}
      <HorizontalLabels plot={plots[plots.length - 1]} />
    </Svg>
  );
}
