import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useState } from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/toast';
import { useTranslate } from '../../i18n/localizationContext';
import { useAppStores } from '../../stores/AppStores';
import { DeletionDialog } from '../DeletionDialog';

export const ResetPresetsRow = observer(function ResetPresetsRow(): ReactElement {
  const { presets } = useAppStores();
  const translate = useTranslate();
  const [isConfirming, setConfirming] = useState(false);
  const count = presets.presets.length;
  const color = count > 0 ? 'error' : 'onSurfaceVariant';
  const emptyDescriptions = {
    loading: 'presets.loading',
    unavailable: 'presets.unavailable',
    ready: 'settings.nothingToReset',
  } as const;
  return (
    <>
      <ListRow
        title={translate('settings.resetPresets')}
        titleColor={color}
        description={
          count > 0 ? translate('presets.count', { count }) : translate(emptyDescriptions[presets.status])
        }
        leading={<IconTile icon={Trash} color={color} />}
        onPress={count > 0 ? () => setConfirming(true) : undefined}
        testID="reset-presets"
      />
      {isConfirming && (
        <DeletionDialog
          title={translate('settings.resetTitle')}
          message={translate('settings.resetMessage', { count })}
          confirmLabel={translate('settings.resetConfirm')}
          deletePresets={() => presets.deleteAllPresets()}
          onDeleted={() => {
            setConfirming(false);
            showToast(translate('settings.resetDone'));
          }}
          onCancel={() => setConfirming(false)}
        />
      )}
    </>
  );
});
