import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import type { Point, Size } from '../../types/geometry';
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

interface TickLabelProps extends Point {
  readonly text: string;
  readonly anchor: 'middle' | 'end';
  readonly fontSize: number;
}

/** A change of one axis renders only the labels that differ. */
const TickLabel = memo(function TickLabel({ x, y, text, anchor, fontSize }: TickLabelProps): ReactElement {
  return (
    <Text x={x} y={y} textAnchor={anchor} fontSize={fontSize} fill={usePalette().onSurfaceVariant}>
      {text}
    </Text>
  );
});

interface AxisLabelsProps {
  readonly plots: readonly Plot[];
  readonly size: Size;
}

/** The tick labels of every pane's vertical axis, and of the shared horizontal axis. */
export function AxisLabels({ plots, size }: AxisLabelsProps): ReactElement {
  const lastPlot = plots[plots.length - 1];
  const { bounds, fontSize } = lastPlot;
  const baselineY = bounds.y + bounds.height + LABEL_GAP + fontSize;
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      {plots.map((plot) =>
        plot.yAxis.ticks.map(({ value, label }, index) => (
          <TickLabel
            key={index}
            x={bounds.x - LABEL_GAP}
            y={projectY(plot, value) + 0.35 * fontSize}
            text={label}
            anchor="end"
            fontSize={fontSize}
          />
        )),
      )}
      {selectFittingTicks(lastPlot).map(({ value, label }, index) => (
        <TickLabel
          key={index}
          x={projectX(lastPlot, value)}
          y={baselineY}
          text={label}
          anchor={isAtRightEdge(lastPlot, value) ? 'end' : 'middle'}
          fontSize={fontSize}
        />
      ))}
    </Svg>
  );
}
