import { useIsFocused } from '@react-navigation/native';
import { autorun } from 'mobx';
import { useEffect } from 'react';
import { useAppStores } from '../../stores/AppStores';
import { SimulationClock } from '../../stores/SimulationClock';
import type { SimulationStore } from '../../stores/SimulationStore';

/** Advances `store` while it needs frames, the app is active and no other screen covers this one. */
export function useSimulationClock(store: SimulationStore): void {
  const { services, device } = useAppStores();
  const isFocused = useIsFocused();
  useEffect(() => {
    const clock = new SimulationClock(services.frameScheduler, store.advanceFrame);
    const dispose = autorun(() =>
      isFocused && device.isAppActive && store.needsFrames ? clock.start() : clock.stop(),
    );
    return () => {
      dispose();
      clock.stop();
    };
  }, [services, device, store, isFocused]);
}
