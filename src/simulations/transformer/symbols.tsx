import { memo, type ReactElement, useId, useMemo } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { createIndices } from '../../physics/scalars';
import { usePalette, useTheme } from '../../theme/theme';
import { type Arrowhead, createArrowheadsPath } from './indicators';
import { CORE_DEPTH, createCoreLoopPath, getDeviceCenter, LIMB_WIDTH } from './geometry';

const REAR_LAMINATION_COUNT = 5;
const CORE_FACE_PATH = createCoreLoopPath(0) + createCoreLoopPath(LIMB_WIDTH);
const DARK_STEEL = { lit: '#46537A', shaded: '#262F4D', edge: '#46527A', seam: '#0E1424', rim: '#7382AD' };
const LIGHT_STEEL = { lit: '#E6EAF4', shaded: '#BFC8DC', edge: '#AAB4CC', seam: '#727E9E', rim: '#727E9E' };
const SOURCE_RADIUS = 17;

/** The laminations of the core, drawn from the rear to the front. */
export const IronCore = memo(function IronCore(): ReactElement {
  const steel = useTheme().isDark ? DARK_STEEL : LIGHT_STEEL;
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0.7" y2="1">
          <Stop offset={0} stopColor={steel.lit} />
          <Stop offset={1} stopColor={steel.shaded} />
        </LinearGradient>
      </Defs>
      {createIndices(REAR_LAMINATION_COUNT).map((index) => {
        const depthFraction = 1 - index / REAR_LAMINATION_COUNT;
        return (
          <Path
            key={index}
            d={CORE_FACE_PATH}
            transform={`translate(${depthFraction * CORE_DEPTH.x} ${depthFraction * CORE_DEPTH.y})`}
            fillRule="evenodd"
            fill={steel.edge}
            stroke={steel.seam}
            strokeWidth={0.7}
          />
        );
      })}
      <Path d={CORE_FACE_PATH} fillRule="evenodd" fill={`url(#${gradientId})`} stroke={steel.rim} />
    </>
  );
});

/** Evenly spaced closed lines in the core. */
export function FluxLines(props: { readonly lineCount: number; readonly opacity: number }): ReactElement {
  const { lineCount, opacity } = props;
  const path = useMemo(
    () =>
      createIndices(lineCount)
        .map((index) => createCoreLoopPath((LIMB_WIDTH * (index + 1)) / (lineCount + 1)))
        .join(''),
    [lineCount],
  );
  return <Path d={path} fill="none" stroke={usePalette().flux} strokeWidth={1.4} strokeOpacity={opacity} />;
}

export function FluxArrowheads({ arrowheads }: { readonly arrowheads: readonly Arrowhead[] }): ReactElement {
  return <Path d={createArrowheadsPath(arrowheads)} fill={usePalette().flux} testID="flux-arrowheads" />;
}

/** The circuit symbol of the alternating source in the primary circuit. */
export const AlternatingSource = memo(function AlternatingSource(): ReactElement {
  const palette = usePalette();
  const { x, y } = getDeviceCenter('primary');
  const strokeProps = { stroke: palette.voltage, strokeWidth: 2, strokeLinecap: 'round' } as const;
  return (
    <>
      <Circle cx={x} cy={y} r={SOURCE_RADIUS} fill={palette.surface} {...strokeProps} />
      <Path d={`M${x - 10} ${y}q5 -12 10 0t10 0`} fill="none" {...strokeProps} />
    </>
  );
});
