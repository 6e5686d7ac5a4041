import { observer } from 'mobx-react-lite';
import { memo, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { MathLabel, TextLabel } from '../../drawing/labels';
import { createSignPath } from '../../drawing/paths';
import { useViewport } from '../../drawing/viewport';
import { createWireRoute } from '../../drawing/wireRoute';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import { formatHallVoltage, HALL_VOLTAGE_SYMBOL } from './formulas';
import { BOTTOM, CENTER, TOP } from './geometry';
import type { HallProps } from './types';

const BODY = { x: 220, y: 234, width: 138, height: 44 };
const DISPLAY = { x: BODY.x + 5, y: BODY.y + 5, width: BODY.width - 10, height: BODY.height - 10 };
const TERMINAL_Y = BODY.y + BODY.height / 2;
const [UPPER_LEAD_Y, RETURN_LEAD_X] = [44, 384];
const CORNER_RADIUS = 9;
const CROSSOVER_RADIUS = 8;
const CONTACT = { width: 18, height: 7 };
const SIGN_OFFSET = 13;

/** The lower edge goes to the + terminal, so the meter reads the lower edge's potential minus the upper edge's. */
const POSITIVE_LEAD = createWireRoute(
  [
    { x: CENTER.x, y: BOTTOM },
    { x: CENTER.x, y: TERMINAL_Y },
    { x: BODY.x, y: TERMINAL_Y },
  ],
  CORNER_RADIUS,
);
const NEGATIVE_LEAD_PARTS = [
  [
    { x: CENTER.x, y: TOP },
    { x: CENTER.x, y: UPPER_LEAD_Y },
    { x: RETURN_LEAD_X, y: UPPER_LEAD_Y },
    { x: RETURN_LEAD_X, y: CENTER.y - CROSSOVER_RADIUS },
  ],
  [
    { x: RETURN_LEAD_X, y: CENTER.y + CROSSOVER_RADIUS },
    { x: RETURN_LEAD_X, y: TERMINAL_Y },
    { x: BODY.x + BODY.width, y: TERMINAL_Y },
  ],
].map((vertices) => createWireRoute(vertices, CORNER_RADIUS));
/** Joins the two parts in an arc over the current's wire, to show that it is not connected to them. */
const CROSSOVER_PATH = `M${RETURN_LEAD_X} ${CENTER.y - CROSSOVER_RADIUS}a${CROSSOVER_RADIUS} ${CROSSOVER_RADIUS} 0 0 1 0 ${2 * CROSSOVER_RADIUS}`;
const LEAD_PATH = [POSITIVE_LEAD, ...NEGATIVE_LEAD_PARTS].map(({ path }) => path).join('') + CROSSOVER_PATH;

/** The meter, its leads and its two contacts, which are directly opposite each other. */
export const Voltmeter = memo(function Voltmeter(): ReactElement {
  const palette = usePalette();
  const contactProps = { ...CONTACT, x: CENTER.x - CONTACT.width / 2, rx: 2.5, fill: palette.voltage };
  const signProps = { stroke: palette.onSurface, strokeWidth: 1.8, strokeLinecap: 'round' } as const;
  const signY = TERMINAL_Y - SIGN_OFFSET;
  return (
    <>
      <Path
        d={LEAD_PATH}
        fill="none"
        stroke={palette.voltage}
        strokeWidth={2}
        strokeLinecap="round"
        testID="voltmeter-leads"
      />
      <Rect {...contactProps} y={TOP - CONTACT.height + 1} testID="upper-contact" />
      <Rect {...contactProps} y={BOTTOM - 1} testID="lower-contact" />
      <Rect {...BODY} rx={13} fill={palette.surfaceVariant} stroke={palette.wire} strokeWidth={1.2} />
      <Rect {...DISPLAY} rx={9} fill={palette.canvas} stroke={palette.outline} />
      <Path
        d={createSignPath({ x: BODY.x - SIGN_OFFSET, y: signY }, 1, 4.5)}
        {...signProps}
        testID="positive-terminal"
      />
      <Path d={createSignPath({ x: BODY.x + BODY.width + SIGN_OFFSET, y: signY }, -1, 4.5)} {...signProps} />
    </>
  );
});

export const VoltmeterReading = observer(function VoltmeterReading({
  store,
}: Pick<HallProps, 'store'>): ReactElement {
  const text = selectValue(() => formatHallVoltage(store.textStates.labels.parameters));
  const valueProps = { y: TERMINAL_Y, text, color: 'voltage', fontSize: 17, isBold: true } as const;
  return (
    <CanvasLayer bounds={BODY} testID="voltmeter-reading">
      {useViewport().isPresenting ? (
        <TextLabel x={DISPLAY.x + DISPLAY.width / 2} {...valueProps} />
      ) : (
        <>
          <MathLabel
            x={DISPLAY.x + 8}
            y={TERMINAL_Y - 1}
            source={HALL_VOLTAGE_SYMBOL}
            anchor="start"
            fontSize={16}
          />
          <TextLabel x={DISPLAY.x + DISPLAY.width - 8} anchor="end" {...valueProps} />
        </>
      )}
    </CanvasLayer>
  );
});
