import type { Point } from '../../types/geometry';
import type { ColorName } from '../../types/palette';

/** A filled outline, or a run of text that the formula font lacks, with its origin on the baseline. */
type Mark = { readonly color: ColorName } & (
  { readonly outline: string } | { readonly text: string; readonly fontSize: number }
);

/** Laid-out content in font units. The origin is the left end of the baseline, and y points down. */
export interface Box {
  readonly width: number;
  readonly ascent: number;
  readonly descent: number;
  readonly mark?: Mark;
  readonly children?: readonly PositionedBox[];
}

interface PositionedBox {
  readonly box: Box;
  readonly x: number;
  readonly y: number;
}

export function createSpace(width: number): Box {
  return { width, ascent: 0, descent: 0 };
}

/** Returns a filled rectangle that stands on the baseline. */
export function createRule(width: number, height: number, color: ColorName): Box {
  const [roundedWidth, roundedHeight] = [Math.round(width), Math.round(height)];
  const outline = `h${roundedWidth}v${-roundedHeight}h${-roundedWidth}z`;
  return { width, ascent: height, descent: 0, mark: { color, outline } };
}

export function combineBoxes(children: readonly PositionedBox[]): Box {
  let [width, ascent, descent] = [0, 0, 0];
  for (const { box, x, y } of children) {
    width = Math.max(width, x + box.width);
    ascent = Math.max(ascent, box.ascent - y);
    descent = Math.max(descent, box.descent + y);
  }
  return { width, ascent, descent, children };
}

/** Returns every mark in `root`, with its origin relative to that of `root`. */
export function listMarks(root: Box): (Mark & Point)[] {
  const marks: (Mark & Point)[] = [];
  function collectMarks({ mark, children }: Box, x: number, y: number): void {
    if (mark) {
      marks.push({ x, y, ...mark });
    }
    children?.forEach((child) => collectMarks(child.box, x + child.x, y + child.y));
  }
  collectMarks(root, 0, 0);
  return marks;
}

export function joinHorizontally(boxes: readonly Box[]): Box {
  let nextX = 0;
  return combineBoxes(
    boxes.map((box) => {
      const x = nextX;
      nextX += box.width;
      return { box, x, y: 0 };
    }),
  );
}

/** Stacks centered lines. The result has the baseline of the first line. */
export function joinVertically(lines: readonly Box[], gap: number): Box {
  const width = Math.max(...lines.map((line) => line.width));
  let nextTop = -lines[0].ascent;
  return combineBoxes(
    lines.map((box) => {
      const y = nextTop + box.ascent;
      nextTop = y + box.descent + gap;
      return { box, x: (width - box.width) / 2, y };
    }),
  );
}
