import { observer } from 'mobx-react-lite';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { Animated } from 'react-native';
import { Circle, Path } from 'react-native-svg';
import { projectAngle, projectVector } from '../../drawing/field/projection';
import { PIVOT_STYLE, Sprite, SpriteLayer } from '../../drawing/field/Sprite';
import { useSpring } from '../../drawing/field/useSpring';
import { createPolylinePath } from '../../drawing/paths';
import { FULL_TURN } from '../../physics/constants';
import { createIndices, wrapToPeriod } from '../../physics/scalars';
import { usePalette } from '../../theme/theme';
import { computeCompassReading } from './model';
import type { MagneticProps } from './types';

const RADIUS = 22;
const [NEEDLE_HALF_LENGTH, NEEDLE_HALF_WIDTH] = [17, 5];
const TICK_COUNT = 12;
const TICK_PATH = createIndices(TICK_COUNT)
  .map((index) => {
    const innerRadius = RADIUS - (index % 3 === 0 ? 6 : 4);
    return createPolylinePath(
      [innerRadius, RADIUS].map((radius) => projectVector((index * FULL_TURN) / TICK_COUNT, radius)),
    );
  })
  .join('');

const Dial = memo(function Dial(): ReactElement {
  const palette = usePalette();
  return (
    <SpriteLayer radius={RADIUS + 4}>
      <Circle r={RADIUS + 3} fill={palette.canvas} fillOpacity={0.5} />
      <Circle r={RADIUS} fill={palette.surface} stroke={palette.onSurface} strokeWidth={2} />
      <Path d={TICK_PATH} stroke={palette.onSurfaceVariant} />
    </SpriteLayer>
  );
});

/** Its N half points along +x. */
const NeedleImage = memo(function NeedleImage({ isIdle }: { readonly isIdle: boolean }): ReactElement {
  const palette = usePalette();
  const createNeedleHalfPath = (tipX: number): string =>
    `M0 ${-NEEDLE_HALF_WIDTH}L${tipX} 0 0 ${NEEDLE_HALF_WIDTH}Z`;
  const opacity = isIdle ? 0.3 : 1;
  return (
    <SpriteLayer radius={NEEDLE_HALF_LENGTH + 1}>
      <Path
        d={createNeedleHalfPath(1 - NEEDLE_HALF_LENGTH)}
        fill={palette.surface}
        stroke={palette.onSurfaceVariant}
        strokeOpacity={opacity}
        strokeLinejoin="round"
      />
      <Path d={createNeedleHalfPath(NEEDLE_HALF_LENGTH)} fill={palette.positive} fillOpacity={opacity} />
      <Circle r={2} fill={palette.onSurface} />
    </SpriteLayer>
  );
});

/** A damped needle. Without a field, `rotation` is undefined, and the needle fades and stays where it is. */
const Needle = memo(function Needle({ rotation }: { readonly rotation: number | undefined }): ReactElement {
  // The target accumulates whole turns, so that the needle always swings the short way round.
  const [target, setTarget] = useState(rotation ?? 0);
  const swing = rotation === undefined ? 0 : wrapToPeriod(rotation - target + 180, 360) - 180;
  if (swing !== 0) {
    setTarget(target + swing);
  }
  const degrees = useSpring(target);
  const style = useMemo(
    () => ({
      transform: [{ rotate: degrees.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '360deg'] }) }],
    }),
    [degrees],
  );
  return (
    <Animated.View testID="compass-needle" style={[PIVOT_STYLE, style]}>
      <NeedleImage isIdle={rotation === undefined} />
    </Animated.View>
  );
});

/** The draggable point at which the readouts are taken. */
export const Compass = observer(function Compass({ store }: Pick<MagneticProps, 'store'>): ReactElement {
  const { sources, probePosition } = store.model;
  const { angle } = computeCompassReading(sources, probePosition);
  return (
    <Sprite position={probePosition} testID="compass">
      <Dial />
      <Needle rotation={angle === undefined ? undefined : projectAngle(angle)} />
    </Sprite>
  );
});
