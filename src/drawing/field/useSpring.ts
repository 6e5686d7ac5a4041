import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useAppStores } from '../../stores/AppStores';

/** An underdamped spring that settles in about half a second. */
const SPRING = { stiffness: 260, damping: 17, mass: 1, useNativeDriver: false };

/** Returns a value that follows `target`, also while the simulation is paused. With reduced motion it jumps. */
export function useSpring(target: number, initialValue: number = target): Animated.Value {
  const { device } = useAppStores();
  const [value] = useState(() => new Animated.Value(device.isMotionReduced ? target : initialValue));
  useEffect(() => {
    if (device.isMotionReduced) {
      value.setValue(target);
    } else {
      Animated.spring(value, { ...SPRING, toValue: target }).start();
    }
  }, [device, value, target]);
  useEffect(() => () => value.stopAnimation(), [value]);
  return value;
}
