import { observer } from 'mobx-react-lite';
import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { estimateTextWidth } from '../../components/estimateTextWidth';
import { tex } from '../../components/formula/formulaSource';
import { Badge, MathLabel, TextLabel, useLabelFontSize } from '../../drawing/labels';
import { Arrow } from '../../drawing/symbols/Arrow';
import { Charge } from '../../drawing/symbols/Charge';
import { useViewport } from '../../drawing/viewport';
import { formatNumber } from '../../i18n/formatQuantity';
import { interpolateLinearly } from '../../physics/scalars';
import { usePalette } from '../../theme/theme';
import { computeDriftVelocity } from './electrolyte';
import { BATTERY, BEAKER, CENTER_X, ELECTRODE, GAP, SURFACE_Y } from './geometry';
import { ION_RADIUS } from './IonBatch';
import { computeDrawnIonSpeed } from './model';
import { PARAMETERS } from './parameters';
import type { IonicProps } from './types';
import { GAP_TEXT, VARIABLES } from './variables';

const ABOVE_WIRE_Y = BATTERY.y - 17;
const CURRENT_ARROW = { startX: 296, endX: 260 };
const ELECTRODE_LABEL_Y = ELECTRODE.top + 6;
const FIELD_ARROW_Y = SURFACE_Y - 14;
const FIELD_ARROW_LENGTH = { minimum: 18, maximum: 150 };
const GAP_MARKER_Y = ELECTRODE.bottom + 9;
/** Half of the break in the dimension line that holds its label. */
const GAP_LABEL_HALF_WIDTH = 44;
const FOOTER_Y = BEAKER.bottom + 24;
const LEGEND_FONT_SIZE = 13;

type LabelProps = Pick<IonicProps, 'translate'>;

function Legend({ translate }: LabelProps): ReactElement {
  const cationText = translate('canvas.cation');
  const cationX = BEAKER.left + ION_RADIUS.cation;
  const anionX = cationX + estimateTextWidth(cationText, useLabelFontSize(LEGEND_FONT_SIZE)) + 30;
  const textProps = { y: FOOTER_Y, anchor: 'start', fontSize: LEGEND_FONT_SIZE } as const;
  return (
    <>
      <Charge x={cationX} y={FOOTER_Y} sign={1} radius={ION_RADIUS.cation} />
      <TextLabel x={cationX + 11} text={cationText} {...textProps} />
      <Charge x={anionX} y={FOOTER_Y} sign={-1} radius={ION_RADIUS.anion} />
      <TextLabel x={anionX + 12} text={translate('canvas.anion')} {...textProps} />
    </>
  );
}

function GapMarker(): ReactElement {
  const path = [
    `M${GAP.left} ${GAP_MARKER_Y - 4}v8m0 -4H${CENTER_X - GAP_LABEL_HALF_WIDTH}`,
    `M${GAP.right} ${GAP_MARKER_Y - 4}v8m0 -4H${CENTER_X + GAP_LABEL_HALF_WIDTH}`,
  ].join('');
  return (
    <>
      <Path d={path} fill="none" stroke={usePalette().wire} strokeWidth={1} />
      <MathLabel x={CENTER_X} y={GAP_MARKER_Y} source={tex`d = \text{${GAP_TEXT}}`} fontSize={14} />
    </>
  );
}

/** The labels that no parameter changes. Presentation mode has no room for the secondary ones. */
export const StaticLabels = memo(function StaticLabels({ translate }: LabelProps): ReactElement {
  const electrodeProps = { y: ELECTRODE_LABEL_Y, fontSize: 14, isBold: true };
  return (
    <>
      <TextLabel
        x={GAP.left + 8}
        text={translate('canvas.anode')}
        color="positive"
        anchor="start"
        {...electrodeProps}
      />
      <TextLabel
        x={GAP.right - 8}
        text={translate('canvas.cathode')}
        color="negative"
        anchor="end"
        {...electrodeProps}
      />
      <G testID="current-arrow">
        <Arrow
          start={{ x: CURRENT_ARROW.startX, y: ABOVE_WIRE_Y }}
          end={{ x: CURRENT_ARROW.endX, y: ABOVE_WIRE_Y }}
          color="current"
        />
      </G>
      <MathLabel x={CURRENT_ARROW.startX + 12} y={ABOVE_WIRE_Y} source="I" color="current" />
      {!useViewport().isPresenting && (
        <>
          <GapMarker />
          <Legend translate={translate} />
        </>
      )}
    </>
  );
});

/** The voltage, the field's arrow, and how much faster than the true drift the ions are drawn. */
export const LiveLabels = observer(function LiveLabels({ store, translate }: IonicProps): ReactElement {
  const { parameters, speed } = store;
  const { isPresenting } = useViewport();
  const arrowLength = interpolateLinearly(
    FIELD_ARROW_LENGTH.minimum,
    FIELD_ARROW_LENGTH.maximum,
    parameters.voltage / PARAMETERS.voltage.maximum,
  );
  const [arrowStart, arrowEnd] = [-0.5, 0.5].map((side) => ({
    x: CENTER_X + side * arrowLength,
    y: FIELD_ARROW_Y,
  }));
  const speedFactor = (speed * computeDrawnIonSpeed(parameters)) / computeDriftVelocity(parameters);
  return (
    <>
      <TextLabel
        x={BATTERY.x - 42}
        y={ABOVE_WIRE_Y}
        text={VARIABLES.voltage.formatValue(parameters)}
        color="voltage"
        anchor="end"
        fontSize={16}
        isBold
      />
      <MathLabel x={arrowStart.x - 7} y={FIELD_ARROW_Y} source="E" color="positive" anchor="end" />
      <G testID="field-arrow">
        <Arrow start={arrowStart} end={arrowEnd} color="positive" width={2.4} />
      </G>
      <Badge
        x={isPresenting ? CENTER_X : BEAKER.right}
        y={FOOTER_Y}
        anchor={isPresenting ? 'middle' : 'end'}
        text={translate('canvas.speedFactor', {
          factor: formatNumber(speedFactor, { significantDigits: 2 }),
        })}
      />
    </>
  );
});
