import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Badge, MathLabel, TextLabel } from '../../drawing/labels';
import { useViewport } from '../../drawing/viewport';
import { formatNumber, formatQuantity } from '../../i18n/formatQuantity';
import { selectValue } from '../../stores/selectValue';
import { computeSlowdownFactor } from './displayScales';
import { CANVAS_SIZE, CENTER_X, OUTWARD_SIGN } from './geometry';
import { classifyTransformer, computePeakFlux, computeWindings, type WindingName } from './model';
import type { TransformerProps } from './types';

const ROW_Y = {
  badge: 20,
  voltageCaption: 52,
  voltage: 74,
  field: 119,
  fluxSymbol: 153,
  fluxValue: 176,
  currentCaption: 207,
  current: 227,
  turns: 258,
};
/** The rows that move when the text is enlarged and the current has no caption. */
const PRESENTATION_ROW_Y = { voltage: 77, current: 212 };
/** Distances from the canvas's center line. */
const COLUMN_OFFSET = { values: 151, turns: 92, field: 18 };
const BADGE_MARGIN = 10;
const FIELD_SYMBOLS: Record<WindingName, string> = { primary: 'B_1', secondary: 'B_2' };
const VALUE_FONT_SIZE = 17;

const WindingLabels = observer(function WindingLabels({
  store,
  translate,
  windingName,
}: TransformerProps & { readonly windingName: WindingName }): ReactElement {
  const { isPresenting } = useViewport();
  const { voltage, current, turnCount } = selectValue(
    () => computeWindings(store.textStates.labels.parameters)[windingName],
  );
  const getColumnX = (offset: number): number => CENTER_X + OUTWARD_SIGN[windingName] * offset;
  const x = getColumnX(COLUMN_OFFSET.values);
  // Enlarged bold values would not fit beside the core.
  const valueStyle = { fontSize: VALUE_FONT_SIZE, isBold: !isPresenting };
  const rowY = isPresenting ? PRESENTATION_ROW_Y : ROW_Y;
  const turns = translate('turns', { turnCount });
  return (
    <>
      <TextLabel
        x={x}
        y={ROW_Y.voltageCaption}
        text={translate(isPresenting ? 'canvas.rms' : `canvas.${windingName}.voltage`)}
      />
      <TextLabel x={x} y={rowY.voltage} text={formatQuantity(voltage, 'V')} color="voltage" {...valueStyle} />
      {!isPresenting && (
        <TextLabel x={x} y={ROW_Y.currentCaption} text={translate(`canvas.${windingName}.current`)} />
      )}
      <TextLabel x={x} y={rowY.current} text={formatQuantity(current, 'A')} color="current" {...valueStyle} />
      <TextLabel
        x={getColumnX(COLUMN_OFFSET.turns)}
        y={ROW_Y.turns}
        text={isPresenting ? turns : translate(`canvas.${windingName}.turns`, { turns })}
        color="primary"
      />
      <MathLabel
        x={getColumnX(COLUMN_OFFSET.field)}
        y={ROW_Y.field}
        source={FIELD_SYMBOLS[windingName]}
        color="flux"
        fontSize={16}
      />
    </>
  );
});

const FluxLabel = observer(function FluxLabel({ store }: Pick<TransformerProps, 'store'>): ReactElement {
  const peakFlux = selectValue(() =>
    formatQuantity(computePeakFlux(store.textStates.labels.parameters), 'Wb'),
  );
  if (useViewport().isPresenting) {
    return <MathLabel x={CENTER_X} y={ROW_Y.fluxValue} source="Φ" color="flux" />;
  }
  return (
    <>
      <MathLabel x={CENTER_X} y={ROW_Y.fluxSymbol} source="Φ_0" color="flux" />
      <TextLabel x={CENTER_X} y={ROW_Y.fluxValue} text={peakFlux} color="flux" isBold />
    </>
  );
});

const Badges = observer(function Badges({ store, translate }: TransformerProps): ReactElement {
  const { kind, factor } = selectValue(() => {
    const { parameters } = store.textStates.labels;
    return {
      kind: classifyTransformer(parameters),
      factor: formatNumber(computeSlowdownFactor(parameters.frequency, store.speed)),
    };
  });
  const slowdown = translate('canvas.slowdown', { factor });
  if (useViewport().isPresenting) {
    return <Badge x={CENTER_X} y={ROW_Y.badge} text={slowdown} />;
  }
  return (
    <>
      <Badge
        x={BADGE_MARGIN}
        y={ROW_Y.badge}
        text={translate(`kinds.${kind}`)}
        color="onSurface"
        anchor="start"
        isBold
      />
      <Badge x={CANVAS_SIZE.width - BADGE_MARGIN} y={ROW_Y.badge} text={slowdown} anchor="end" />
    </>
  );
});

export function Annotations(props: TransformerProps): ReactElement {
  return (
    <>
      <Badges {...props} />
      <WindingLabels {...props} windingName="primary" />
      <WindingLabels {...props} windingName="secondary" />
      <FluxLabel store={props.store} />
    </>
  );
}
