import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { createAxis, useAxisLimit } from '../../components/graph/axes';
import { Graph } from '../../components/graph/Graph';
import { GraphPoint, GraphTrace } from '../../components/graph/overlays';
import { type Plot, projectX, projectY, sampleFunction } from '../../components/graph/plot';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import { computeCurrent } from './model';
import { PARAMETERS } from './parameters';
import type { CircuitProps } from './types';

const VOLTAGE_AXIS = createAxis({
  maximum: PARAMETERS.voltage.maximum,
  unit: 'V',
  intervalCount: 4,
  labelsUnit: true,
});

/** Returns the two ends of the line I = V/R. */
function sampleLine({ parameters: { resistance } }: CircuitProps['store']): Point[] {
  return sampleFunction((voltage) => computeCurrent({ voltage, resistance }), 0, VOLTAGE_AXIS.maximum, 1);
}

/** The operating point, and the rectangle whose area is V × I. */
const OperatingPoint = observer(function OperatingPoint({
  store,
  plot,
}: Pick<CircuitProps, 'store'> & { readonly plot: Plot }): ReactElement {
  const point = { x: store.parameters.voltage, y: computeCurrent(store.parameters) };
  const [left, top] = [projectX(plot, 0), projectY(plot, point.y)];
  return (
    <>
      <Rect
        x={left}
        y={top}
        width={projectX(plot, point.x) - left}
        height={projectY(plot, 0) - top}
        fill={usePalette().glow}
        fillOpacity={0.2}
      />
      <GraphTrace plot={plot} color="current" points={[{ x: 0, y: 0 }, point]} />
      <GraphPoint plot={plot} color="current" {...point} />
    </>
  );
});

export const CircuitGraph = observer(function CircuitGraph({ store, translate }: CircuitProps): ReactElement {
  const currentAxis = createAxis({ maximum: useAxisLimit(() => sampleLine(store)[1].y), unit: 'A' });
  return (
    <Graph
      store={store}
      getTitle={() => translate('graph.title', { unit: currentAxis.unit })}
      headerAccessory={
        <AppText variant="caption" color="onSurfaceVariant">
          {translate('graph.area')}
        </AppText>
      }
      getDescription={() => translate('graph.description')}
      xAxis={VOLTAGE_AXIS}
      panes={[{ yAxis: currentAxis, height: 88 }]}
      getCurves={([plot]) => [{ plot, color: 'current', points: selectValue(() => sampleLine(store)) }]}
      renderOverlay={([plot]) => <OperatingPoint store={store} plot={plot} />}
    />
  );
});
