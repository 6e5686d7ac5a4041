import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { estimateTextWidth } from '../../components/estimateTextWidth';
import { Badge, MathLabel, TextLabel, useLabelFontSize } from '../../drawing/labels';
import { Arrow } from '../../drawing/symbols/Arrow';
import { Resistor } from '../../drawing/symbols/Resistor';
import { useViewport } from '../../drawing/viewport';
import { formatNumber } from '../../i18n/formatQuantity';
import { selectValue } from '../../stores/selectValue';
import { formatComponents } from './formulas';
import { BATTERY_CENTER, CANVAS_SIZE, CAPACITOR_CENTER, RESISTOR_CENTER } from './geometry';
import { computeSlowdownFactor, type FlowState, getFlowState } from './model';
import { computePlateWidth } from './Plates';
import type { CapacitorProps, CapacitorStoreProps } from './types';

const VALUE_FONT_SIZE = 14;
const MINIMUM_RESISTOR_WIDTH = 68;
const ARROW_CENTER = { x: RESISTOR_CENTER.x - 16, y: RESISTOR_CENTER.y + 35 };
const ARROW_HALF_LENGTH = 20;
const STATUS_MARGIN = 12;
const STATUS_Y = CANVAS_SIZE.height - 20;

/** +1 is toward the upper plate. */
const CURRENT_SIGNS: Record<FlowState, number> = {
  charging: 1,
  backflow: -1,
  discharging: -1,
  full: 0,
  empty: 0,
};

/** The resistor, which grows to hold its value, and the values of the battery and the capacitor. */
export const ComponentLabels = observer(function ComponentLabels({
  store,
}: CapacitorStoreProps): ReactElement {
  const { isPresenting } = useViewport();
  const fontSize = useLabelFontSize(VALUE_FONT_SIZE);
  const values = formatComponents(store.parameters);
  const valueProps = { fontSize, isBold: true };
  // Presentation text is too wide for the space beside the battery's plates.
  const batteryLabelOffset = isPresenting ? { x: 9, y: 32 } : { x: 29, y: 0 };
  return (
    <>
      <Resistor
        {...RESISTOR_CENTER}
        width={Math.max(MINIMUM_RESISTOR_WIDTH, estimateTextWidth(values.resistance, fontSize) + 14)}
        height={fontSize + 13}
      />
      <TextLabel {...RESISTOR_CENTER} text={values.resistance} color="primary" {...valueProps} />
      <TextLabel
        x={BATTERY_CENTER.x + batteryLabelOffset.x}
        y={BATTERY_CENTER.y + batteryLabelOffset.y}
        text={values.sourceVoltage}
        color="voltage"
        anchor="start"
        {...valueProps}
      />
      <TextLabel
        x={CAPACITOR_CENTER.x - computePlateWidth(store.parameters.capacitance) / 2 - 10}
        y={CAPACITOR_CENTER.y}
        text={values.capacitance}
        color="charge"
        anchor="end"
        {...valueProps}
      />
    </>
  );
});

export const CurrentArrow = observer(function CurrentArrow({
  store,
}: CapacitorStoreProps): ReactElement | null {
  const sign = selectValue(() => CURRENT_SIGNS[getFlowState(store.textStates.labels)]);
  if (sign === 0) {
    return null;
  }
  const { x, y } = ARROW_CENTER;
  return (
    <G testID="current-arrow">
      <Arrow
        start={{ x: x - sign * ARROW_HALF_LENGTH, y }}
        end={{ x: x + sign * ARROW_HALF_LENGTH, y }}
        color="current"
      />
      <MathLabel x={x - ARROW_HALF_LENGTH - 14} y={y} source="I" color="current" />
    </G>
  );
});

/** What the circuit is doing and, opposite it, the slow-motion notice or what a tap does. */
export const StatusRow = observer(function StatusRow({ store, translate }: CapacitorProps): ReactElement {
  const { isPresenting } = useViewport();
  const flowState = selectValue(() => getFlowState(store.textStates.labels));
  const slowdown = selectValue(() => computeSlowdownFactor(store.parameters));
  const chargingMode = selectValue(() => store.parameters.chargingMode);
  const noticeProps = { x: CANVAS_SIZE.width - STATUS_MARGIN, y: STATUS_Y, anchor: 'end' } as const;
  const factor = formatNumber(slowdown);
  return (
    <>
      <Badge
        x={STATUS_MARGIN}
        y={STATUS_Y}
        text={translate(`flowStates.${flowState}`)}
        color="onSurface"
        anchor="start"
        isBold
      />
      {slowdown > 1 && (
        <Badge
          {...noticeProps}
          text={translate(isPresenting ? 'canvas.shortSlowMotion' : 'canvas.slowMotion', { factor })}
        />
      )}
      {slowdown === 1 && !isPresenting && (
        <TextLabel {...noticeProps} text={translate(`canvas.tapHint.${chargingMode}`)} fontSize={12} />
      )}
    </>
  );
});
