import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/theme';
import { AppText } from './AppText';

interface MessageBlockProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message?: string;
}

/** An empty or error state. `children` are the actions that it offers. */
export function MessageBlock({
  icon: Icon,
  title,
  message,
  children,
}: PropsWithChildren<MessageBlockProps>): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.block}>
      <View style={[styles.iconDisc, { backgroundColor: palette.primaryContainer }]}>
        <Icon size={24} color={palette.primary} />
      </View>
      <AppText variant="subtitle" style={styles.text}>
        {title}
      </AppText>
      {message && (
        <AppText variant="label" color="onSurfaceVariant" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', gap: 4, paddingVertical: 16 },
  iconDisc: {
    width: 56,
    height: 56,
    marginBottom: 8,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { marginTop: 16 },
});
