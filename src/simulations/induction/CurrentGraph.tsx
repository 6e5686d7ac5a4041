import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { createAxis, useAxisLimit } from '../../components/graph/axes';
import { Graph } from '../../components/graph/Graph';
import { GraphPoint, GraphTrace } from '../../components/graph/overlays';
import type { Plot } from '../../components/graph/plot';
import { findLargestCurrent, getHistoryPoints, HISTORY_SECONDS } from './currentHistory';
import { computeCurrent } from './faraday';
import { computePeakEmf, predictSlowPassPeak } from './measurement';
import { getMeasurement } from './model';
import type { InductionProps, InductionStore } from './types';

const TIME_AXIS = createAxis({
  minimum: -HISTORY_SECONDS,
  maximum: 0,
  unit: 's',
  intervalCount: HISTORY_SECONDS,
  labelsUnit: true,
});

/** The axis always has room for a slow pass, so that it does not shrink to fit the start of every pulse. */
function getRequiredCurrent(store: InductionStore): number {
  const { parameters, model } = store.textStates.labels;
  const passCurrent = Math.abs(computeCurrent(computePeakEmf(predictSlowPassPeak(parameters))));
  return Math.max(passCurrent, findLargestCurrent(getMeasurement(model).history));
}

const CurrentTrace = observer(function CurrentTrace({
  store,
  plot,
}: Pick<InductionProps, 'store'> & { readonly plot: Plot }): ReactElement {
  const points = getHistoryPoints(getMeasurement(store.model).history);
  return (
    <>
      <GraphTrace plot={plot} color="current" points={points} isFilled />
      <GraphPoint plot={plot} color="current" {...points[points.length - 1]} />
    </>
  );
});

export const CurrentGraph = observer(function CurrentGraph({
  store,
  translate,
}: InductionProps): ReactElement {
  const limit = useAxisLimit(() => getRequiredCurrent(store));
  const currentAxis = createAxis({ minimum: -limit, maximum: limit, unit: 'A' });
  return (
    <Graph
      store={store}
      getTitle={() => translate('graph.title', { unit: currentAxis.unit })}
      getDescription={() => translate('graph.description')}
      xAxis={TIME_AXIS}
      panes={[{ yAxis: currentAxis, height: 84 }]}
      renderOverlay={([plot]) => <CurrentTrace store={store} plot={plot} />}
    />
  );
});
