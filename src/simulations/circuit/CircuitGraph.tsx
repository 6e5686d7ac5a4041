import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { createAxis, useAxisLimit } from '../../components/graph/axes';
import { Graph } from '../../components/graph/Graph';
import { GraphPoint, GraphTrace } from '../../components/graph/overlays';
import { type Plot, projectX, projectY } from '../../components/graph/plot';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import { computeCurrent } from './model';
import { PARAMETERS } from './parameters';
import type { CircuitProps } from './types';

const VOLTAGE_AXIS = createAxis({
  maximum: PARAMETERS.voltage.maximum,
  unit: 'V',
  intervalCount: 4,
  labelsUnit: true,
});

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
  const resistance = selectValue(() => store.parameters.resistance);
  const computeY = (voltage: number): number => computeCurrent({ voltage, resistance });
  const currentAxis = createAxis({ maximum: useAxisLimit(computeY(VOLTAGE_AXIS.maximum)), unit: 'A' });
  return (
    <Graph
      title={translate('graph.title', { unit: currentAxis.unit })}
      headerAccessory={
        <AppText variant="caption" color="onSurfaceVariant">
          {translate('graph.area')}
        </AppText>
      }
      accessibilityLabel={translate('graph.description')}
      xAxis={VOLTAGE_AXIS}
      panes={[{ yAxis: currentAxis, height: 88, curves: [{ color: 'current', computeY }] }]}
      curveIntervalCount={1}
      isChanging={store.isGestureActive}
      renderOverlay={([plot]) => <OperatingPoint store={store} plot={plot} />}
    />
  );
});
