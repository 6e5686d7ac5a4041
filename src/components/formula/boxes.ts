import type { ColorName } from '../../types/palette';

/** A filled outline, or a run of text that the formula font lacks, at an origin on its baseline. */
type Mark = { readonly x: number; readonly y: number; readonly color: ColorName } & (
  { readonly outline: string } | { readonly text: string; readonly fontSize: number }
);

/** Laid-out content in font units. The origin is the left end of the baseline, and y points down. */
export interface Box {
  readonly width: number;
  readonly ascent: number;
  readonly descent: number;
  readonly marks: readonly Mark[];
}

interface PositionedBox {
  readonly box: Box;
  readonly x: number;
  readonly y: number;
}

export function createSpace(width: number): Box {
  return { width, ascent: 0, descent: 0, marks: [] };
}

/** Returns a filled rectangle that stands on the baseline. */
export function createRule(width: number, height: number, color: ColorName): Box {
  const [roundedWidth, roundedHeight] = [Math.round(width), Math.round(height)];
  const outline = `h${roundedWidth}v${-roundedHeight}h${-roundedWidth}z`;
  return { width, ascent: height, descent: 0, marks: [{ x: 0, y: 0, color, outline }] };
}

export function combineBoxes(children: readonly PositionedBox[]): Box {
  const marks: Mark[] = [];
  let [width, ascent, descent] = [0, 0, 0];
  for (const { box, x, y } of children) {
    width = Math.max(width, x + box.width);
    ascent = Math.max(ascent, box.ascent - y);
    descent = Math.max(descent, box.descent + y);
    for (const mark of box.marks) {
      marks.push({ ...mark, x: mark.x + x, y: mark.y + y });
    }
  }
  return { width, ascent, descent, marks };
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
