import Slider from '@react-native-community/slider';
import { observer } from 'mobx-react-lite';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { selectValue } from '../../stores/selectValue';
import { TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import type { ColorName } from '../../types/palette';
import type { NumberParameter } from '../../types/parameters';
import { Adjustable } from '../Adjustable';
import { formatParameter } from './formatParameter';
import type { ParameterControlProps } from './parameterControl';
import { createSliderStops, findAdjacentStop, findNearestStopIndex } from './sliderStops';
import { useTrackGesture } from './useTrackGesture';

interface TrackPartProps extends ParameterControlProps {
  readonly stops: readonly number[];
}

/**
 * Takes the touches in place of the native slider, which on Android responds only within its own thin track,
 * and on iOS also responds to the vertical drags that should scroll the panel.
 */
const TouchArea = memo(function TouchArea({ stops, ...control }: TrackPartProps): ReactElement {
  const { gesture, onLayout } = useTrackGesture(control, stops);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View onLayout={onLayout} testID={`track-${control.name}`} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

/** The native slider computes in float32, so it moves over stop positions rather than values. */
const NativeSlider = observer(function NativeSlider({
  store,
  name,
  stops,
  color,
}: TrackPartProps & { readonly color: ColorName }): ReactElement {
  const palette = usePalette();
  const stopIndex = selectValue(() => findNearestStopIndex(stops, store.parameters[name] as number));
  return (
    <Slider
      accessible={false}
      importantForAccessibility="no"
      step={1}
      // Positions start at 1, because the component passes a `value` of 0 to the native view as undefined.
      minimumValue={1}
      maximumValue={stops.length}
      value={stopIndex + 1}
      // A hardware keyboard still operates the native slider.
      onValueChange={(position) => store.setParameter(name, stops[Math.round(position) - 1])}
      minimumTrackTintColor={palette[color]}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette[color]}
      testID={`slider-${name}`}
      style={styles.slider}
    />
  );
});

interface SliderTrackProps extends ParameterControlProps {
  readonly label: string;
  readonly parameter: NumberParameter;
}

export const SliderTrack = observer(function SliderTrack({
  store,
  name,
  label,
  parameter,
}: SliderTrackProps): ReactElement {
  const stops = useMemo(() => createSliderStops(parameter), [parameter]);
  const value = selectValue(() => store.textStates.speech.parameters[name] as number);
  return (
    <Adjustable
      label={label}
      valueText={formatParameter(parameter, value)}
      onAdjust={(direction) => store.setParameter(name, findAdjacentStop(stops, value, direction))}
      testID={`adjustable-${name}`}
      style={styles.track}
    >
      <NativeSlider store={store} name={name} stops={stops} color={parameter.color} />
      <TouchArea store={store} name={name} stops={stops} />
    </Adjustable>
  );
});

const styles = StyleSheet.create({ track: { flex: 1 }, slider: { height: TOUCH_TARGET_SIZE } });
