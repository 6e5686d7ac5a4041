import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import { createSignPath } from '../paths';

/** Distance from the battery's center to each terminal, where its wires end. */
export const BATTERY_TERMINAL_OFFSET = 7;

interface BatteryProps extends Point {
  readonly positiveSide: 'top' | 'left';
}

/** A cell: the long plate is the positive terminal. */
export const Battery = memo(function Battery({ x, y, positiveSide }: BatteryProps): ReactElement {
  const palette = usePalette();
  const isVertical = positiveSide === 'top';
  const getSignCenter = (offset: number): Point =>
    isVertical ? { x: -19, y: offset } : { x: offset, y: -15 };
  const getPlatePath = (offset: number, halfLength: number): string =>
    isVertical ? `M${-halfLength} ${offset}H${halfLength}` : `M${offset} ${-halfLength}V${halfLength}`;
  return (
    <G transform={`translate(${x} ${y})`} strokeLinecap="round">
      <Path
        d={getPlatePath(-BATTERY_TERMINAL_OFFSET, isVertical ? 22 : 17)}
        stroke={palette.voltage}
        strokeWidth={3}
      />
      <Path
        d={getPlatePath(BATTERY_TERMINAL_OFFSET, isVertical ? 11 : 8)}
        stroke={palette.onSurface}
        strokeWidth={6}
      />
      <Path d={createSignPath(getSignCenter(-21), 1, 4.5)} stroke={palette.positive} strokeWidth={2} />
      <Path d={createSignPath(getSignCenter(21), -1, 4.5)} stroke={palette.negative} strokeWidth={2} />
    </G>
  );
});
