import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { createAxis, useAxisLimit } from '../../components/graph/axes';
import { Graph } from '../../components/graph/Graph';
import { GraphPoint, GraphTrace } from '../../components/graph/overlays';
import type { Plot } from '../../components/graph/plot';
import { selectValue } from '../../stores/selectValue';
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

const OperatingPoint = observer(function OperatingPoint({
  store,
  plot,
}: Pick<IonicProps, 'store'> & { readonly plot: Plot }): ReactElement {
  const { parameters } = store;
  const points = [TEMPERATURE_AXIS.minimum, parameters.temperature].map((temperature) => ({
    x: temperature,
    y: computeConductivity({ ...parameters, temperature }),
  }));
  return (
    <>
      <GraphTrace plot={plot} color="current" points={points} />
      <GraphPoint plot={plot} color="current" {...points[1]} />
    </>
  );
});

export const IonicGraph = observer(function IonicGraph({ store, translate }: IonicProps): ReactElement {
  const { concentration, mobility } = selectValue(() => ({
    concentration: store.parameters.concentration,
    mobility: store.parameters.mobility,
  }));
  const computeY = (temperature: number): number =>
    computeConductivity({ concentration, mobility, temperature });
  const conductivityAxis = createAxis({
    maximum: useAxisLimit(computeY(TEMPERATURE_AXIS.maximum)),
    unit: 'S/m',
  });
  return (
    <Graph
      title={translate('graph.title', { unit: conductivityAxis.unit })}
      accessibilityLabel={translate('graph.description')}
      xAxis={TEMPERATURE_AXIS}
      panes={[{ yAxis: conductivityAxis, height: 88, curves: [{ color: 'current', computeY }] }]}
      curveIntervalCount={1}
      isChanging={store.isGestureActive}
      renderOverlay={([plot]) => <OperatingPoint store={store} plot={plot} />}
    />
  );
});
