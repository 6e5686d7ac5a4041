import { useRef, useState } from 'react';
import { useTranslate } from '../i18n/localizationContext';
import type { PresetErrorCode } from '../stores/presetRules';
import type { PresetResult } from '../stores/PresetStore';

interface PresetChange {
  readonly isBusy: boolean;
  readonly errorMessage: string | undefined;
  readonly clearError: () => void;
  /** Does nothing while an earlier change is still being written. */
  readonly runChange: (change: () => Promise<PresetResult>) => Promise<void>;
}

/** The state of a dialog that changes the stored presets. `onSuccess` runs once the change is on disk. */
export function usePresetChange(onSuccess: () => void): PresetChange {
  const translate = useTranslate();
  const [isBusy, setBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<PresetErrorCode>();
  // Two presses can arrive before the render that disables the button.
  const isRunning = useRef(false);

  async function runChange(change: () => Promise<PresetResult>): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setBusy(true);
    const result = await change();
    isRunning.current = false;
    setBusy(false);
    setErrorCode(result);
    if (result === undefined) {
      onSuccess();
    }
  }

  return {
    isBusy,
    errorMessage: errorCode && translate(`presets.errors.${errorCode}`),
    clearError: () => setErrorCode(undefined),
    runChange,
  };
}
