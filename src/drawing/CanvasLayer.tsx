import type { PropsWithChildren, ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Rectangle } from '../types/geometry';
import { useViewport } from './viewport';

interface CanvasLayerProps {
  /** The area that the layer covers, in canvas units. Defaults to the whole canvas region. */
  readonly bounds?: Rectangle;
  /** Rasterizes at no more than this many device pixels per point, and scales the result up. */
  readonly maximumPixelRatio?: number;
  /** Path coordinates per canvas unit: 4 lets a layer use quarter-unit integers. */
  readonly coordinateScale?: number;
  readonly testID?: string;
}

/**
 * One `Svg` of a canvas. On a phone, a change to any child rasterizes the whole `Svg` again in software,
 * so a canvas stacks layers by rate of change and gives animated layers tight bounds.
 */
export function CanvasLayer(props: PropsWithChildren<CanvasLayerProps>): ReactElement {
  const { scale, visibleBounds } = useViewport();
  const {
    bounds = visibleBounds,
    maximumPixelRatio = Infinity,
    coordinateScale = 1,
    testID,
    children,
  } = props;
  const magnification = Math.max(1, PixelRatio.get() / maximumPixelRatio);
  // react-native-svg truncates its size to whole points, so the size is rounded up and the view box follows it.
  const width = Math.ceil((bounds.width * scale) / magnification);
  const height = Math.ceil((bounds.height * scale) / magnification);
  const unitsPerPoint = (magnification / scale) * coordinateScale;
  const viewBox = [
    bounds.x * coordinateScale,
    bounds.y * coordinateScale,
    width * unitsPerPoint,
    height * unitsPerPoint,
  ];
  const placement = {
    left: bounds.x * scale,
    top: bounds.y * scale,
    width,
    height,
    transform: [{ scale: magnification }],
  };
  return (
    <View testID={testID} style={[styles.layer, placement]}>
      <Svg width={width} height={height} viewBox={viewBox.join(' ')}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', pointerEvents: 'none', transformOrigin: 'left top' },
});
