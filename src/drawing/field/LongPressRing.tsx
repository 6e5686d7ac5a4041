import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { Circle } from 'react-native-svg';
import { FULL_TURN } from '../../physics/constants';
import { usePalette } from '../../theme/theme';
import type { Point } from '../../types/geometry';
import type { ColorName } from '../../types/palette';
import { useViewport } from '../viewport';
import { Sprite, SpriteLayer } from './Sprite';

export const LONG_PRESS_MS = 400;

/** In points, so that the ring shows around a fingertip on any screen. */
const [RADIUS, STROKE_WIDTH] = [38, 5];
/** An ordinary tap ends before this fraction of the long press, and so shows no ring. */
const HIDDEN_FRACTION = 0.25;

/** A ring that fills clockwise from the moment that it mounts until the long press fires. */
export function LongPressRing({
  position,
  color,
}: {
  readonly position: Point;
  readonly color: ColorName;
}): ReactElement | null {
  const palette = usePalette();
  const { scale } = useViewport();
  const [progress, setProgress] = useState(0);
  useEffect(() => {
    const value = new Animated.Value(0);
    value.addListener((state) => setProgress(state.value));
    Animated.timing(value, {
      toValue: 1,
      duration: LONG_PRESS_MS,
      easing: Easing.linear,
      useNativeDriver: false,
    }).start();
    return () => {
      value.removeAllListeners();
      value.stopAnimation();
    };
  }, []);
  if (progress < HIDDEN_FRACTION) {
    return null;
  }
  const [radius, strokeWidth] = [RADIUS / scale, STROKE_WIDTH / scale];
  const circumference = FULL_TURN * radius;
  return (
    <Sprite position={position}>
      <SpriteLayer radius={radius + strokeWidth}>
        <Circle
          r={radius}
          fill="none"
          stroke={palette.canvas}
          strokeOpacity={0.7}
          strokeWidth={1.8 * strokeWidth}
        />
        <Circle
          r={radius}
          fill={palette[color]}
          fillOpacity={0.16}
          stroke={palette[color]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeDasharray={[progress * circumference, circumference]}
          transform="rotate(-90)"
          testID="long-press-ring"
        />
      </SpriteLayer>
    </Sprite>
  );
}
