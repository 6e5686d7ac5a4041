import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Circle, Path, Text } from 'react-native-svg';
import { type Plot, projectX, projectY } from '../../components/graph/plot';
import { formatQuantity } from '../../i18n/formatQuantity';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import { formatLevel, formatSeconds } from './formulas';
import { type CursorProps, type OverlayProps, PANES } from './graphPanes';
import { getLiveSample, getReferenceSegment } from './model';
import { computeTimeConstant, type Sample, sampleSegment } from './segment';
import { sampleGraphs } from './trace';

const LABEL_GAP = 5;
const RING_RADIUS = 3.5;
/** The position of the pane values along the time axis. */
const LABEL_AXIS_FRACTION = 0.85;

function getPlotBottom({ bounds }: Plot): number {
  return bounds.y + bounds.height;
}

function createVerticalPath(plots: readonly Plot[], seconds: number): string {
  return `M${projectX(plots[0], seconds)} ${plots[0].bounds.y}V${getPlotBottom(plots[plots.length - 1])}`;
}

/** A ring on each of the three curves at one time. */
function SampleRings({
  plots,
  sample,
}: Pick<OverlayProps, 'plots'> & { readonly sample: Sample }): ReactElement {
  const palette = usePalette();
  return (
    <>
      {PANES.map(({ quantity }, index) => (
        <Circle
          key={quantity}
          cx={projectX(plots[index], sample.seconds)}
          cy={projectY(plots[index], sample[quantity])}
          r={RING_RADIUS}
          fill={palette.surface}
          stroke={palette[quantity]}
          strokeWidth={1.75}
        />
      ))}
    </>
  );
}

/** Returns the center y of a label to the right of the point at `levelY`, on the side that the curve leaves free. */
function computeLevelLabelY(plot: Plot, levelY: number, finalY: number): number {
  const offset = 0.5 * plot.fontSize + RING_RADIUS;
  const isRising = finalY < levelY;
  const fitsBelow = levelY + offset + 0.4 * plot.fontSize <= getPlotBottom(plot);
  return isRising && fitsBelow ? levelY + offset : Math.min(levelY, finalY) - offset;
}

/** Marks t = τ across the panes, and the level that the faint voltage curve has there. */
export const TimeConstantMarker = observer(function TimeConstantMarker({
  store,
  plots,
}: OverlayProps): ReactElement {
  const palette = usePalette();
  const segment = selectValue(() => getReferenceSegment(store));
  const sample = sampleSegment(segment, computeTimeConstant(segment));
  const levelText = formatLevel(segment);
  const [chargePlot, currentPlot, voltagePlot] = plots;
  const { fontSize } = chargePlot;
  const x = projectX(voltagePlot, sample.seconds);
  const levelY = projectY(voltagePlot, sample.voltage);
  const textProps = { x: x + LABEL_GAP, fontSize, fontWeight: '600', fill: palette.onSurface };
  return (
    <>
      <Path
        d={`${createVerticalPath(plots, sample.seconds)}M${voltagePlot.bounds.x} ${levelY}H${x}`}
        fill="none"
        stroke={palette.onSurfaceVariant}
        strokeDasharray="3 3"
      />
      <Text {...textProps} y={(getPlotBottom(chargePlot) + currentPlot.bounds.y) / 2 + 0.35 * fontSize}>
        {`τ = ${formatSeconds(sample.seconds)}`}
      </Text>
      {levelText !== undefined && (
        <Text
          {...textProps}
          y={
            computeLevelLabelY(voltagePlot, levelY, projectY(voltagePlot, segment.appliedVoltage)) +
            0.35 * fontSize
          }
        >
          {levelText}
        </Text>
      )}
      <SampleRings plots={plots} sample={sample} />
    </>
  );
});

export const CursorMarker = observer(function CursorMarker({
  store,
  plots,
  cursor,
}: OverlayProps & CursorProps): ReactElement | null {
  const palette = usePalette();
  const seconds = cursor.seconds;
  if (seconds === undefined) {
    return null;
  }
  return (
    <>
      <Path d={createVerticalPath(plots, seconds)} stroke={palette.primary} strokeWidth={1.5} />
      <SampleRings plots={plots} sample={sampleGraphs(store.textStates.labels, seconds)} />
    </>
  );
});

/** Each pane's symbol and value, at the cursor or else live, in the half that the curve's right end leaves free. */
export const PaneValues = observer(function PaneValues({
  store,
  plots,
  cursor,
}: OverlayProps & CursorProps): ReactElement {
  const palette = usePalette();
  const labels = selectValue(() => {
    const state = store.textStates.labels;
    const seconds = cursor.seconds;
    const sample = seconds === undefined ? getLiveSample(state) : sampleGraphs(state, seconds);
    return PANES.map(({ quantity, symbol, unit }, index) => {
      const { xAxis, yAxis } = plots[index];
      const value = sampleGraphs(state, LABEL_AXIS_FRACTION * xAxis.maximum)[quantity];
      return {
        text: `${symbol} = ${formatQuantity(sample[quantity], unit)}`,
        isCurveHigh: value > (yAxis.minimum + yAxis.maximum) / 2,
      };
    });
  });
  return (
    <>
      {labels.map(({ text, isCurveHigh }, index) => {
        const { bounds, fontSize } = plots[index];
        // In a short pane, the label moves to the edge to keep clear of the curve.
        const gap = bounds.height < 2 * fontSize ? 0 : LABEL_GAP;
        return (
          <Text
            key={index}
            x={bounds.x + bounds.width - 2 * LABEL_GAP}
            y={isCurveHigh ? getPlotBottom(plots[index]) - gap : bounds.y + gap + 0.75 * fontSize}
            textAnchor="end"
            fontSize={fontSize + 1}
            fontWeight="700"
            fill={palette[PANES[index].quantity]}
          >
            {text}
          </Text>
        );
      })}
    </>
  );
});
