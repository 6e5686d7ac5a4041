import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createCirclePath, createDotPath, formatPoint } from '../../drawing/paths';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import type { Sign } from './parameters';

function createCrossPath({ x, y }: Point, radius: number): string {
  const offset = Math.SQRT1_2 * radius;
  const createDiagonalPath = (slope: number): string =>
    `M${formatPoint({ x: x - offset, y: y - slope * offset })}L${formatPoint({ x: x + offset, y: y + slope * offset })}`;
  return createDiagonalPath(1) + createDiagonalPath(-1);
}

interface FieldSymbolsProps {
  readonly centers: readonly Point[];
  readonly fieldSign: Sign;
  readonly radius: number;
  readonly opacity?: number;
}

/** ⊙ for a field out of the screen, and ⊗ for a field into it. */
export function FieldSymbols({ centers, fieldSign, radius, opacity = 1 }: FieldSymbolsProps): ReactElement {
  const strokeProps = {
    fill: 'none',
    stroke: usePalette().flux,
    strokeOpacity: opacity,
    strokeLinecap: 'round',
  } as const;
  const lineWidth = radius / 5;
  return (
    <>
      <Path
        d={centers.map((center) => createCirclePath(center, radius)).join('')}
        {...strokeProps}
        strokeWidth={lineWidth}
      />
      {fieldSign === 1 ? (
        <Path
          d={centers.map(createDotPath).join('')}
          {...strokeProps}
          strokeWidth={radius / 1.8}
          testID="field-dots"
        />
      ) : (
        <Path
          d={centers.map((center) => createCrossPath(center, radius)).join('')}
          {...strokeProps}
          strokeWidth={lineWidth}
          testID="field-crosses"
        />
      )}
    </>
  );
}
