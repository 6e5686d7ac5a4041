/** The face and the needle of the center-zero voltmeter. */
import { memo, type ReactElement, useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { createPolylinePath, formatPoint } from '../../drawing/paths';
import { createIndices } from '../../physics/scalars';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import { COIL_CENTER, COIL_LENGTH, COIL_RADIUS, METER_BOUNDS } from './geometry';
import { FULL_SCALE_EMF, NEEDLE_LIMIT } from './measurement';

export const PIVOT = { x: COIL_CENTER.x, y: METER_BOUNDS.y + 72 };
export const SCALE_RADIUS = 57;
const FULL_SCALE_ANGLE = (52 * Math.PI) / 180;
const TICKS_PER_SIDE = 10;
const TICKS_PER_MAJOR_TICK = 5;
const METER_BOTTOM = METER_BOUNDS.y + METER_BOUNDS.height;
const TERMINAL_XS = [COIL_CENTER.x - COIL_LENGTH / 2, COIL_CENTER.x + COIL_LENGTH / 2];

/** Returns the angle of `emf` on the scale, in radians clockwise from straight up. */
export function getDialAngle(emf: number): number {
  return (FULL_SCALE_ANGLE * emf) / FULL_SCALE_EMF;
}

export function getDialPoint(emf: number, radius: number): Point {
  const angle = getDialAngle(emf);
  return { x: PIVOT.x + radius * Math.sin(angle), y: PIVOT.y - radius * Math.cos(angle) };
}

function createArcPath(startEmf: number, endEmf: number, radius: number): string {
  const [start, end] = [startEmf, endEmf].map((emf) => formatPoint(getDialPoint(emf, radius)));
  return `M${start}A${radius} ${radius} 0 0 1 ${end}`;
}

function createTickPath(ticksPerSide: number, length: number): string {
  return createIndices(2 * ticksPerSide + 1)
    .map((index) => FULL_SCALE_EMF * (index / ticksPerSide - 1))
    .map((emf) =>
      createPolylinePath([getDialPoint(emf, SCALE_RADIUS), getDialPoint(emf, SCALE_RADIUS - length)]),
    )
    .join('');
}

/** The case, the scale with its over-range zones, and the leads to the coil. */
export const MeterDial = memo(function MeterDial(): ReactElement {
  const palette = usePalette();
  const gradientId = useId();
  const zoneRadius = SCALE_RADIUS - 2;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.surfaceVariant} />
          <Stop offset={1} stopColor={palette.surface} />
        </LinearGradient>
      </Defs>
      <Path
        d={TERMINAL_XS.map((x) => `M${x} ${METER_BOTTOM}V${COIL_CENTER.y - COIL_RADIUS}`).join('')}
        stroke={palette.wire}
        strokeWidth={3}
      />
      {TERMINAL_XS.map((x) => (
        <Rect key={x} x={x - 6} y={METER_BOTTOM - 4} width={12} height={9} rx={2.5} fill={palette.wire} />
      ))}
      <Rect
        {...METER_BOUNDS}
        rx={16}
        fill={`url(#${gradientId})`}
        stroke={palette.outline}
        strokeWidth={1.5}
      />
      <Path d={createTickPath(TICKS_PER_SIDE, 4.5)} stroke={palette.onSurfaceVariant} />
      <Path
        d={createTickPath(TICKS_PER_SIDE / TICKS_PER_MAJOR_TICK, 9)}
        stroke={palette.onSurface}
        strokeWidth={1.5}
      />
      <Path
        d={
          createArcPath(-NEEDLE_LIMIT, -FULL_SCALE_EMF, zoneRadius) +
          createArcPath(FULL_SCALE_EMF, NEEDLE_LIMIT, zoneRadius)
        }
        fill="none"
        stroke={palette.error}
        strokeWidth={4}
      />
      <Circle cx={PIVOT.x} cy={PIVOT.y} r={5} fill={palette.voltage} />
    </>
  );
});

export function MeterNeedle({ emf }: { readonly emf: number }): ReactElement {
  return (
    <Path
      d={createPolylinePath([PIVOT, getDialPoint(emf, SCALE_RADIUS - 4)])}
      stroke={usePalette().voltage}
      strokeWidth={2.4}
      strokeLinecap="round"
      testID="needle"
    />
  );
}
