import { compareStructural } from 'mobx';
import { observer, useLocalObservable } from 'mobx-react-lite';
import { memo, type ReactElement, useEffect } from 'react';
import { createAxis, useAxisLimit } from '../../components/graph/axes';
import { Graph } from '../../components/graph/Graph';
import { selectValue } from '../../stores/selectValue';
import { snapCursor } from './cursor';
import { CursorMarker, PaneValues, TimeConstantMarker } from './GraphAnnotations';
import { type CursorProps, type GraphCursor, type OverlayProps, PANES } from './graphPanes';
import { GraphTime } from './GraphTime';
import { LivePoints, RecordedTraces } from './GraphTraces';
import { getReferenceSegment } from './model';
import { computeTimeConstant, sampleSegment } from './segment';
import { computePeaks } from './trace';
import type { CapacitorProps } from './types';
import { useHeldScale } from './useHeldScale';

/** A new time axis spans at least this many time constants, after which 99% of the change is done. */
const AXIS_TIME_CONSTANT_COUNT = 5;

function createCursor(): GraphCursor {
  return {
    seconds: undefined,
    moveTo(seconds) {
      this.seconds = seconds;
    },
  };
}

/** `Graph` creates new plots on every render, so they are compared by value. */
const Overlay = memo(function Overlay({ store, plots, cursor }: OverlayProps & CursorProps): ReactElement {
  return (
    <>
      <RecordedTraces store={store} plots={plots} />
      <TimeConstantMarker store={store} plots={plots} />
      <LivePoints store={store} plots={plots} />
      <CursorMarker store={store} plots={plots} cursor={cursor} />
      <PaneValues store={store} plots={plots} cursor={cursor} />
    </>
  );
}, compareStructural);

export const CapacitorGraph = observer(function CapacitorGraph(props: CapacitorProps): ReactElement {
  const { store, translate } = props;
  const referenceSegment = selectValue(() => getReferenceSegment(store));
  const timeConstant = computeTimeConstant(referenceSegment);
  const axisSeconds = useHeldScale(AXIS_TIME_CONSTANT_COUNT * timeConstant);
  const timeScale = { timeConstant, axisSeconds };

  const cursor = useLocalObservable(createCursor);
  // A screen reader leaves the cursor on, and its time may not be on a new axis.
  useEffect(() => cursor.moveTo(undefined), [cursor, axisSeconds]);

  const peaks = selectValue(() => computePeaks(store.sampledState, axisSeconds));
  const limits = {
    charge: useAxisLimit(peaks.charge),
    current: useAxisLimit(peaks.current),
    voltage: useAxisLimit(peaks.voltage),
  };
  const panes = PANES.map(({ quantity, unit, height, isSigned }) => ({
    yAxis: createAxis({
      minimum: isSigned ? -limits[quantity] : 0,
      maximum: limits[quantity],
      unit,
      intervalCount: isSigned ? 2 : 1,
    }),
    height,
    curves: [
      { color: quantity, computeY: (seconds: number) => sampleSegment(referenceSegment, seconds)[quantity] },
    ],
  }));
  const [chargeUnit, currentUnit, voltageUnit] = panes.map(({ yAxis }) => yAxis.unit);

  return (
    <Graph
      title={translate('graph.title', { chargeUnit, currentUnit, voltageUnit })}
      headerAccessory={<GraphTime {...props} {...timeScale} cursor={cursor} />}
      accessibilityLabel={translate('graph.description')}
      xAxis={createAxis({ maximum: axisSeconds, unit: 's', intervalCount: 5, labelsUnit: true })}
      panes={panes}
      isChanging={store.isGestureActive}
      onCursorChange={(seconds) =>
        cursor.moveTo(seconds === undefined ? undefined : snapCursor(seconds, timeScale))
      }
      renderOverlay={(plots) => <Overlay store={store} plots={plots} cursor={cursor} />}
    />
  );
});
