import { memo, type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { interpolateLinearly } from '../../physics/scalars';
import { offsetPoint, scaleVector } from '../../physics/vectors';
import { useTheme } from '../../theme/theme';
import type { FieldStyle } from './fieldStyles';
import type { Waveform } from './model';
import { projectPoint, PROPAGATION_DIRECTION } from './projection';
import { createFieldArrowsPath, createFieldLobesPath } from './wavePaths';

/** The share of the field's color in a lobe, on the axis and at a field of 1. The rest is the canvas color. */
const DARK_TINTS = [0.14, 0.5];
const LIGHT_TINTS = [0.07, 0.36];
const MUTED_TINTS = [0.07, 0.1];
/** A lobe dims what is behind it without hiding it. */
const LOBE_OPACITY = 0.74;
const FAR_STROKE_OPACITY = 0.8;
const AXIS_NORMAL = scaleVector(
  { x: -PROPAGATION_DIRECTION.y, y: PROPAGATION_DIRECTION.x },
  1 / Math.hypot(PROPAGATION_DIRECTION.x, PROPAGATION_DIRECTION.y),
);

/** Interpolates between two `#RRGGBB` colors. */
function mixColors(startColor: string, endColor: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const [start, end] = [startColor, endColor].map((color) => parseInt(color.slice(offset, offset + 2), 16));
    return Math.round(interpolateLinearly(start, end, fraction));
  });
  return `rgb(${channels.join(',')})`;
}

interface HalfPlaneProps {
  readonly field: FieldStyle;
  /** The positive half of each field is the one nearer to the viewer. */
  readonly sign: 1 | -1;
  /** Keeps the fill close to the canvas color, so that a fast wave does not flash. */
  readonly isMuted: boolean;
}

/** Deepens the color with the distance from the axis. */
const LobeGradient = memo(function LobeGradient({
  id,
  field,
  sign,
  isMuted,
}: HalfPlaneProps & { readonly id: string }): ReactElement {
  const { palette, isDark } = useTheme();
  const themeTints = isDark ? DARK_TINTS : LIGHT_TINTS;
  const start = projectPoint(0);
  const peakDistance = sign * (field.direction.x * AXIS_NORMAL.x + field.direction.y * AXIS_NORMAL.y);
  const end = offsetPoint(start, AXIS_NORMAL, peakDistance);
  return (
    <Defs>
      <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={start.x} y1={start.y} x2={end.x} y2={end.y}>
        {(isMuted ? MUTED_TINTS : themeTints).map((tint, offset) => (
          <Stop
            key={offset}
            offset={offset}
            stopColor={mixColors(palette.canvas, palette[field.color], tint)}
          />
        ))}
      </LinearGradient>
    </Defs>
  );
});

interface FieldLobesProps extends HalfPlaneProps {
  readonly waveform: Waveform;
  readonly strokeWidth: number;
}

/** One field on one side of the axis, as two nodes. */
export function FieldLobes({ waveform, strokeWidth, ...halfPlane }: FieldLobesProps): ReactElement {
  const { field, sign } = halfPlane;
  const id = useId();
  const strokeProps = {
    stroke: useTheme().palette[field.color],
    strokeOpacity: sign === 1 ? 1 : FAR_STROKE_OPACITY,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const testID = `${field.name}-${sign === 1 ? 'positive' : 'negative'}`;
  return (
    <>
      <LobeGradient id={id} {...halfPlane} />
      <Path
        d={createFieldLobesPath(waveform, field.direction, sign)}
        fill={`url(#${id})`}
        fillOpacity={LOBE_OPACITY}
        {...strokeProps}
        strokeWidth={strokeWidth}
        testID={`${testID}-lobes`}
      />
      <Path
        d={createFieldArrowsPath(waveform, field.direction, sign)}
        fill="none"
        {...strokeProps}
        strokeWidth={strokeWidth / 2}
        testID={`${testID}-arrows`}
      />
    </>
  );
}
