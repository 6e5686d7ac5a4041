import SettingsIcon from 'lucide-react-native/icons/settings';
import { type ReactElement, useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useFontScale } from '../../components/layoutContexts';
import { useTranslate } from '../../i18n/localizationContext';
import { clamp } from '../../physics/scalars';
import { useAppStores } from '../../stores/AppStores';
import { TABLET_MINIMUM_SIDE } from '../../theme/metrics';
import type { SimulationType } from '../../types/simulation';
import { useAppNavigation } from '../routes';
import { BannerAd } from './BannerAd';
import { SimulationCard } from './SimulationCard';

const MARGIN = 16;
const GAP = 12;
const MINIMUM_CARD_WIDTH = 134;
/** The most columns for each kind of screen, chosen so that the cards fill a tablet and a phone shows two rows. */
const MAXIMUM_COLUMN_COUNTS = { portrait: 3, landscapeTablet: 4, landscapePhone: 5 };

export function HomeScreen(): ReactElement {
  const stores = useAppStores();
  const translate = useTranslate();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const fontScale = useFontScale();

  const gridWidth = frame.width - insets.left - insets.right - 2 * MARGIN;
  const landscapeKind = frame.height >= TABLET_MINIMUM_SIDE ? 'landscapeTablet' : 'landscapePhone';
  const maximumColumnCount = MAXIMUM_COLUMN_COUNTS[frame.width > frame.height ? landscapeKind : 'portrait'];
  const fittingColumnCount = Math.floor((gridWidth + GAP) / (MINIMUM_CARD_WIDTH * fontScale + GAP));
  const columnCount = clamp(fittingColumnCount, 1, maximumColumnCount);
  const cardWidth = Math.floor((gridWidth - GAP * (columnCount - 1)) / columnCount);
  const sidePadding = { paddingLeft: insets.left + MARGIN, paddingRight: insets.right + MARGIN };

  const openSimulation = useCallback(
    (type: SimulationType) => {
      stores.openSimulation(type);
      navigation.navigate('Simulation');
    },
    [stores, navigation],
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.header, sidePadding]}>
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={1.2}
          style={[styles.title, frame.width < 360 && styles.compactTitle]}
        >
          {translate('appName')}
        </AppText>
        <IconButton
          icon={SettingsIcon}
          label={translate('settings.title')}
          onPress={() => navigation.navigate('Settings')}
          testID="open-settings"
        />
      </View>
      <ScrollView
        contentContainerStyle={[styles.grid, sidePadding, { paddingBottom: insets.bottom + MARGIN }]}
      >
        {stores.catalog.map((definition) => (
          <SimulationCard
            key={definition.type}
            definition={definition}
            width={cardWidth}
            onOpen={openSimulation}
          />
        ))}
      </ScrollView>
      <BannerAd />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 60, marginRight: -10 },
  title: { flex: 1, letterSpacing: -0.4 },
  compactTitle: { fontSize: 22 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP, paddingTop: 2 },
});
