import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { TOUCH_SLOP } from '../../theme/metrics';
import { type Plot, unprojectX } from './plot';

interface GraphCursorAreaProps {
  readonly plot: Plot;
  readonly onCursorChange: (x: number | undefined) => void;
}

/** Reports the data x under a finger that touches the graph or drags along it, and undefined on release. */
export function GraphCursorArea({ plot, onCursorChange }: GraphCursorAreaProps): ReactElement {
  const gesture = usePanGesture({
    testID: 'graph-cursor',
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onBegin: ({ x }) => onCursorChange(unprojectX(plot, x)),
    onActivate: ({ x }) => onCursorChange(unprojectX(plot, x)),
    onUpdate: ({ x }) => onCursorChange(unprojectX(plot, x)),
    onFinalize: () => onCursorChange(undefined),
  });
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View testID="graph-cursor-area" style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
