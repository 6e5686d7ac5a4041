import { createContext, useContext } from 'react';
import type { Palette } from '../types/palette';
import { DARK_HEAT_MAPS, DARK_PALETTE, type HeatMapColors, LIGHT_HEAT_MAPS, LIGHT_PALETTE } from './palettes';

export interface Theme {
  readonly isDark: boolean;
  readonly palette: Palette;
  readonly heatMaps: HeatMapColors;
}

export const DARK_THEME: Theme = { isDark: true, palette: DARK_PALETTE, heatMaps: DARK_HEAT_MAPS };
export const LIGHT_THEME: Theme = { isDark: false, palette: LIGHT_PALETTE, heatMaps: LIGHT_HEAT_MAPS };

export const ThemeContext = createContext<Theme>(DARK_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function usePalette(): Palette {
  return useTheme().palette;
}
