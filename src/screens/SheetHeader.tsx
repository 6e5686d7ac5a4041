import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../components/AppText';
import { IconButton } from '../components/IconButton';
import { useTranslate } from '../i18n/localizationContext';
import { SHEET_PADDING } from '../theme/metrics';
import { useAppNavigation } from './routes';

/** Android can ignore a swipe down on a sheet whose content does not overflow, so there is a close button. */
export function SheetHeader({
  title,
  style,
}: {
  readonly title: string;
  readonly style?: ViewStyle;
}): ReactElement {
  const translate = useTranslate();
  const navigation = useAppNavigation();
  return (
    // An iOS form sheet finds its ScrollView only after exactly one header that is not collapsed.
    <View collapsable={false} style={[styles.header, style]}>
      <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon={X}
        label={translate('common.close')}
        color="onSurfaceVariant"
        onPress={navigation.goBack}
        testID="close-sheet"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 16,
    paddingBottom: 4,
    paddingLeft: SHEET_PADDING,
    paddingRight: 8,
  },
  title: { flex: 1 },
});
