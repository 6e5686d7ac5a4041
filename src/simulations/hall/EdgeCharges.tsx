import { memo, type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { createSignPath } from '../../drawing/paths';
import { createIndices } from '../../physics/scalars';
import { useTheme } from '../../theme/theme';
import { BOTTOM, FACE, LEFT, TOP } from './geometry';
import { getSign } from './model';
import type { Sign } from './parameters';

const TINT_HEIGHT = 34;
/** The distance of a row of signs from its edge, and from the ends of the face. */
const ROW_INSET = 11;
const SIGN_ARM_LENGTH = 4.5;

interface ChargeRowProps {
  readonly edge: 'upper' | 'lower';
  readonly sign: Sign;
  readonly signCount: number;
  /** From 0 to 1. */
  readonly buildUp: number;
}

const TintGradient = memo(function TintGradient(props: {
  readonly id: string;
  readonly color: string;
  readonly isUpper: boolean;
}): ReactElement {
  const { id, color, isUpper } = props;
  return (
    <Defs>
      <LinearGradient id={id} x1={0} y1={isUpper ? 0 : 1} x2={0} y2={isUpper ? 1 : 0}>
        <Stop offset={0} stopColor={color} stopOpacity={0.42} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </LinearGradient>
    </Defs>
  );
});

function ChargeRow({ edge, sign, signCount, buildUp }: ChargeRowProps): ReactElement {
  const { palette } = useTheme();
  const id = useId();
  const color = sign === 1 ? palette.positive : palette.negative;
  const isUpper = edge === 'upper';
  const y = isUpper ? TOP + ROW_INSET : BOTTOM - ROW_INSET;
  const spacing = (FACE.width - 2 * ROW_INSET) / signCount;
  // The square root makes the polarity legible from the first moments of the build-up.
  const visibility = Math.sqrt(buildUp);
  const signs = createIndices(signCount).map((index) =>
    createSignPath({ x: LEFT + ROW_INSET + (index + 0.5) * spacing, y }, sign, SIGN_ARM_LENGTH * visibility),
  );
  return (
    <>
      <TintGradient id={id} color={color} isUpper={isUpper} />
      <Rect
        x={LEFT}
        y={isUpper ? TOP : BOTTOM - TINT_HEIGHT}
        width={FACE.width}
        height={TINT_HEIGHT}
        fill={`url(#${id})`}
        fillOpacity={buildUp}
      />
      <Path
        d={signs.join('')}
        stroke={color}
        strokeOpacity={visibility}
        strokeWidth={2.2}
        strokeLinecap="round"
        testID={`${edge}-edge-charges`}
      />
    </>
  );
}

/** The equal and opposite charges of the two edges. */
export function EdgeCharges({
  lowerEdgeSign,
  ...rowProps
}: Omit<ChargeRowProps, 'edge' | 'sign'> & { readonly lowerEdgeSign: Sign }): ReactElement {
  return (
    <>
      <ChargeRow edge="upper" sign={getSign(-lowerEdgeSign)} {...rowProps} />
      <ChargeRow edge="lower" sign={lowerEdgeSign} {...rowProps} />
    </>
  );
}
