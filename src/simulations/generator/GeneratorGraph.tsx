import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createAxis, holdAxisLimit, useAxisLimit } from '../../components/graph/axes';
import { computeCursorTime } from '../../components/graph/computeCursorTime';
import { Graph } from '../../components/graph/Graph';
import { GraphTrace } from '../../components/graph/overlays';
import { createTracePath, type Plot, projectX, projectY, sampleFunction } from '../../components/graph/plot';
import { ParameterToggle } from '../../components/parameters/ParameterToggle';
import { createCirclePath } from '../../drawing/paths';
import { formatQuantity } from '../../i18n/formatQuantity';
import { removeRoundingError } from '../../physics/scalars';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import type { TextKind } from '../../types/simulation';
import { isPowerFlashing } from './displayScales';
import { computeEmf, computeFlux, computeFrequency, computePeakEmf, computePeakFlux } from './model';
import type { GeneratorParameters } from './parameters';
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
}

/** Samples a function of the phase from time 0 to `endTime`, at a density that depends only on the axis and ω. */
function samplePhaseFunction(
  computeValue: (parameters: GeneratorParameters, phase: number) => number,
  parameters: GeneratorParameters,
  { xAxis }: Plot,
  endTime: number = xAxis.maximum,
): Point[] {
  const intervalsPerSecond = Math.max(
    MINIMUM_INTERVAL_COUNT / xAxis.maximum,
    MINIMUM_INTERVALS_PER_CYCLE * computeFrequency(parameters),
  );
  const computeY = (time: number): number => computeValue(parameters, parameters.angularFrequency * time);
  return sampleFunction(computeY, 0, endTime, Math.max(1, Math.round(intervalsPerSecond * endTime)));
}

const FluxCurve = observer(function FluxCurve({ store, fluxPlot }: OverlayProps): ReactElement {
  return (
    <Path
      d={createTracePath(fluxPlot, samplePhaseFunction(computeFlux, store.parameters, fluxPlot))}
      fill="none"
      stroke={usePalette().flux}
      strokeWidth={1.5}
      strokeDasharray="4 3"
      testID="flux-curve"
    />
  );
});

/** The EMF up to the cursor, or across the whole axis where restarting the trace would flash. */
const EmfTrace = observer(function EmfTrace({ store, emfPlot }: OverlayProps): ReactElement {
  const { voltage } = usePalette();
  const { parameters } = store;
  if (isPowerFlashing(store)) {
    return (
      <GraphTrace
        plot={emfPlot}
        color="voltage"
        points={samplePhaseFunction(computeEmf, parameters, emfPlot)}
        isFilled
      />
    );
  }
  const endTime = computeCursorTime(store.model.phase, computeFrequency(parameters), emfPlot.xAxis.maximum);
  const points = samplePhaseFunction(computeEmf, parameters, emfPlot, endTime);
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
function holdEmfLimit(limit: number, peakEmf: number): number {
  return removeRoundingError(peakEmf) <= SMALLEST_PEAK_EMF
    ? SMALLEST_PEAK_EMF
    : holdAxisLimit(limit, peakEmf);
}

export const GeneratorGraph = observer(function GeneratorGraph({
  store,
  translate,
}: GeneratorProps): ReactElement {
  const showsFlux = selectValue(() => store.parameters.showsFlux);
  const timeLimit = useAxisLimit(() => MINIMUM_CYCLE_COUNT / computeFrequency(store.parameters));
  const emfLimit = useAxisLimit(() => computePeakEmf(store.parameters), holdEmfLimit);
  const fluxLimit = useAxisLimit(() => computePeakFlux(store.parameters));
  const emfAxis = createAxis({ minimum: -emfLimit, maximum: emfLimit, unit: 'V' });
  const fluxAxis = createAxis({ minimum: -fluxLimit, maximum: fluxLimit, unit: 'Wb' });
  const textKey = showsFlux ? 'graph.emfAndFlux' : 'graph.emf';
  const getTextValues = (textKind: TextKind): Record<string, string> => ({
    unit: emfAxis.unit,
    fluxLimit: formatQuantity(fluxLimit, 'Wb'),
    peakEmf: formatQuantity(computePeakEmf(store.textStates[textKind].parameters), 'V'),
  });
  return (
    <Graph
      store={store}
      getTitle={() => translate(`${textKey}.title`, getTextValues('labels'))}
      headerAccessory={<ParameterToggle store={store} name="showsFlux" />}
      getDescription={() => translate(`${textKey}.description`, getTextValues('speech'))}
      xAxis={createAxis({ maximum: timeLimit, unit: 's', intervalCount: 5, labelsUnit: true })}
      panes={[{ yAxis: emfAxis, height: PANE_HEIGHT }]}
      getCurves={([plot]) => [
        { plot, color: 'voltage', points: samplePhaseFunction(computeEmf, store.parameters, plot) },
      ]}
      renderOverlay={([emfPlot]) => {
        const overlayProps = { store, emfPlot, fluxPlot: { ...emfPlot, yAxis: fluxAxis } };
        return (
          <>
            {showsFlux && <FluxCurve {...overlayProps} />}
            <EmfTrace {...overlayProps} />
            <Cursor {...overlayProps} />
          </>
        );
      }}
    />
  );
});
