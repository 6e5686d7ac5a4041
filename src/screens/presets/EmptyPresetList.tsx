import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { MessageBlock } from '../../components/MessageBlock';
import { useTranslate } from '../../i18n/localizationContext';
import { useAppStores } from '../../stores/AppStores';
import { usePalette } from '../../theme/theme';

/** Says why the list has no rows. A file that could not be read is never presented as an empty list. */
export const EmptyPresetList = observer(function EmptyPresetList(): ReactElement {
  const { presets } = useAppStores();
  const translate = useTranslate();
  const palette = usePalette();
  switch (presets.status) {
    case 'loading':
      return (
        <ActivityIndicator
          aria-label={translate('presets.loading')}
          color={palette.primary}
          style={styles.spinner}
        />
      );
    case 'unavailable':
      return (
        <MessageBlock
          icon={CircleAlert}
          title={translate('presets.unavailable')}
          message={translate('presets.unavailableHint')}
        >
          <Chip label={translate('presets.retry')} onPress={() => presets.load()} testID="retry-presets" />
        </MessageBlock>
      );
    case 'ready':
      return (
        <MessageBlock
          icon={Bookmark}
          title={translate('presets.empty')}
          message={translate('presets.emptyHint')}
        />
      );
  }
});

const styles = StyleSheet.create({ spinner: { paddingVertical: 56 } });
