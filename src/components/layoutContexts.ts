import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp } from '../physics/scalars';
import { LARGE_FONT_SCALE, MAXIMUM_FONT_SCALE, MINIMUM_FONT_SIZE } from '../theme/metrics';

/** The width of a card in the enclosing panel, known before layout so that SVG content renders once. */
export const CardWidthContext = createContext(0);

/** Presentation mode raises this. */
export const MinimumFontSizeContext = createContext(MINIMUM_FONT_SIZE);

/** True in presentation mode, where a graph grows or shrinks to the height that the panel has left. */
export const GraphFillsPanelContext = createContext(false);

export function useCardWidth(): number {
  return useContext(CardWidthContext);
}

export function useMinimumFontSize(): number {
  return useContext(MinimumFontSizeContext);
}

/** Returns the system's text size factor, from 1 up to the largest that the layouts hold. */
export function useFontScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAXIMUM_FONT_SCALE);
}

export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_FONT_SCALE;
}
