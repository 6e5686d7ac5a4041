import { compareShallow } from 'mobx';
import { observer } from 'mobx-react-lite';
import { memo, type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { GraphPoint, TraceLine } from '../../components/graph/overlays';
import { createTracePath, type Plot, projectX, projectY } from '../../components/graph/plot';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import { createPaneCurves, type OverlayProps, PANES } from './graphPanes';
import { getLiveSample } from './model';
import { createTrace, getRecording } from './trace';

const [PEAK_FILL_OPACITY, BASELINE_FILL_OPACITY] = [0.34, 0.08];

interface AreaGradientProps {
  readonly id: string;
  readonly plots: readonly Plot[];
}

/** The ticks keep their positions when an axis limit changes. */
function hasSameLayout(previous: AreaGradientProps, next: AreaGradientProps): boolean {
  return previous.plots.every(({ bounds }, index) => compareShallow(bounds, next.plots[index].bounds));
}

/** Has each pane's color over that pane, fading toward its baseline, so that one node fills all three areas. */
const AreaGradient = memo(function AreaGradient({ id, plots }: AreaGradientProps): ReactElement {
  const palette = usePalette();
  const { bounds } = plots[plots.length - 1];
  const bottom = bounds.y + bounds.height;
  return (
    <Defs>
      <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={bottom}>
        {plots.flatMap((plot, index) =>
          [...plot.yAxis.ticks]
            .reverse()
            .map(({ value }, tickIndex) => (
              <Stop
                key={`${index} ${tickIndex}`}
                offset={Math.min(1, projectY(plot, value) / bottom)}
                stopColor={palette[PANES[index].quantity]}
                stopOpacity={value === 0 ? BASELINE_FILL_OPACITY : PEAK_FILL_OPACITY}
              />
            )),
        )}
      </LinearGradient>
    </Defs>
  );
}, hasSameLayout);

/** The three traces that were recorded since the last toggle. */
export const RecordedTraces = observer(function RecordedTraces({ store, plots }: OverlayProps): ReactElement {
  const gradientId = useId();
  const axisSeconds = plots[0].xAxis.maximum;
  const samples = createTrace(
    selectValue(() => getRecording(store, axisSeconds)),
    axisSeconds,
  );
  const traces = createPaneCurves(plots, samples).map(({ plot, color, points }) => ({
    plot,
    color,
    path: createTracePath(plot, points),
  }));
  const areaPaths = traces.map(({ plot, path }) => `${path}V${projectY(plot, 0)}H${projectX(plot, 0)}Z`);
  return (
    <>
      <AreaGradient id={gradientId} plots={plots} />
      <Path d={areaPaths.join('')} fill={`url(#${gradientId})`} />
      {traces.map(({ color, path }) => (
        <TraceLine key={color} path={path} color={color} />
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
