import { createIndices, interpolateLinearly } from '../../physics/scalars';
import { DARK_THEME, LIGHT_THEME, type Theme, useTheme } from '../../theme/theme';
import { BAND_COUNT } from './FieldRenderer';
import type { FieldName } from './types';

interface FieldColors {
  /** One color for each band, from weak to strong. The canvas's own color lies under the first. */
  readonly bands: readonly string[];
  readonly line: string;
  readonly lineOpacity: number;
  readonly particleGlow: string;
  readonly particleCore: string;
}

const HEX_CHANNEL_OFFSETS = [1, 3, 5];

function mixColors(first: string, second: string, fraction: number): string {
  const channels = HEX_CHANNEL_OFFSETS.map((offset) => {
    const [start, end] = [first, second].map((color) => parseInt(color.slice(offset, offset + 2), 16));
    return Math.round(interpolateLinearly(start, end, fraction))
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function createBandColors(stops: readonly string[]): string[] {
  return createIndices(BAND_COUNT).map((band) => {
    const position = ((band + 1) / BAND_COUNT) * (stops.length - 1);
    const index = Math.min(Math.floor(position), stops.length - 2);
    return mixColors(stops[index], stops[index + 1], position - index);
  });
}

function createFieldColors({ isDark, palette, heatMaps }: Theme, name: FieldName): FieldColors {
  const accent = name === 'magnetic' ? palette.flux : isDark ? palette.glow : palette.positive;
  return {
    bands: createBandColors(heatMaps[name]),
    line: mixColors(palette.onSurface, accent, name === 'magnetic' ? 0.3 : 0.12),
    lineOpacity: isDark ? 0.55 : 0.62,
    // The light theme's dark cyan would make a shadow, not a glow.
    particleGlow: name === 'magnetic' ? DARK_THEME.palette.flux : accent,
    particleCore: isDark ? mixColors(accent, palette.onFill, 0.55) : accent,
  };
}

const [DARK_COLORS, LIGHT_COLORS] = [DARK_THEME, LIGHT_THEME].map((theme) => ({
  electric: createFieldColors(theme, 'electric'),
  magnetic: createFieldColors(theme, 'magnetic'),
}));

export function useFieldColors(name: FieldName): FieldColors {
  return (useTheme().isDark ? DARK_COLORS : LIGHT_COLORS)[name];
}
