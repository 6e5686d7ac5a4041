import { memo, type ReactElement, useId } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';

const GlowGradient = memo(function GlowGradient({ id }: { readonly id: string }): ReactElement {
  const { glow } = usePalette();
  return (
    <Defs>
      <RadialGradient id={id}>
        <Stop offset={0} stopColor={glow} stopOpacity={0.9} />
        <Stop offset={0.45} stopColor={glow} stopOpacity={0.38} />
        <Stop offset={1} stopColor={glow} stopOpacity={0} />
      </RadialGradient>
    </Defs>
  );
});

interface GlowProps extends Point {
  readonly radius: number;
  /** From 0 to 1. */
  readonly intensity: number;
}

/** Light or heat around a component. A change of intensity changes one node. */
export function Glow({ x, y, radius, intensity }: GlowProps): ReactElement {
  const id = useId();
  return (
    <>
      <GlowGradient id={id} />
      <Circle cx={x} cy={y} r={radius} fill={`url(#${id})`} fillOpacity={intensity} />
    </>
  );
}
