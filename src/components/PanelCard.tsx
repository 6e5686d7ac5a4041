import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_PADDING, CARD_RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import type { ColorName } from '../types/palette';

interface PanelCardProps extends ViewProps {
  readonly color?: ColorName;
}

export function PanelCard({ color = 'surface', style, ...viewProps }: PanelCardProps): ReactElement {
  return <View {...viewProps} style={[styles.card, { backgroundColor: usePalette()[color] }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, paddingHorizontal: CARD_PADDING, paddingVertical: 8 },
});
