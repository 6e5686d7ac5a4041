import { type ReactElement, useEffect, useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { useViewport } from '../../drawing/viewport';
import { UNITS_PER_METER } from './geometry';
import { MagnetDrag } from './MagnetDrag';
import type { InductionProps } from './types';

/**
 * A drag anywhere on the canvas moves the magnet, so the finger need not hide it. It uses responder events,
 * because Gesture Handler's pan events have no timestamp.
 */
export function DragSurface({ store }: Pick<InductionProps, 'store'>): ReactElement {
  const { scale } = useViewport();
  const dragRef = useRef<MagnetDrag>(undefined);
  useEffect(() => () => dragRef.current?.endGesture(), []);

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    const { identifier, pageX, timestamp } = nativeEvent;
    dragRef.current = new MagnetDrag(store, { identifier, pageX, timestamp }, scale * UNITS_PER_METER);
  }

  return (
    <View
      testID="drag-surface"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={({ nativeEvent }) => dragRef.current?.handleMove(nativeEvent.changedTouches)}
      onResponderEnd={({ nativeEvent }) => dragRef.current?.handleRelease(nativeEvent.changedTouches)}
      onResponderTerminate={() => dragRef.current?.endGesture()}
    />
  );
}
