import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Globe from 'lucide-react-native/icons/globe';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { version } from '../../../app.json';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PanelCard } from '../../components/PanelCard';
import { SectionHeading } from '../../components/SectionHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useTranslate } from '../../i18n/localizationContext';
import { useAppStores } from '../../stores/AppStores';
import { usePalette } from '../../theme/theme';
import { THEME_PREFERENCES } from '../../types/storedData';
import { useAppNavigation } from '../routes';
import { LICENSED_PACKAGES } from './licenses';
import { ResetPresetsRow } from './ResetPresetsRow';
import { SettingsPage, usePageContentStyle } from './SettingsPage';

export const SettingsScreen = observer(function SettingsScreen(): ReactElement {
  const { settings } = useAppStores();
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const palette = usePalette();
  return (
    <SettingsPage title={translate('settings.title')}>
      <ScrollView contentContainerStyle={[usePageContentStyle(), styles.content]}>
        <SectionHeading title={translate('settings.theme')} />
        <PanelCard style={styles.themeCard}>
          <SegmentedControl
            label={translate('settings.theme')}
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: translate(`settings.themes.${value}`),
            }))}
            value={settings.values.theme}
            onChange={(theme) => settings.update({ theme })}
            testIDPrefix="theme"
          />
        </PanelCard>

        <SectionHeading title={translate('settings.language')} />
        <PanelCard>
          <ListRow
            title={translate('settings.languageName')}
            description={translate('settings.languageHint')}
            leading={<IconTile icon={Globe} />}
          />
        </PanelCard>

        <SectionHeading title={translate('settings.savedSetups')} />
        <PanelCard>
          <ResetPresetsRow />
        </PanelCard>

        <SectionHeading title={translate('settings.about')} />
        <PanelCard>
          <ListRow
            title={translate('appName')}
            description={translate('settings.version', { version })}
            leading={<IconTile icon={Info} />}
          />
          <ListRow
            title={translate('settings.privacyTitle')}
            description={translate('settings.privacy')}
            leading={<IconTile icon={ShieldCheck} />}
          />
          <ListRow
            title={translate('settings.licenses')}
            description={translate('settings.licenseCount', { count: LICENSED_PACKAGES.length })}
            leading={<IconTile icon={ScrollText} />}
            trailing={<ChevronRight size={20} color={palette.onSurfaceVariant} />}
            onPress={() => navigation.navigate('Licenses')}
            testID="open-licenses"
          />
        </PanelCard>
      </ScrollView>
    </SettingsPage>
  );
});

const styles = StyleSheet.create({ content: { gap: 10 }, themeCard: { paddingVertical: 14 } });
