import type { ColorName } from '../../types/palette';
import { type Box, joinHorizontally, joinVertically } from './boxes';
import { UNITS_PER_EM } from './glyphs';
import { isBinaryOperator, isRelation, layOutEachNode } from './layOutNodes';
import type { FormulaNode } from './parseFormula';

const LINE_GAP = 450;

interface FormulaFit {
  readonly availableWidth: number;
  readonly preferredFontSize: number;
  /** The formula wraps rather than shrink below this size. */
  readonly minimumFontSize: number;
}

export interface FittedFormula {
  readonly box: Box;
  readonly fontSize: number;
}

interface Item {
  readonly node: FormulaNode;
  readonly box: Box;
}

type BreakRule = (node: FormulaNode, previousNode: FormulaNode) => boolean;

/** Where a line may start, from the most preferred position to the least. */
const BREAK_RULES: readonly BreakRule[] = [
  (node) => node.kind === 'equationGap',
  isRelation,
  isBinaryOperator,
];

function removeLeadingGap(items: readonly Item[]): readonly Item[] {
  return items[0]?.node.kind === 'equationGap' ? items.slice(1) : items;
}

function measureLine(items: readonly Item[]): number {
  return removeLeadingGap(items).reduce((width, { box }) => width + box.width, 0);
}

function splitItems(items: readonly Item[], isBreak: BreakRule): Item[][] {
  const segments: Item[][] = [[items[0]]];
  for (let index = 1; index < items.length; index++) {
    if (isBreak(items[index].node, items[index - 1].node)) {
      segments.push([]);
    }
    segments[segments.length - 1].push(items[index]);
  }
  return segments;
}

/** Fills lines with whole segments, and applies the next rule only to a segment that is too wide by itself. */
function breakIntoLines(
  items: readonly Item[],
  lineWidth: number,
  rules: readonly BreakRule[],
): (readonly Item[])[] {
  if (rules.length === 0 || measureLine(items) <= lineWidth) {
    return [items];
  }
  const lines: (readonly Item[])[] = [];
  let canExtendLastLine = false;
  for (const segment of splitItems(items, rules[0])) {
    const extendedLine = [...(lines.at(-1) ?? []), ...segment];
    if (canExtendLastLine && measureLine(extendedLine) <= lineWidth) {
      lines[lines.length - 1] = extendedLine;
    } else {
      const segmentLines = breakIntoLines(segment, lineWidth, rules.slice(1));
      lines.push(...segmentLines);
      canExtendLastLine = segmentLines.length === 1;
    }
  }
  return lines;
}

function layOutBoxes(nodes: readonly FormulaNode[], color: ColorName): Box[] {
  return layOutEachNode(nodes, { color, scale: 1, glyphStyle: 'italic' });
}

export function layOutLine(nodes: readonly FormulaNode[], color: ColorName): Box {
  return joinHorizontally(layOutBoxes(nodes, color));
}

/** Shrinks the formula to `availableWidth`, and wraps it where shrinking alone would make it too small. */
export function fitFormula(nodes: readonly FormulaNode[], fit: FormulaFit): FittedFormula {
  const items = layOutBoxes(nodes, 'onSurface').map((box, index) => ({ node: nodes[index], box }));
  const lineWidth = (fit.availableWidth / fit.minimumFontSize) * UNITS_PER_EM;
  const lines = breakIntoLines(items, lineWidth, BREAK_RULES).map((line) =>
    joinHorizontally(removeLeadingGap(line).map(({ box }) => box)),
  );
  const box = lines.length === 1 ? lines[0] : joinVertically(lines, LINE_GAP);
  return { box, fontSize: Math.min(fit.preferredFontSize, (fit.availableWidth / box.width) * UNITS_PER_EM) };
}
