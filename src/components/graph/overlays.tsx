import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import type { ColorName } from '../../types/palette';
import { createTracePath, type Plot, projectX, projectY } from './plot';

interface OverlayProps {
  readonly plot: Plot;
  readonly color: ColorName;
}

interface GraphTraceProps extends OverlayProps {
  /** Data points in ascending x. */
  readonly points: readonly Point[];
  /** Shades the area between the trace and y = 0. */
  readonly isFilled?: boolean;
}

/** The stroke of a trace, for a caller that already has its path. */
export function TraceLine({
  path,
  color,
}: {
  readonly path: string;
  readonly color: ColorName;
}): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={usePalette()[color]}
      strokeWidth={2.25}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function GraphTrace({ plot, color, points, isFilled }: GraphTraceProps): ReactElement | null {
  const palette = usePalette();
  if (points.length === 0) {
    return null;
  }
  const path = createTracePath(plot, points);
  return (
    <>
      {isFilled && (
        <Path
          d={`${path}V${projectY(plot, 0)}H${projectX(plot, points[0].x)}Z`}
          fill={palette[color]}
          fillOpacity={0.14}
        />
      )}
      <TraceLine path={path} color={color} />
    </>
  );
}

/** A dot at a data point. */
export function GraphPoint({ plot, color, x, y }: OverlayProps & Point): ReactElement {
  const palette = usePalette();
  return (
    <Circle
      cx={projectX(plot, x)}
      cy={projectY(plot, y)}
      r={4.5}
      fill={palette[color]}
      stroke={palette.surface}
      strokeWidth={1.5}
    />
  );
}
