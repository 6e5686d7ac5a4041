import type { EdgeInsets } from 'react-native-safe-area-context';
import { clamp } from '../../physics/scalars';
import type { Size } from '../../types/geometry';

export const TABLET_MINIMUM_SIDE = 600;
const MINIMUM_PANEL_WIDTH = 320;
const MAXIMUM_PANEL_WIDTH = 420;
const PRESENTATION_MAXIMUM_PANEL_WIDTH = 480;
const PANEL_WIDTH_FRACTION = 0.4;

export interface ScreenLayout {
  /** True when the panel is beside the canvas, and false when it is below. */
  readonly isWide: boolean;
  readonly canvasRegion: Size;
  readonly panelWidth: number;
}

interface ScreenLayoutInputs {
  readonly frame: Size;
  readonly insets: EdgeInsets;
  readonly canvasSize: Size;
  readonly isPresenting: boolean;
  /** Height of the control that stays at the bottom, under the canvas in the wide layout. */
  readonly pinnedHeight: number;
}

export function computeScreenLayout({
  frame,
  insets,
  canvasSize,
  isPresenting,
  pinnedHeight,
}: ScreenLayoutInputs): ScreenLayout {
  const width = frame.width - insets.left - insets.right;
  const isLandscape = frame.width > frame.height && width >= 1.5 * MINIMUM_PANEL_WIDTH;
  // An upright tablet that is presenting gives the drawing its full width.
  const isWide = isLandscape || (width >= TABLET_MINIMUM_SIDE && !isPresenting);
  if (isWide) {
    const maximumPanelWidth = isPresenting ? PRESENTATION_MAXIMUM_PANEL_WIDTH : MAXIMUM_PANEL_WIDTH;
    const panelWidth = Math.round(
      clamp(width * PANEL_WIDTH_FRACTION, MINIMUM_PANEL_WIDTH, maximumPanelWidth),
    );
    return {
      isWide,
      panelWidth,
      canvasRegion: {
        width: width - panelWidth,
        height: frame.height - insets.top - insets.bottom - pinnedHeight,
      },
    };
  }
  const height = Math.min((width * canvasSize.height) / canvasSize.width, frame.height / 2);
  return { isWide, panelWidth: width, canvasRegion: { width, height: Math.round(height) } };
}
