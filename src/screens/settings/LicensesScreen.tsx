import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';
import { ListRow } from '../../components/ListRow';
import { useTranslate } from '../../i18n/localizationContext';
import { usePalette } from '../../theme/theme';
import { useAppNavigation } from '../routes';
import { LICENSED_PACKAGES } from './licenses';
import { SettingsPage, usePageContentStyle } from './SettingsPage';

export function LicensesScreen(): ReactElement {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const palette = usePalette();
  return (
    <SettingsPage title={translate('settings.licenses')}>
      <FlatList
        data={LICENSED_PACKAGES}
        initialNumToRender={15}
        contentContainerStyle={usePageContentStyle()}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { name, version, license }, index }) => (
          <ListRow
            title={name}
            description={`${version} · ${license}`}
            trailing={<ChevronRight size={20} color={palette.onSurfaceVariant} />}
            onPress={() => navigation.navigate('License', { packageIndex: index })}
            testID={`license-${name}`}
          />
        )}
      />
    </SettingsPage>
  );
}
