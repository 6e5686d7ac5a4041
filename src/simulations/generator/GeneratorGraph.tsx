import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createAxis, useAxisLimit } from '../../components/graph/axes';
import { computeCursorTime } from '../../components/graph/computeCursorTime';
import { Graph } from '../../components/graph/Graph';
import { GraphTrace } from '../../components/graph/overlays';
import { createTracePath, type Plot, projectX, projectY, sampleFunction } from '../../components/graph/plot';
import { ParameterToggle } from '../../components/parameters/ParameterToggle';
import { createCirclePath } from '../../drawing/paths';
import { formatQuantity } from '../../i18n/formatQuantity';
import { removeRoundingError } from '../../physics/scalars';
import { usePalette } from '../../theme/theme';
import { isPowerFlashing } from './displayScales';
import { computeEmf, computeFlux, computeFrequency, computePeakEmf, computePeakFlux } from './model';
import type { GeneratorProps } from './types';

const MINIMUM_CYCLE_COUNT = 2;
const MINIMUM_INTERVAL_COUNT = 120;
const MINIMUM_INTERVALS_PER_CYCLE = 12;
/** The peak at the minimum of every slider, in volts. */
const SMALLEST_PEAK_EMF = 1e-3;
const PANE_HEIGHT = 76;
const MARKER_RADIUS = 4;

interface OverlayProps extends Pick<GeneratorProps, 'store'> {
  readonly emfPlot: Plot;
  /** The same pane, with the flux's own vertical axis. */
  readonly fluxPlot: Plot;
  /** Number of sampling intervals across the whole time axis. */
  readonly intervalCount: number;
}

const FluxCurve = observer(function FluxCurve({
  store,
  fluxPlot,
  intervalCount,
}: OverlayProps): ReactElement {
  const { parameters } = store;
  const computeY = (time: number): number => computeFlux(parameters, parameters.angularFrequency * time);
  return (
    <Path
      d={createTracePath(fluxPlot, sampleFunction(computeY, 0, fluxPlot.xAxis.maximum, intervalCount))}
      fill="none"
      stroke={usePalette().flux}
      strokeWidth={1.5}
      strokeDasharray="4 3"
      testID="flux-curve"
    />
  );
});

/** The EMF up to the cursor, or across the whole axis where restarting the trace would flash. */
const EmfTrace = observer(function EmfTrace({ store, emfPlot, intervalCount }: OverlayProps): ReactElement {
  const { voltage } = usePalette();
  const { parameters } = store;
  const timeLimit = emfPlot.xAxis.maximum;
  const computeY = (time: number): number => computeEmf(parameters, parameters.angularFrequency * time);
  if (isPowerFlashing(store)) {
    return (
      <GraphTrace
        plot={emfPlot}
        color="voltage"
        points={sampleFunction(computeY, 0, timeLimit, intervalCount)}
        isFilled
      />
    );
  }
  const endTime = computeCursorTime(store.model.phase, computeFrequency(parameters), timeLimit);
  const points = sampleFunction(
    computeY,
    0,
    endTime,
    Math.max(1, Math.ceil((intervalCount * endTime) / timeLimit)),
  );
  // The trace starts and ends on the time axis, so that one node gives both the line and the shaded area.
  return (
    <Path
      d={`${createTracePath(emfPlot, points)}V${projectY(emfPlot, 0)}`}
      fill={voltage}
      fillOpacity={0.14}
      stroke={voltage}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
});

/** A vertical line with a dot on each curve, as one node. */
const Cursor = observer(function Cursor({ store, emfPlot, fluxPlot }: OverlayProps): ReactElement {
  const { onSurface } = usePalette();
  const { parameters, model } = store;
  const x = projectX(
    emfPlot,
    computeCursorTime(model.phase, computeFrequency(parameters), emfPlot.xAxis.maximum),
  );
  const emfMarker = createCirclePath(
    { x, y: projectY(emfPlot, computeEmf(parameters, model.phase)) },
    MARKER_RADIUS,
  );
  const fluxMarker = parameters.showsFlux
    ? createCirclePath({ x, y: projectY(fluxPlot, computeFlux(parameters, model.phase)) }, MARKER_RADIUS)
    : '';
  return (
    <Path
      d={`M${x} ${emfPlot.bounds.y}v${emfPlot.bounds.height}${emfMarker}${fluxMarker}`}
      fill={onSurface}
      stroke={onSurface}
      strokeOpacity={0.45}
      testID="graph-cursor-line"
    />
  );
});

/** No peak falls below a tenth of 10 mV, so a held axis would leave the smallest peak nearly flat. */
function useEmfLimit(peakEmf: number): number {
  const heldLimit = useAxisLimit(peakEmf);
  return removeRoundingError(peakEmf) <= SMALLEST_PEAK_EMF ? SMALLEST_PEAK_EMF : heldLimit;
}

export const GeneratorGraph = observer(function GeneratorGraph({
  store,
  translate,
}: GeneratorProps): ReactElement {
  const { parameters } = store;
  const frequency = computeFrequency(parameters);
  const timeLimit = useAxisLimit(MINIMUM_CYCLE_COUNT / frequency);
  const emfLimit = useEmfLimit(computePeakEmf(parameters));
  const fluxLimit = useAxisLimit(computePeakFlux(parameters));
  const emfAxis = createAxis({ minimum: -emfLimit, maximum: emfLimit, unit: 'V' });
  const fluxAxis = createAxis({ minimum: -fluxLimit, maximum: fluxLimit, unit: 'Wb' });
  const intervalCount = Math.max(
    MINIMUM_INTERVAL_COUNT,
    Math.ceil(MINIMUM_INTERVALS_PER_CYCLE * frequency * timeLimit),
  );
  const computeY = (time: number): number => computeEmf(parameters, parameters.angularFrequency * time);
  const textKey = parameters.showsFlux ? 'graph.emfAndFlux' : 'graph.emf';
  const textValues = {
    unit: emfAxis.unit,
    fluxLimit: formatQuantity(fluxLimit, 'Wb'),
    peakEmf: formatQuantity(computePeakEmf(parameters), 'V'),
  };
  return (
    <Graph
      title={translate(`${textKey}.title`, textValues)}
      headerAccessory={<ParameterToggle store={store} name="showsFlux" />}
      accessibilityLabel={translate(`${textKey}.description`, textValues)}
      xAxis={createAxis({ maximum: timeLimit, unit: 's', intervalCount: 5, labelsUnit: true })}
      panes={[{ yAxis: emfAxis, height: PANE_HEIGHT, curves: [{ color: 'voltage', computeY }] }]}
      curveIntervalCount={intervalCount}
      isChanging={store.isGestureActive}
      renderOverlay={([emfPlot]) => {
        const overlayProps = { store, emfPlot, fluxPlot: { ...emfPlot, yAxis: fluxAxis }, intervalCount };
        return (
          <>
            {parameters.showsFlux && <FluxCurve {...overlayProps} />}
            <EmfTrace {...overlayProps} />
            <Cursor {...overlayProps} />
          </>
        );
      }}
    />
  );
});
