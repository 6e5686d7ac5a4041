import type { ReactElement } from 'react';
import { AppDialog } from '../components/AppDialog';
import { AppText } from '../components/AppText';
import { ErrorText } from '../components/ErrorText';
import type { PresetResult } from '../stores/PresetStore';
import { usePresetChange } from './usePresetChange';

interface DeletionDialogProps {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly deletePresets: () => Promise<PresetResult>;
  readonly onDeleted: () => void;
  readonly onCancel: () => void;
}

/** Asks before deleting presets, and stays open with an error if the write fails. */
export function DeletionDialog({
  message,
  deletePresets,
  onDeleted,
  ...dialogProps
}: DeletionDialogProps): ReactElement {
  const { isBusy, errorMessage, runChange } = usePresetChange(onDeleted);
  return (
    <AppDialog {...dialogProps} isDestructive isBusy={isBusy} onConfirm={() => runChange(deletePresets)}>
      <AppText color="onSurfaceVariant">{message}</AppText>
      {errorMessage && <ErrorText message={errorMessage} />}
    </AppDialog>
  );
}
