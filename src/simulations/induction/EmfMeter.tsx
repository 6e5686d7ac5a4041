import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { CanvasLayer } from '../../drawing/CanvasLayer';
import { TextLabel, useLabelFontSize } from '../../drawing/labels';
import { createArrowheadPath } from '../../drawing/paths';
import { useViewport } from '../../drawing/viewport';
import { formatNumber, formatQuantity } from '../../i18n/formatQuantity';
import { clamp } from '../../physics/scalars';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import { CANVAS_SIZE, COIL_LENGTH, METER_BOUNDS } from './layout';
import { computePeakEmf, FULL_SCALE_EMF, NEEDLE_LIMIT } from './measurement';
import { getDialAngle, getDialPoint, MeterDial, MeterNeedle, PIVOT, SCALE_RADIUS } from './MeterDial';
import { getEmf, getMeasurement } from './model';
import type { InductionProps } from './types';

const METER_RIGHT = METER_BOUNDS.x + METER_BOUNDS.width;
const METER_BOTTOM = METER_BOUNDS.y + METER_BOUNDS.height;
const DIAL_BOUNDS = { x: METER_BOUNDS.x - 2, y: 0, width: METER_BOUNDS.width + 4, height: METER_BOTTOM + 32 };
const NEEDLE_BOUNDS = { x: PIVOT.x - 50, y: PIVOT.y - SCALE_RADIUS, width: 100, height: SCALE_RADIUS + 2 };
const READING_BOUNDS = { ...METER_BOUNDS, y: PIVOT.y + 4, height: METER_BOTTOM - PIVOT.y - 4 };
const PEAK_BOUNDS = { x: METER_BOUNDS.x, y: 0, width: CANVAS_SIZE.width - METER_BOUNDS.x, height: 104 };
const PEAK_MARK_LENGTH = 9;
/** The terminal signs stand between the leads. */
const SIGN_OFFSET = COIL_LENGTH / 2 - 17;

const Needle = observer(function Needle({ store }: InductionProps): ReactElement {
  return <MeterNeedle emf={selectValue(() => getMeasurement(store.model).needleEmf)} />;
});

const Reading = observer(function Reading({ store }: InductionProps): ReactElement {
  const text = selectValue(() => formatQuantity(getEmf(store.sampledState), 'V', { isSigned: true }));
  const y = READING_BOUNDS.y + READING_BOUNDS.height / 2 - 1;
  return <TextLabel x={PIVOT.x} y={y} text={text} color="voltage" fontSize={16} isBold />;
});

/** A mark on the scale, and its value beside the meter. The over-range warning is held too, so it cannot flash. */
const HeldPeak = observer(function HeldPeak({ store, translate }: InductionProps): ReactElement | null {
  const palette = usePalette();
  const lineHeight = 1.2 * useLabelFontSize(17);
  const emf = selectValue(() => computePeakEmf(getMeasurement(store.sampledState.model).peak));
  if (emf === 0) {
    return null;
  }
  const isOverRange = Math.abs(emf) > FULL_SCALE_EMF;
  const color = isOverRange ? 'error' : 'voltage';
  const markEmf = clamp(emf, -NEEDLE_LIMIT, NEEDLE_LIMIT);
  const markTip = getDialPoint(markEmf, SCALE_RADIUS + 1.5);
  const labelProps = { x: METER_RIGHT + 12, anchor: 'start' } as const;
  const firstLineY = METER_BOUNDS.y + 16;
  return (
    <>
      <Path
        d={createArrowheadPath(markTip, getDialAngle(markEmf) + Math.PI / 2, PEAK_MARK_LENGTH)}
        fill={palette[color]}
      />
      <TextLabel {...labelProps} y={firstLineY} text={translate('canvas.peak')} />
      <TextLabel
        {...labelProps}
        y={firstLineY + lineHeight}
        text={formatQuantity(Math.abs(emf), 'V')}
        color="voltage"
        fontSize={17}
        isBold
      />
      {isOverRange && (
        <TextLabel
          {...labelProps}
          y={firstLineY + 2 * lineHeight}
          text={translate('canvas.overRange')}
          color="error"
          isBold
        />
      )}
    </>
  );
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
