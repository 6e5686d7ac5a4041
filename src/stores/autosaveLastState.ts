import { reaction } from 'mobx';
import type { AppStores } from './AppStores';
import type { SimulationStore } from './SimulationStore';

const AUTOSAVE_DELAY_MS = 1000;

/**
 * Saves the last state shortly after an edit, on going to the background, and when the returned function
 * is called. A simulation without edits saves nothing, so opening and leaving keeps the stored state.
 */
export function autosaveLastState(
  simulation: SimulationStore,
  { lastStates, device }: AppStores,
): () => void {
  function saveState(): void {
    if (simulation.hasEdits) {
      lastStates.update({ [simulation.type]: simulation.captureState() });
    }
  }

  const stopSavingEdits = reaction(() => simulation.editCount, saveState, { delay: AUTOSAVE_DELAY_MS });
  const stopSavingInBackground = reaction(
    () => device.isAppActive,
    (isAppActive) => isAppActive || saveState(),
  );
  return () => {
    stopSavingEdits();
    stopSavingInBackground();
    saveState();
  };
}
