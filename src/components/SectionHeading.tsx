import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../types/palette';
import { AppText } from './AppText';

interface SectionHeadingProps {
  readonly title: string;
  readonly color?: ColorName;
}

export function SectionHeading({ title, color = 'onSurfaceVariant' }: SectionHeadingProps): ReactElement {
  return (
    <AppText role="heading" variant="overline" color={color} style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8, textTransform: 'uppercase', letterSpacing: 0.4 },
});
