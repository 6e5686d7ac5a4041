import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { type Plot, unprojectX } from './plot';

/** A drag that moves this far vertically first scrolls the panel instead. */
const SLOP = 8;

interface GraphCursorAreaProps {
  readonly plot: Plot;
  readonly onCursorChange: (x: number | undefined) => void;
}

/** Reports the data x under a finger that touches the graph or drags along it, and undefined on release. */
export function GraphCursorArea({ plot, onCursorChange }: GraphCursorAreaProps): ReactElement {
  const gesture = usePanGesture({
    testID: 'graph-cursor',
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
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
