import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp } from '../../physics/scalars';
import { TOUCH_SLOP } from '../../theme/metrics';

export interface GraphCursorAreaProps {
  /** The horizontal extent of the panes, in points. */
  readonly left: number;
  readonly width: number;
  /** Keep its identity stable: a new function reconfigures the native gesture handler. */
  readonly onCursorChange: (axisFraction: number | undefined) => void;
}

/** Reports where along the horizontal axis, from 0 to 1, a finger touches or drags, and undefined on release. */
export const GraphCursorArea = memo(function GraphCursorArea({
  left,
  width,
  onCursorChange,
}: GraphCursorAreaProps): ReactElement {
  const moveCursor = ({ x }: { readonly x: number }): void => onCursorChange(clamp((x - left) / width, 0, 1));
  const gesture = usePanGesture({
    testID: 'graph-cursor',
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onBegin: moveCursor,
    onActivate: moveCursor,
    onUpdate: moveCursor,
    onFinalize: () => onCursorChange(undefined),
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="graph-cursor-area" style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
