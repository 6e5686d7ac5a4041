import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useState } from 'react';
import { createAxis, useAxisLimit } from '../../components/graph/axes';
import { Graph } from '../../components/graph/Graph';
import type { GraphCurve } from '../../components/graph/GraphCurves';
import type { Plot } from '../../components/graph/plot';
import { createIndices } from '../../physics/scalars';
import { selectValue } from '../../stores/selectValue';
import { CursorMarker, PaneValues, TimeConstantMarker } from './GraphAnnotations';
import { GraphCursor } from './GraphCursor';
import { createPaneCurves, PANES } from './graphPanes';
import { GraphTime } from './GraphTime';
import { LivePoints, RecordedTraces } from './GraphTraces';
import { getReferenceSegment } from './model';
import { computeTimeConstant, sampleSegment } from './segment';
import { computePeaks } from './trace';
import type { CapacitorProps } from './types';
import { useHeldScale } from './useHeldScale';

/** A new time axis spans at least this many time constants, after which 99% of the change is done. */
const AXIS_TIME_CONSTANT_COUNT = 5;
const CURVE_INTERVAL_COUNT = 60;

function getReferenceCurves(store: CapacitorProps['store'], plots: readonly Plot[]): GraphCurve[] {
  const segment = selectValue(() => getReferenceSegment(store));
  const intervalSeconds = plots[0].xAxis.maximum / CURVE_INTERVAL_COUNT;
  const samples = createIndices(CURVE_INTERVAL_COUNT + 1).map((index) =>
    sampleSegment(segment, index * intervalSeconds),
  );
  return createPaneCurves(plots, samples);
}

export const CapacitorGraph = observer(function CapacitorGraph(props: CapacitorProps): ReactElement {
  const { store, translate } = props;
  // All four axes follow the labels' sample, so that during a drag they change in the same frame.
  const axisSeconds = useHeldScale(
    () => AXIS_TIME_CONSTANT_COUNT * computeTimeConstant(store.textStates.labels.parameters),
  );

  const [cursor] = useState(() => new GraphCursor(store));
  useEffect(() => cursor.setAxis(axisSeconds), [cursor, axisSeconds]);

  const peaks = computed(() => computePeaks(store.textStates.labels, axisSeconds));
  const limits = {
    charge: useAxisLimit(() => peaks.get().charge),
    current: useAxisLimit(() => peaks.get().current),
    voltage: useAxisLimit(() => peaks.get().voltage),
  };
  const panes = PANES.map(({ quantity, unit, height, isSigned }) => ({
    yAxis: createAxis({
      minimum: isSigned ? -limits[quantity] : 0,
      maximum: limits[quantity],
      unit,
      intervalCount: isSigned ? 2 : 1,
    }),
    height,
  }));
  const [chargeUnit, currentUnit, voltageUnit] = panes.map(({ yAxis }) => yAxis.unit);

  return (
    <Graph
      store={store}
      getTitle={() => translate('graph.title', { chargeUnit, currentUnit, voltageUnit })}
      headerAccessory={<GraphTime {...props} cursor={cursor} />}
      getDescription={() => translate('graph.description')}
      xAxis={createAxis({ maximum: axisSeconds, unit: 's', intervalCount: 5, labelsUnit: true })}
      panes={panes}
      getCurves={(plots) => getReferenceCurves(store, plots)}
      onCursorChange={cursor.moveToFraction}
      renderOverlay={(plots) => (
        <>
          <RecordedTraces store={store} plots={plots} />
          <TimeConstantMarker store={store} plots={plots} />
          <LivePoints store={store} plots={plots} />
          <CursorMarker store={store} plots={plots} cursor={cursor} />
          <PaneValues store={store} plots={plots} cursor={cursor} />
        </>
      )}
    />
  );
});
