import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../types/palette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps {
  readonly title: string;
  readonly description?: string;
  readonly titleColor?: ColorName;
  readonly leading?: ReactNode;
  /** Shown after the text, as part of the row. */
  readonly trailing?: ReactNode;
  /** Makes the row a button. */
  readonly onPress?: () => void;
  readonly hint?: string;
  readonly testID?: string;
}

export function ListRow({
  title,
  description,
  titleColor,
  leading,
  trailing,
  onPress,
  hint,
  testID,
}: ListRowProps): ReactElement {
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={description ? `${title}, ${description}` : title}
      accessibilityHint={hint}
      onPress={onPress}
      testID={testID}
      style={styles.row}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant="subtitle" color={titleColor} style={styles.title}>
          {title}
        </AppText>
        {description && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 6,
  },
  text: { flex: 1, gap: 1 },
  title: { fontWeight: '500' },
});
