import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { PrimaryButton } from '../../components/PrimaryButton';
import { SectionHeading } from '../../components/SectionHeading';
import { showToast } from '../../components/toast';
import { useTranslate } from '../../i18n/localizationContext';
import { useAppStores, useOpenSimulation } from '../../stores/AppStores';
import { MAXIMUM_PRESETS_PER_TYPE } from '../../stores/presetRules';
import { SHEET_PADDING } from '../../theme/metrics';
import type { Preset } from '../../types/storedData';
import { DeletionDialog } from '../DeletionDialog';
import { useAppNavigation } from '../routes';
import { SheetHeader } from '../SheetHeader';
import { EmptyPresetList } from './EmptyPresetList';
import { ExampleList } from './ExampleList';
import { PresetNameDialog } from './PresetNameDialog';
import { type PresetAction, PresetRow } from './PresetRow';

type OpenDialog =
  { readonly action: 'save' } | { readonly action: 'rename' | 'delete'; readonly preset: Preset };

function PresetDialog({
  dialog,
  onClose,
}: {
  readonly dialog: OpenDialog;
  readonly onClose: () => void;
}): ReactElement {
  const { presets } = useAppStores();
  const store = useOpenSimulation();
  const translate = useTranslate();
  switch (dialog.action) {
    case 'save':
      return (
        <PresetNameDialog
          title={translate('presets.saveCurrent')}
          initialName=""
          saveName={(name) => presets.savePreset(store.type, name, store.captureState())}
          onClose={onClose}
        />
      );
    case 'rename':
      return (
        <PresetNameDialog
          title={translate('presets.rename')}
          initialName={dialog.preset.name}
          saveName={(name) => presets.renamePreset(dialog.preset, name)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <DeletionDialog
          title={translate('presets.deleteTitle')}
          message={translate('presets.deleteMessage', { name: dialog.preset.name })}
          confirmLabel={translate('presets.delete')}
          deletePresets={() => presets.deletePreset(dialog.preset)}
          onDeleted={onClose}
          onCancel={onClose}
        />
      );
  }
}

export const PresetsScreen = observer(function PresetsScreen(): ReactElement {
  const store = useOpenSimulation();
  const newestFirst = [...useAppStores().presets.getPresets(store.type)].reverse();
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const [dialog, setDialog] = useState<OpenDialog>();

  // A swipe down would otherwise dismiss the modal together with the typed name.
  useEffect(() => navigation.setOptions({ gestureEnabled: !dialog }), [navigation, dialog]);

  const handleAction = useCallback(
    (action: PresetAction, preset: Preset) => {
      if (action === 'load') {
        store.loadState(preset.state);
        navigation.goBack();
      } else {
        setDialog({ action, preset });
      }
    },
    [store, navigation],
  );

  function openSaveDialog(): void {
    if (newestFirst.length >= MAXIMUM_PRESETS_PER_TYPE) {
      showToast(translate('presets.errors.limitReached'), 'error');
    } else {
      setDialog({ action: 'save' });
    }
  }

  return (
    <>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
        <SheetHeader title={translate('presets.title')} />
        <FlatList
          testID="preset-list"
          data={newestFirst}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <PresetRow preset={item} onAction={handleAction} />}
          initialNumToRender={11}
          maxToRenderPerBatch={4}
          windowSize={5}
          contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SHEET_PADDING }]}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              <PrimaryButton
                icon={Plus}
                label={translate('presets.saveCurrent')}
                onPress={openSaveDialog}
                testID="save-preset"
              />
              <SectionHeading title={translate('presets.saved')} />
            </View>
          }
          ListEmptyComponent={EmptyPresetList}
          ListFooterComponent={<ExampleList store={store} onLoaded={navigation.goBack} />}
          ListFooterComponentStyle={styles.listFooter}
        />
      </SafeAreaView>
      {dialog && <PresetDialog dialog={dialog} onClose={() => setDialog(undefined)} />}
    </>
  );
});

const styles = StyleSheet.create({
  screen: { flex: 1 },
  list: { paddingHorizontal: SHEET_PADDING },
  listHeader: { gap: 12, paddingTop: 4, paddingBottom: 4 },
  listFooter: { gap: 2, paddingTop: 8 },
});
