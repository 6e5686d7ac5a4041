import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppNavigation } from '../routes';

const MARGIN = 16;
const MAXIMUM_WIDTH = 600;

/** Returns the style for the content of a settings page's scroll view. */
export function usePageContentStyle(): ViewStyle {
  const paddingBottom = useSafeAreaInsets().bottom + MARGIN;
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAXIMUM_WIDTH,
    paddingHorizontal: MARGIN,
    paddingBottom,
  };
}

export function SettingsPage({
  title,
  children,
}: PropsWithChildren<{ readonly title: string }>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
      <ScreenHeader title={title} onBack={navigation.goBack} />
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
