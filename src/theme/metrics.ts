export const CARD_RADIUS = 16;
export const CARD_PADDING = 14;
export const PANEL_PADDING = 12;
export const PANEL_GAP = 8;
export const SHEET_PADDING = 20;
export const TOUCH_TARGET_SIZE = 44;
/** How far a finger moves before its touch counts as a drag. */
export const TOUCH_SLOP = 8;
export const PILL_RADIUS = TOUCH_TARGET_SIZE / 2;
/** A screen whose shorter side is at least this long is a tablet's. */
export const TABLET_MINIMUM_SIDE = 600;
export const MINIMUM_FONT_SIZE = 11;
export const PRESENTATION_FONT_SIZE = 20;
export const MAXIMUM_FONT_SCALE = 2;
/** System font scale above which side-by-side text is stacked. */
export const LARGE_FONT_SCALE = 1.3;
