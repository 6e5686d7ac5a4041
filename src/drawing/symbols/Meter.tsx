import { memo, type ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import { TextLabel } from '../labels';

const METER_RADIUS = 18;

/** The circuit symbol of an ammeter or a voltmeter. */
export const Meter = memo(function Meter({
  x,
  y,
  letter,
}: Point & { readonly letter: 'A' | 'V' }): ReactElement {
  const palette = usePalette();
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={METER_RADIUS}
        fill={palette.surface}
        stroke={palette.onSurface}
        strokeWidth={2}
      />
      <TextLabel x={x} y={y} text={letter} color="onSurface" fontSize={17} isBold />
    </>
  );
});
