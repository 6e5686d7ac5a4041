import type { EdgeInsets } from 'react-native-safe-area-context';
import { clamp } from '../../physics/scalars';
import { TABLET_MINIMUM_SIDE } from '../../theme/metrics';
import type { Size } from '../../types/geometry';

const MINIMUM_PANEL_WIDTH = 320;
const PANEL_SIZE = { widthFraction: 0.4, maximumWidth: 420 };
/** Large text needs a wider panel. */
const PRESENTATION_PANEL_SIZE = { widthFraction: 0.5, maximumWidth: 480 };

interface ScreenLayout {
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
    const { widthFraction, maximumWidth } = isPresenting ? PRESENTATION_PANEL_SIZE : PANEL_SIZE;
    const panelWidth = Math.round(clamp(width * widthFraction, MINIMUM_PANEL_WIDTH, maximumWidth));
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
