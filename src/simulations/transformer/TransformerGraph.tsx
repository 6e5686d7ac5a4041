import { observer } from 'mobx-react-lite';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { type Axis, createAxis, useAxisLimit } from '../../components/graph/axes';
import { computeCursorTime } from '../../components/graph/computeCursorTime';
import { Graph } from '../../components/graph/Graph';
import { GraphTrace } from '../../components/graph/overlays';
import { createTracePath, type Plot, projectX, projectY, sampleFunction } from '../../components/graph/plot';
import { createCirclePath } from '../../drawing/paths';
import { formatQuantity } from '../../i18n/formatQuantity';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import {
  computePeakFlux,
  computePeakVoltage,
  computeWindings,
  WINDING_NAMES,
  type WindingName,
} from './model';
import type { TransformerProps } from './types';
import { createWaveforms, type Waveform } from './waveforms';

/** Both curves have the color of voltage, so the primary is dashed. */
const PRIMARY_DASHES = '5 4';
const [BASE_SAMPLE_COUNT, SAMPLES_PER_CYCLE] = [36, 12];
const CURSOR_DOT_RADIUS = 3.5;
const PANE_HEIGHTS = { voltage: 92, flux: 44 };
const SWATCH_SIZE = { width: 23, height: 4 };

interface OverlayProps extends Pick<TransformerProps, 'store'> {
  readonly voltagePlot: Plot;
  readonly fluxPlot: Plot | undefined;
}

const Traces = observer(function Traces({ store, voltagePlot, fluxPlot }: OverlayProps): ReactElement {
  const { parameters } = store;
  const waveforms = createWaveforms(parameters);
  const duration = voltagePlot.xAxis.maximum;
  const sampleCount = BASE_SAMPLE_COUNT + Math.ceil(SAMPLES_PER_CYCLE * duration * parameters.frequency);
  const sampleWaveform = (waveform: Waveform): Point[] => sampleFunction(waveform, 0, duration, sampleCount);
  return (
    <>
      <GraphTrace plot={voltagePlot} color="voltage" points={sampleWaveform(waveforms.secondary)} isFilled />
      <Path
        d={createTracePath(voltagePlot, sampleWaveform(waveforms.primary))}
        fill="none"
        stroke={usePalette().voltage}
        strokeWidth={1.75}
        strokeDasharray={PRIMARY_DASHES}
      />
      {fluxPlot && (
        <GraphTrace plot={fluxPlot} color="flux" points={sampleWaveform(waveforms.flux)} isFilled />
      )}
    </>
  );
});

/** The instant that the canvas shows. The line and its dots are one path, so that a frame changes one node. */
const Cursor = observer(function Cursor({ store, voltagePlot, fluxPlot }: OverlayProps): ReactElement {
  const { parameters } = store;
  const palette = usePalette();
  const waveforms = createWaveforms(parameters);
  const time = computeCursorTime(store.model.phase, parameters.frequency, voltagePlot.xAxis.maximum);
  const x = projectX(voltagePlot, time);
  const dotYs = [
    ...WINDING_NAMES.map((name) => projectY(voltagePlot, waveforms[name](time))),
    ...(fluxPlot ? [projectY(fluxPlot, waveforms.flux(time))] : []),
  ];
  const dots = dotYs.map((y) => createCirclePath({ x, y }, CURSOR_DOT_RADIUS));
  const { y, height } = (fluxPlot ?? voltagePlot).bounds;
  return (
    <Path
      d={`M${x} ${voltagePlot.bounds.y}V${y + height}${dots.join('')}`}
      fill={palette.onSurface}
      stroke={palette.onSurface}
      testID="graph-cursor"
    />
  );
});

const Swatch = memo(function Swatch({ windingName }: { readonly windingName: WindingName }): ReactElement {
  return (
    <Svg {...SWATCH_SIZE}>
      <Path
        d={`M0 ${SWATCH_SIZE.height / 2}h${SWATCH_SIZE.width}`}
        stroke={usePalette().voltage}
        strokeWidth={2}
        strokeDasharray={windingName === 'primary' ? PRIMARY_DASHES : undefined}
      />
    </Svg>
  );
});

const LegendEntry = observer(function LegendEntry({
  store,
  translate,
  windingName,
}: TransformerProps & { readonly windingName: WindingName }): ReactElement {
  const peak = selectValue(() =>
    formatQuantity(computePeakVoltage(computeWindings(store.textStates.labels.parameters)[windingName]), 'V'),
  );
  return (
    <View style={styles.legendEntry}>
      <Swatch windingName={windingName} />
      <AppText variant="caption" color="voltage">
        {translate(`graph.${windingName}`, { peak })}
      </AppText>
    </View>
  );
});

function useSymmetricAxis(getPeak: () => number, unit: string): Axis {
  const limit = useAxisLimit(getPeak);
  return createAxis({ minimum: -limit, maximum: limit, unit });
}

/** v₁(t) and v₂(t) on one axis and, with `hasFluxPane`, Φ(t) below them. */
export const TransformerGraph = observer(function TransformerGraph({
  hasFluxPane = false,
  ...props
}: TransformerProps & { readonly hasFluxPane?: boolean }): ReactElement {
  const { store, translate } = props;
  const getPeakVoltages = (): number[] =>
    Object.values(computeWindings(store.parameters)).map(computePeakVoltage);
  const voltageAxis = useSymmetricAxis(() => Math.max(...getPeakVoltages()), 'V');
  const fluxAxis = useSymmetricAxis(() => computePeakFlux(store.parameters), 'Wb');
  const duration = useAxisLimit(() => 1 / store.parameters.frequency);
  const kind = hasFluxPane ? 'withFlux' : 'voltageOnly';
  return (
    <Graph
      store={store}
      getTitle={() =>
        translate(`graph.${kind}.title`, { voltageUnit: voltageAxis.unit, fluxUnit: fluxAxis.unit })
      }
      headerAccessory={
        <View style={styles.legend}>
          <LegendEntry {...props} windingName="primary" />
          <LegendEntry {...props} windingName="secondary" />
        </View>
      }
      getDescription={() => translate(`graph.${kind}.description`)}
      xAxis={createAxis({ maximum: duration, unit: 's', intervalCount: 4, labelsUnit: true })}
      panes={[
        { yAxis: voltageAxis, height: PANE_HEIGHTS.voltage },
        ...(hasFluxPane ? [{ yAxis: fluxAxis, height: PANE_HEIGHTS.flux }] : []),
      ]}
      renderOverlay={([voltagePlot, fluxPlot]) => (
        <>
          <Traces store={store} voltagePlot={voltagePlot} fluxPlot={fluxPlot} />
          <Cursor store={store} voltagePlot={voltagePlot} fluxPlot={fluxPlot} />
        </>
      )}
    />
  );
});

const styles = StyleSheet.create({
  legend: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, paddingVertical: 4 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
});
