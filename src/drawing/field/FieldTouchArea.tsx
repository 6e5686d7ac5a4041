import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { PlacedSource } from '../../physics/field/arrangement';
import { CANVAS_SIDE } from '../../physics/field/fieldLaw';
import { TOUCH_TARGET_SIZE } from '../../theme/metrics';
import type { Point } from '../../types/geometry';
import type { ColorName } from '../../types/palette';
import { convertToCanvasPoint, useViewport } from '../viewport';
import { FieldTouchController, type TouchRules } from './FieldTouchController';
import { LONG_PRESS_MS, LongPressRing } from './LongPressRing';
import { unprojectPoint } from './projection';
import type { FieldController } from './types';

/** A finger that moves this many points is dragging. */
const SLOP = 8;
/** On a large screen the symbols are wider than a fingertip, and stay touchable over their whole area. */
const MINIMUM_TOUCH_RADIUS = 20;

interface FieldTouchAreaProps<Source extends PlacedSource> {
  readonly store: FieldController<Source>;
  readonly rules: TouchRules<Source>;
}

export function FieldTouchArea<Source extends PlacedSource>({
  store,
  rules,
}: FieldTouchAreaProps<Source>): ReactElement {
  const viewport = useViewport();
  const [ring, setRing] = useState<{ readonly position: Point; readonly color: ColorName }>();
  const touchRadius = Math.max(MINIMUM_TOUCH_RADIUS, TOUCH_TARGET_SIZE / 2 / viewport.scale) / CANVAS_SIDE;
  const controller = useMemo(
    () => new FieldTouchController(store, rules, touchRadius),
    [store, rules, touchRadius],
  );
  useEffect(() => () => controller.endDrag(), [controller]);
  const getPosition = (event: Point): Point => unprojectPoint(convertToCanvasPoint(viewport, event));

  const pan = usePanGesture({
    testID: 'field-pan',
    minDistance: SLOP,
    maxPointers: 1,
    onBegin: (event) => controller.beginTouch(getPosition(event)),
    // The tap recognizer has no maximum number of fingers.
    onTouchesDown: ({ numberOfTouches }) => {
      if (numberOfTouches > 1) {
        controller.cancelPress();
      }
    },
    onActivate: (event) => {
      controller.beginDrag();
      controller.moveDrag(getPosition(event));
    },
    onUpdate: (event) => controller.moveDrag(getPosition(event)),
    // A drag that is cancelled, by a second finger or by the system, leaves the source where it is.
    onFinalize: () => controller.endDrag(),
  });
  const longPress = useLongPressGesture({
    testID: 'field-long-press',
    minDuration: LONG_PRESS_MS,
    maxDistance: SLOP,
    onBegin: (event) => {
      const position = getPosition(event);
      const color = controller.findLongPress(position)?.ringColor;
      setRing(color && { position, color });
    },
    onActivate: () => {
      setRing(undefined);
      controller.longPress();
    },
    onFinalize: () => setRing(undefined),
  });
  const tap = useTapGesture({
    testID: 'field-tap',
    maxDistance: SLOP,
    onActivate: (event) => controller.tap(getPosition(event)),
  });
  // The pan does not compete with the long press, so that a finger that has rested can still drag.
  const gesture = useSimultaneousGestures(pan, useCompetingGestures(longPress, tap));

  return (
    <>
      {ring && <LongPressRing {...ring} />}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}
