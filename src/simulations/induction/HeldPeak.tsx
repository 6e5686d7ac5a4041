import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { TextLabel, useLabelFontSize } from '../../drawing/labels';
import { createArrowheadPath } from '../../drawing/paths';
import { formatQuantity } from '../../i18n/formatQuantity';
import { clamp } from '../../physics/scalars';
import { selectValue } from '../../stores/selectValue';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import { METER_BOUNDS } from './geometry';
import { computePeakEmf, FULL_SCALE_EMF, NEEDLE_LIMIT } from './measurement';
import { getDialAngle, getDialPoint, SCALE_RADIUS } from './MeterDial';
import { getMeasurement } from './model';
import type { InductionProps } from './types';

const MARK_LENGTH = 9;
const PLATE_X = METER_BOUNDS.x + METER_BOUNDS.width + 6;
const PLATE_PADDING = 6;
/** In multiples of the value's font size. */
const [TEXT_WIDTH, LINE_HEIGHT] = [4.3, 1.15];

/** A mark on the scale, and its value beside the meter. The over-range warning is held too, so it cannot flash. */
export const HeldPeak = observer(function HeldPeak({
  store,
  translate,
}: InductionProps): ReactElement | null {
  const palette = usePalette();
  const fontSize = useLabelFontSize(16);
  const emf = selectValue(() => computePeakEmf(getMeasurement(store.textStates.labels.model).peak));
  if (emf === 0) {
    return null;
  }
  const isOverRange = Math.abs(emf) > FULL_SCALE_EMF;
  const markEmf = clamp(emf, -NEEDLE_LIMIT, NEEDLE_LIMIT);
  const markTip = getDialPoint(markEmf, SCALE_RADIUS + 1.5);
  const width = TEXT_WIDTH * fontSize + 2 * PLATE_PADDING;
  const getLineCenter = (lineIndex: number): Point => ({
    x: PLATE_X + width / 2,
    y: METER_BOUNDS.y + PLATE_PADDING + (lineIndex + 0.5) * LINE_HEIGHT * fontSize,
  });
  return (
    <>
      <Path
        d={createArrowheadPath(markTip, getDialAngle(markEmf) + Math.PI / 2, MARK_LENGTH)}
        fill={isOverRange ? palette.error : palette.voltage}
      />
      <Rect
        x={PLATE_X}
        y={METER_BOUNDS.y}
        width={width}
        height={(isOverRange ? 3 : 2) * LINE_HEIGHT * fontSize + 2 * PLATE_PADDING}
        rx={12}
        fill={palette.surface}
        stroke={isOverRange ? palette.error : palette.outline}
      />
      <TextLabel {...getLineCenter(0)} text={translate('canvas.peak')} />
      <TextLabel
        {...getLineCenter(1)}
        text={formatQuantity(Math.abs(emf), 'V')}
        color="voltage"
        fontSize={fontSize}
        isBold
      />
      {isOverRange && (
        <TextLabel {...getLineCenter(2)} text={translate('canvas.overRange')} color="error" isBold />
      )}
    </>
  );
});
