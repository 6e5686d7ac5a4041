import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { MAXIMUM_FONT_SCALE } from '../theme/metrics';
import { usePalette } from '../theme/theme';
import type { ColorName } from '../types/palette';
import { useMinimumFontSize } from './layoutContexts';

const VARIANTS = {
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
} as const satisfies Record<string, TextStyle>;

interface AppTextProps extends TextProps {
  readonly variant?: keyof typeof VARIANTS;
  readonly color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { fontSize, lineHeight, fontWeight } = VARIANTS[variant];
  const enlargement = Math.max(1, useMinimumFontSize() / fontSize);
  const variantStyle: TextStyle = {
    color: usePalette()[color],
    fontSize: fontSize * enlargement,
    lineHeight: lineHeight * enlargement,
    fontWeight,
    fontVariant: ['tabular-nums'],
  };
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, MAXIMUM_FONT_SCALE / enlargement)}
      {...textProps}
      style={[variantStyle, style]}
    />
  );
}
