import { createContext, useContext } from 'react';
import type { Point, Rectangle, Size } from '../types/geometry';

/** How a drawing, in canvas units with y down, maps to the screen. */
export interface Viewport {
  /** Points per canvas unit. */
  readonly scale: number;
  /** The whole canvas region in canvas units. It extends past the drawing where the aspect ratios differ. */
  readonly visibleBounds: Rectangle;
  /** The smallest legible font size, in canvas units. */
  readonly minimumFontSize: number;
  readonly isPresenting: boolean;
}

export const THUMBNAIL_SIZE: Size = { width: 200, height: 100 };

/** The default applies to Home pictures, which are outside any canvas. */
export const ViewportContext = createContext<Viewport>({
  scale: 1,
  visibleBounds: { x: 0, y: 0, ...THUMBNAIL_SIZE },
  minimumFontSize: 0,
  isPresenting: false,
});

export function useViewport(): Viewport {
  return useContext(ViewportContext);
}

/** Converts a touch position within the canvas view from points to canvas units. */
export function convertToCanvasPoint({ scale }: Viewport, { x, y }: Point): Point {
  return { x: x / scale, y: y / scale };
}
