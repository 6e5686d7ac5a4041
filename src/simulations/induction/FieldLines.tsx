import { memo, type ReactElement, useId, useMemo } from 'react';
import { Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import { createFieldLinePaths, FIELD_RADIUS } from './fieldLinePaths';
import type { Pole } from './parameters';

/** The field of a magnet centered on `x` and `y`. The lines fade with distance, as the field does. */
export const FieldLines = memo(function FieldLines({
  x,
  y,
  leadingPole,
}: Point & { readonly leadingPole: Pole }): ReactElement {
  const { flux } = usePalette();
  const gradientId = useId();
  const { lines, arrowheads } = useMemo(() => createFieldLinePaths(), []);
  return (
    <G transform={`translate(${x} ${y}) scale(${leadingPole === 'north' ? 1 : -1} 1)`}>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={0} cy={0} r={FIELD_RADIUS}>
          <Stop offset={0.15} stopColor={flux} stopOpacity={0.8} />
          <Stop offset={0.55} stopColor={flux} stopOpacity={0.4} />
          <Stop offset={0.9} stopColor={flux} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={lines} fill="none" stroke={`url(#${gradientId})`} strokeWidth={1.2} />
      <Path d={arrowheads} fill={flux} fillOpacity={0.85} testID="field-arrowheads" />
    </G>
  );
});
