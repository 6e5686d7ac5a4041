import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useLocalization } from '../../i18n/localizationContext';
import { useAppStores } from '../../stores/AppStores';
import { usePalette } from '../../theme/theme';
import type { Banner } from '../../types/advertising';

const ARTWORK_SIZE = 48;

/** Requests a banner each time the app becomes active, so the slot follows the connection. */
function useBanner(): Banner | null {
  const { services, device } = useAppStores();
  const { isAppActive } = device;
  const [banner, setBanner] = useState<Banner | null>(null);
  useEffect(() => {
    let isCurrent = true;
    if (isAppActive) {
      services.adProvider.loadBanner().then((loadedBanner) => isCurrent && setBanner(loadedBanner));
    }
    return () => {
      isCurrent = false;
    };
  }, [services, isAppActive]);
  return banner;
}

function BannerArtwork({ backgroundColor, paths }: Banner['artwork']): ReactElement {
  return (
    <Svg width={ARTWORK_SIZE} height={ARTWORK_SIZE} viewBox={`0 0 ${ARTWORK_SIZE} ${ARTWORK_SIZE}`}>
      <Rect width={ARTWORK_SIZE} height={ARTWORK_SIZE} rx={12} fill={backgroundColor} />
      {paths.map(({ data, fill = 'none', stroke }, index) => (
        <Path
          key={index}
          d={data}
          fill={fill}
          stroke={stroke}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

/** The ad slot. It has no height without a banner, and takes its height from the bottom of the list, so no card moves. */
export const BannerAd = observer(function BannerAd(): ReactElement | null {
  const banner = useBanner();
  const { language, translate } = useLocalization();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  if (!banner) {
    return null;
  }
  const { linkUrl, text, artwork } = banner;
  const { headline, body } = text[language];
  const content = (
    <>
      <BannerArtwork {...artwork} />
      <View style={styles.text}>
        <AppText variant="button" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {headline}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {body}
        </AppText>
      </View>
      <AppText
        variant="overline"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1.3}
        style={[styles.adLabel, { borderColor: palette.wire }]}
      >
        {translate('ad.label')}
      </AppText>
    </>
  );
  const contentProps = {
    accessible: true,
    'aria-label': `${translate('ad.label')}, ${headline}, ${body}`,
    style: styles.banner,
  };
  return (
    <View
      testID="banner-ad"
      style={[
        styles.slot,
        {
          backgroundColor: palette.surface,
          borderColor: palette.outline,
          paddingBottom: Math.max(8, insets.bottom),
        },
      ]}
    >
      {linkUrl ? (
        // openURL rejects on a device without a browser, where there is nothing else to do.
        <Touchable
          {...contentProps}
          role="link"
          onPress={() => Linking.openURL(linkUrl).catch(() => undefined)}
        >
          {content}
        </Touchable>
      ) : (
        <View {...contentProps}>{content}</View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  slot: { alignItems: 'center', paddingTop: 8, paddingHorizontal: 16, borderTopWidth: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    width: '100%',
    maxWidth: 440,
    minHeight: 50,
  },
  text: { flex: 1 },
  adLabel: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: 6, borderWidth: 1 },
});
