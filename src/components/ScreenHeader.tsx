import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../i18n/localizationContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const HEADER_HEIGHT = 52;

interface ScreenHeaderProps {
  readonly title: string;
  readonly onBack: () => void;
}

/** A back button, a title, and `children` as trailing buttons. */
export function ScreenHeader({
  title,
  onBack,
  children,
}: PropsWithChildren<ScreenHeaderProps>): ReactElement {
  const translate = useTranslate();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={translate('common.back')} onPress={onBack} testID="go-back" />
      <AppText
        role="heading"
        variant="title"
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', height: HEADER_HEIGHT, paddingHorizontal: 4 },
  title: { flex: 1, fontSize: 17, lineHeight: 21 },
});
