import Slider from '@react-native-community/slider';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { selectValue } from '../../stores/selectValue';
import { TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import type { NumberParameter } from '../../types/parameters';
import { formatParameter } from './formatParameter';
import type { ParameterControlProps } from './parameterControl';
import { createSliderStops, findAdjacentStop, findNearestStopIndex } from './sliderStops';

const ADJUSTABLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderTrackProps extends ParameterControlProps {
  readonly label: string;
  readonly parameter: NumberParameter;
}

/** The native slider computes in float32, so it moves over stop indices rather than values. */
export const SliderTrack = observer(function SliderTrack({
  store,
  name,
  label,
  parameter,
}: SliderTrackProps): ReactElement {
  const palette = usePalette();
  const stops = useMemo(() => createSliderStops(parameter), [parameter]);
  // Feeding `value` back during a drag makes the native thumb stutter, so it is held until release.
  const [heldValue, setHeldValue] = useState<number>();
  const value = selectValue(() => heldValue ?? (store.parameters[name] as number));
  const [thumbResetCount, setThumbResetCount] = useState(0);
  const isDragging = heldValue !== undefined;

  // A rotation can unmount the slider before it reports the end of its drag.
  useEffect(() => (isDragging ? () => store.endGesture() : undefined), [isDragging, store]);

  function endDrag(position: number): void {
    setHeldValue(undefined);
    // A simulation may limit the value. The native thumb follows only a changed prop, so it is mounted again.
    if (findNearestStopIndex(stops, store.parameters[name] as number) + 1 !== Math.round(position)) {
      setThumbResetCount(thumbResetCount + 1);
    }
  }

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    store.setParameter(name, findAdjacentStop(stops, value, nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={formatParameter(parameter, value)}
      accessibilityActions={ADJUSTABLE_ACTIONS}
      onAccessibilityAction={adjustValue}
      testID={`adjustable-${name}`}
      style={styles.track}
    >
      <Slider
        key={thumbResetCount}
        accessible={false}
        importantForAccessibility="no"
        tapToSeek
        step={1}
        // Positions start at 1, because the component passes a `value` of 0 to the native view as undefined.
        minimumValue={1}
        maximumValue={stops.length}
        value={findNearestStopIndex(stops, value) + 1}
        onSlidingStart={() => {
          if (!isDragging) {
            store.beginGesture();
            setHeldValue(value);
          }
        }}
        onValueChange={(position) => store.setParameter(name, stops[Math.round(position) - 1])}
        onSlidingComplete={endDrag}
        minimumTrackTintColor={palette[parameter.color]}
        maximumTrackTintColor={palette.outline}
        thumbTintColor={palette[parameter.color]}
        testID={`slider-${name}`}
        style={styles.slider}
      />
    </View>
  );
});

const styles = StyleSheet.create({ track: { flex: 1 }, slider: { height: TOUCH_TARGET_SIZE } });
