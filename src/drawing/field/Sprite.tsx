import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Point } from '../../types/geometry';
import { CanvasLayer } from '../CanvasLayer';
import { useViewport } from '../viewport';
import { projectPosition } from './projection';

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
    <View testID={testID} style={[styles.sprite, { transform }]}>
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

const styles = StyleSheet.create({
  sprite: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
