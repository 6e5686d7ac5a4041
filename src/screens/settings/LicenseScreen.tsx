import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { PanelCard } from '../../components/PanelCard';
import { SectionHeading } from '../../components/SectionHeading';
import type { RouteParameters } from '../routes';
import { LICENSED_PACKAGES } from './licenses';
import { SettingsPage, usePageContentStyle } from './SettingsPage';

export function LicenseScreen({ route }: NativeStackScreenProps<RouteParameters, 'License'>): ReactElement {
  const { name, version, license, paragraphs } = LICENSED_PACKAGES[route.params.packageIndex];
  return (
    <SettingsPage title={name}>
      <ScrollView contentContainerStyle={usePageContentStyle()}>
        <SectionHeading title={`${version} · ${license}`} />
        <PanelCard style={styles.card}>
          <AppText selectable variant="label" testID="license-text">
            {paragraphs.join('\n\n')}
          </AppText>
        </PanelCard>
      </ScrollView>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({ card: { marginTop: 10, paddingVertical: 14 } });
