import { useCallback, useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import { clamp } from '../../physics/scalars';
import { TOUCH_SLOP } from '../../theme/metrics';
import type { ParameterControlProps } from './parameterControl';

/** Distance from each end of the track to the thumb's center at that end. */
const THUMB_INSET = 12;

interface TrackGesture {
  readonly gesture: ReturnType<typeof useCompetingGestures>;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

/** Sets a parameter to the stop under a tap or a horizontal drag. A vertical drag scrolls the panel instead. */
export function useTrackGesture(
  { store, name }: ParameterControlProps,
  stops: readonly number[],
): TrackGesture {
  const trackWidth = useRef(0);
  const isDragging = useRef(false);

  function selectStop({ x }: { readonly x: number }): void {
    const fraction = clamp((x - THUMB_INSET) / Math.max(1, trackWidth.current - 2 * THUMB_INSET), 0, 1);
    store.setParameter(name, stops[Math.round(fraction * (stops.length - 1))]);
  }

  const endDrag = useCallback(() => {
    if (isDragging.current) {
      isDragging.current = false;
      store.endGesture();
    }
  }, [store]);
  // A slider can be unmounted before its drag ends.
  useEffect(() => endDrag, [endDrag]);

  const pan = usePanGesture({
    testID: `pan-${name}`,
    activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
    failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
    onActivate(event) {
      isDragging.current = true;
      store.beginGesture();
      selectStop(event);
    },
    onUpdate: selectStop,
    onFinalize: endDrag,
  });
  const tap = useTapGesture({ maxDistance: TOUCH_SLOP, onActivate: selectStop });

  return {
    gesture: useCompetingGestures(pan, tap),
    onLayout({ nativeEvent }) {
      trackWidth.current = nativeEvent.layout.width;
    },
  };
}
