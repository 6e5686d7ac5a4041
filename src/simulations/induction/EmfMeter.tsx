import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { TextLabel } from '../../drawing/labels';
import { useViewport } from '../../drawing/viewport';
import { formatNumber, formatQuantity } from '../../i18n/formatQuantity';
import { selectValue } from '../../stores/selectValue';
import { CANVAS_SIZE, COIL_LENGTH, METER_BOUNDS } from './geometry';
import { HeldPeak } from './HeldPeak';
import { FULL_SCALE_EMF } from './measurement';
import { MeterDial, MeterNeedle, PIVOT, SCALE_RADIUS } from './MeterDial';
import { getEmf, getMeasurement } from './model';
import type { InductionProps } from './types';

const METER_BOTTOM = METER_BOUNDS.y + METER_BOUNDS.height;
const DIAL_BOUNDS = { x: METER_BOUNDS.x - 2, y: 0, width: METER_BOUNDS.width + 4, height: METER_BOTTOM + 32 };
const NEEDLE_BOUNDS = { x: PIVOT.x - 50, y: PIVOT.y - SCALE_RADIUS, width: 100, height: SCALE_RADIUS + 2 };
const READING_BOUNDS = { ...METER_BOUNDS, y: PIVOT.y + 4, height: METER_BOTTOM - PIVOT.y - 4 };
const PEAK_BOUNDS = { x: METER_BOUNDS.x, y: 0, width: CANVAS_SIZE.width - METER_BOUNDS.x, height: 112 };
/** The terminal signs stand between the leads. */
const SIGN_OFFSET = COIL_LENGTH / 2 - 17;

const Needle = observer(function Needle({ store }: InductionProps): ReactElement {
  return <MeterNeedle emf={selectValue(() => getMeasurement(store.model).needleEmf)} />;
});

const Reading = observer(function Reading({ store }: InductionProps): ReactElement {
  const text = selectValue(() => formatQuantity(getEmf(store.textStates.labels), 'V', { isSigned: true }));
  const y = READING_BOUNDS.y + READING_BOUNDS.height / 2 - 1;
  return <TextLabel x={PIVOT.x} y={y} text={text} color="voltage" fontSize={16} isBold />;
});

/** A center-zero voltmeter. Its needle swings right when the + terminal, on the right, has the higher potential. */
export function EmfMeter(props: InductionProps): ReactElement {
  const { isPresenting } = useViewport();
  const signProps = { y: METER_BOTTOM + 11, fontSize: 16, color: 'onSurface', isBold: true } as const;
  return (
    <>
      <CanvasLayer bounds={DIAL_BOUNDS}>
        <MeterDial />
        {[-FULL_SCALE_EMF, FULL_SCALE_EMF].map((emf) => (
          <TextLabel
            key={emf}
            x={PIVOT.x + 48 * Math.sign(emf)}
            y={PIVOT.y - (isPresenting ? 12 : 16)}
            text={formatNumber(emf, { isSigned: true })}
            fontSize={12}
          />
        ))}
        <TextLabel x={PIVOT.x - SIGN_OFFSET} text="−" {...signProps} />
        <TextLabel x={PIVOT.x + SIGN_OFFSET} text="+" {...signProps} />
      </CanvasLayer>
      <CanvasLayer bounds={NEEDLE_BOUNDS}>
        <Needle {...props} />
      </CanvasLayer>
      <CanvasLayer bounds={READING_BOUNDS}>
        <Reading {...props} />
      </CanvasLayer>
      <CanvasLayer bounds={PEAK_BOUNDS}>
        <HeldPeak {...props} />
      </CanvasLayer>
    </>
  );
}
