import { type ReactElement, useState } from 'react';
import { InputDialog } from '../../components/InputDialog';
import { useTranslate } from '../../i18n/localizationContext';
import { MAXIMUM_NAME_LENGTH } from '../../stores/presetRules';
import type { PresetResult } from '../../stores/PresetStore';
import { usePresetChange } from '../usePresetChange';

interface PresetNameDialogProps {
  readonly title: string;
  readonly initialName: string;
  readonly saveName: (name: string) => Promise<PresetResult>;
  readonly onClose: () => void;
}

/** Asks for a name, and keeps the typed text with an inline error until a save succeeds. */
export function PresetNameDialog({
  title,
  initialName,
  saveName,
  onClose,
}: PresetNameDialogProps): ReactElement {
  const translate = useTranslate();
  const [name, setName] = useState(initialName);
  const { isBusy, errorMessage, clearError, runChange } = usePresetChange(onClose);
  return (
    <InputDialog
      title={title}
      fieldLabel={translate('presets.name')}
      hint={translate('presets.nameHint', { maximum: MAXIMUM_NAME_LENGTH })}
      errorMessage={errorMessage}
      inputTestID="preset-name-input"
      initialText={initialName}
      onChangeText={(text) => {
        setName(text);
        clearError();
      }}
      confirmLabel={translate('presets.save')}
      isBusy={isBusy}
      onConfirm={() => runChange(() => saveName(name))}
      onCancel={onClose}
    />
  );
}
