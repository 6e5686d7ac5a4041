import type { PropsWithChildren, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Point } from '../../types/geometry';
import { CanvasLayer } from '../CanvasLayer';
import { useViewport } from '../viewport';
import { projectPosition } from './projection';

/** A view that moves, turns or scales its children about its origin. They overflow its one point. */
export const PIVOT_STYLE: ViewStyle = {
  position: 'absolute',
  left: 0,
  top: 0,
  width: 1,
  height: 1,
  transformOrigin: 'left top',
  pointerEvents: 'none',
};

/** Puts the origin of its children at a model position. Moving it rasterizes nothing. */
export function Sprite({
  position,
  testID,
  children,
}: PropsWithChildren<{ readonly position: Point; readonly testID?: string }>): ReactElement {
  const { scale } = useViewport();
  const { x, y } = projectPosition(position);
  const transform = [{ translateX: x * scale }, { translateY: y * scale }];
  return (
    <View testID={testID} style={[PIVOT_STYLE, { transform }]}>
      {children}
    </View>
  );
}

/** A small `Svg` that reaches `radius` canvas units from the origin of a `Sprite`. */
export function SpriteLayer({
  radius,
  children,
}: PropsWithChildren<{ readonly radius: number }>): ReactElement {
  const bounds = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
  return <CanvasLayer bounds={bounds}>{children}</CanvasLayer>;
}
