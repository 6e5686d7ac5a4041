import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { createAxis, useAxisLimit } from '../../components/graph/axes';
import { Graph } from '../../components/graph/Graph';
import { GraphPoint, GraphTrace } from '../../components/graph/overlays';
import { type Plot, sampleFunction } from '../../components/graph/plot';
import { selectValue } from '../../stores/selectValue';
import type { Point } from '../../types/geometry';
import { computeConductivity } from './electrolyte';
import { PARAMETERS } from './parameters';
import type { IonicProps } from './types';

const TEMPERATURE_AXIS = createAxis({
  minimum: PARAMETERS.temperature.minimum,
  maximum: PARAMETERS.temperature.maximum,
  unit: 'K',
  intervalCount: 4,
  labelsUnit: true,
});

/** Returns the ends of the line σ(T), from the lowest temperature to `endTemperature`. */
function sampleLine(
  { parameters }: IonicProps['store'],
  endTemperature: number = TEMPERATURE_AXIS.maximum,
): Point[] {
  const computeY = (temperature: number): number => computeConductivity({ ...parameters, temperature });
  return sampleFunction(computeY, TEMPERATURE_AXIS.minimum, endTemperature, 1);
}

const OperatingPoint = observer(function OperatingPoint({
  store,
  plot,
}: Pick<IonicProps, 'store'> & { readonly plot: Plot }): ReactElement {
  const points = selectValue(() => sampleLine(store, store.parameters.temperature));
  return (
    <>
      <GraphTrace plot={plot} color="current" points={points} />
      <GraphPoint plot={plot} color="current" {...points[1]} />
    </>
  );
});

export const IonicGraph = observer(function IonicGraph({ store, translate }: IonicProps): ReactElement {
  const conductivityAxis = createAxis({ maximum: useAxisLimit(() => sampleLine(store)[1].y), unit: 'S/m' });
  return (
    <Graph
      store={store}
      getTitle={() => translate('graph.title', { unit: conductivityAxis.unit })}
      getDescription={() => translate('graph.description')}
      xAxis={TEMPERATURE_AXIS}
      panes={[{ yAxis: conductivityAxis, height: 88 }]}
      getCurves={([plot]) => [{ plot, color: 'current', points: selectValue(() => sampleLine(store)) }]}
      renderOverlay={([plot]) => <OperatingPoint store={store} plot={plot} />}
    />
  );
});
