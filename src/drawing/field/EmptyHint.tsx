import Pointer from 'lucide-react-native/icons/pointer';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { usePalette } from '../../theme/theme';

const CIRCLE_SIZE = 76;

/** What an empty canvas shows. `children` is the text that lists the gestures. */
export function EmptyHint({ title, children }: PropsWithChildren<{ readonly title: string }>): ReactElement {
  const { onSurfaceVariant, primary, surface } = usePalette();
  return (
    <View testID="empty-hint" style={[StyleSheet.absoluteFill, styles.hint]}>
      <View style={[styles.circle, { borderColor: onSurfaceVariant, backgroundColor: surface }]}>
        <Pointer size={32} color={primary} strokeWidth={1.7} />
      </View>
      <AppText variant="title" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      <AppText variant="label" color="onSurfaceVariant" maxFontSizeMultiplier={1.5} style={styles.gestures}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', justifyContent: 'center', gap: 6, padding: 8, pointerEvents: 'none' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    marginBottom: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  gestures: { textAlign: 'center' },
});
