import { memo, type ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import { createDotPath, createSignPath } from '../paths';

interface ChargeStyle {
  readonly sign: 1 | -1;
  readonly radius: number;
}

const SIGN_ARM_FRACTION = 0.48;

/** One outlined charge: a red + or a blue −. */
export const Charge = memo(function Charge({ x, y, sign, radius }: Point & ChargeStyle): ReactElement {
  const palette = usePalette();
  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={sign === 1 ? palette.positiveFill : palette.negativeFill}
        stroke={palette.onFill}
        strokeWidth={radius / 8}
      />
      <Path
        d={createSignPath({ x, y }, sign, SIGN_ARM_FRACTION * radius)}
        stroke={palette.onFill}
        strokeWidth={radius / 5}
        strokeLinecap="round"
      />
    </>
  );
});

/** Any number of small charges of one sign, as two nodes. */
export function ChargeBatch({
  centers,
  sign,
  radius,
}: ChargeStyle & { readonly centers: readonly Point[] }): ReactElement {
  const palette = usePalette();
  const signs = centers.map((center) => createSignPath(center, sign, SIGN_ARM_FRACTION * radius));
  return (
    <>
      <Path
        d={centers.map(createDotPath).join('')}
        stroke={sign === 1 ? palette.positiveFill : palette.negativeFill}
        strokeWidth={2 * radius}
        strokeLinecap="round"
      />
      <Path d={signs.join('')} stroke={palette.onFill} strokeWidth={radius / 4} strokeLinecap="round" />
    </>
  );
}
