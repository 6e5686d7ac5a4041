import { observer } from 'mobx-react-lite';
import { memo, type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { GraphPoint, GraphTrace } from '../../components/graph/overlays';
import { createTracePath, type Plot, projectX, projectY } from '../../components/graph/plot';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import { type OverlayProps, PANES } from './graphPanes';
import { getLiveSample } from './model';
import { createTrace, getRecording } from './trace';

const [PEAK_FILL_OPACITY, BASELINE_FILL_OPACITY] = [0.34, 0.08];

/** Has each pane's color over that pane, fading toward its baseline, so that one node fills all three areas. */
const AreaGradient = memo(function AreaGradient(props: {
  readonly id: string;
  readonly plots: readonly Plot[];
}): ReactElement {
  const { id, plots } = props;
  const palette = usePalette();
  const { bounds } = plots[plots.length - 1];
  const bottom = bounds.y + bounds.height;
  return (
    <Defs>
      <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={bottom}>
        {plots.flatMap((plot, index) =>
          [...plot.yAxis.ticks]
            .reverse()
            .map(({ value }) => (
              <Stop
                key={`${index} ${value}`}
                offset={Math.min(1, projectY(plot, value) / bottom)}
                stopColor={palette[PANES[index].quantity]}
                stopOpacity={value === 0 ? BASELINE_FILL_OPACITY : PEAK_FILL_OPACITY}
              />
            )),
        )}
      </LinearGradient>
    </Defs>
  );
});

/** The three traces that were recorded since the last toggle. */
export const RecordedTraces = observer(function RecordedTraces({ store, plots }: OverlayProps): ReactElement {
  const gradientId = useId();
  const axisSeconds = plots[0].xAxis.maximum;
  const samples = createTrace(
    selectValue(() => getRecording(store, axisSeconds)),
    axisSeconds,
  );
  const traces = PANES.map(({ quantity }, index) => ({
    plot: plots[index],
    color: quantity,
    points: samples.map((sample) => ({ x: sample.seconds, y: sample[quantity] })),
  }));
  const areaPaths = traces.map(
    ({ plot, points }) => `${createTracePath(plot, points)}V${projectY(plot, 0)}H${projectX(plot, 0)}Z`,
  );
  return (
    <>
      <AreaGradient id={gradientId} plots={plots} />
      <Path d={areaPaths.join('')} fill={`url(#${gradientId})`} />
      {traces.map((trace) => (
        <GraphTrace key={trace.color} {...trace} />
      ))}
    </>
  );
});

/** The present values. Past the end of the time axis, they are clamped to its right edge. */
export const LivePoints = observer(function LivePoints({ store, plots }: OverlayProps): ReactElement {
  const sample = getLiveSample(store);
  return (
    <>
      {PANES.map(({ quantity }, index) => (
        <GraphPoint
          key={quantity}
          plot={plots[index]}
          color={quantity}
          x={sample.seconds}
          y={sample[quantity]}
        />
      ))}
    </>
  );
});
