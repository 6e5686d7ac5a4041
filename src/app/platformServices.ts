/** The services that need only React Native's core, and so also run in the browser preview. */
import { AccessibilityInfo, AppState } from 'react-native';
import type { DeviceFlag, FrameScheduler } from '../types/services';

export const DISPLAY_FRAME_SCHEDULER: FrameScheduler = {
  requestFrame: (callback) => requestAnimationFrame(callback),
  cancelFrame: (requestId) => cancelAnimationFrame(requestId),
};

export const APP_ACTIVITY: DeviceFlag = {
  subscribe(listener) {
    // The state can still be unknown at launch; a change event follows if the app is not active.
    listener(AppState.currentState !== 'background' && AppState.currentState !== 'inactive');
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};

export const REDUCED_MOTION: DeviceFlag = {
  subscribe(listener) {
    AccessibilityInfo.isReduceMotionEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', listener);
    return () => subscription.remove();
  },
};
