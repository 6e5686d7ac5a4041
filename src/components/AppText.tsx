import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAXIMUM_FONT_SCALE } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import type { ColorName } from '../types/palette';
import { useMinimumFontSize } from './layoutContexts';

const VARIANTS = StyleSheet.create({
  display: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  subtitle: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  button: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  overline: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  value: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
});

interface AppTextProps extends TextProps {
  readonly variant?: keyof typeof VARIANTS;
  readonly color?: ColorName;
}

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { fontSize, lineHeight } = VARIANTS[variant];
  const enlargement = Math.max(1, useMinimumFontSize() / fontSize);
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, MAXIMUM_FONT_SCALE / enlargement)}
      {...textProps}
      style={[
        styles.text,
        VARIANTS[variant],
        { color: usePalette()[color] },
        enlargement > 1 && { fontSize: fontSize * enlargement, lineHeight: lineHeight * enlargement },
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({ text: { fontVariant: ['tabular-nums'] } });
