import { convertFromSuperscript, SUPERSCRIPT_CHARACTERS } from '../../i18n/formatQuantity';
import type { ColorName } from '../../types/palette';
import { type Box, combineBoxes, createRule, createSpace, joinHorizontally } from './boxes';
import { findGlyph, type GlyphStyle, UNITS_PER_EM } from './glyphs';
import type { FormulaNode, ScriptsNode, WrapperCommand } from './parseFormula';

interface LayoutStyle {
  readonly color: ColorName;
  readonly scale: number;
  readonly glyphStyle: GlyphStyle;
}

// Distances in font units at scale 1.
const AXIS_HEIGHT = 250;
const RULE_THICKNESS = 50;
const CLEARANCE = 130;
const THIN_SPACE = 170;
const WORD_SPACE = 250;
const RELATION_SPACE = 280;
const OPERATOR_SPACE = 220;
const EQUATION_GAP = 1100;

const SCRIPT_SCALE = 0.72;
const LARGE_OPERATOR_SCALE = 0.8;
const RELATIONS = '=≈∝<>≤≥→⇒';
const BINARY_OPERATORS = '+−±×÷⋅';
const LARGE_OPERATORS = '∑∫∮';
const TEXT_RUN = new RegExp(`([${SUPERSCRIPT_CHARACTERS}]+)|.`, 'g');

function isSymbolIn(node: FormulaNode | undefined, characters: string): boolean {
  return node?.kind === 'symbol' && characters.includes(node.character);
}

export function isRelation(node: FormulaNode): boolean {
  return isSymbolIn(node, RELATIONS);
}

/** A sign is unary at the start of a sequence, and after an operator, a bracket or a gap. */
export function isBinaryOperator(node: FormulaNode, previousNode: FormulaNode | undefined): boolean {
  const hasLeftOperand =
    previousNode !== undefined &&
    previousNode.kind !== 'equationGap' &&
    !isSymbolIn(previousNode, `${RELATIONS}${BINARY_OPERATORS}([`);
  return hasLeftOperand && isSymbolIn(node, BINARY_OPERATORS);
}

function layOutCharacter(
  character: string,
  { color, scale, glyphStyle }: LayoutStyle,
  scaleY: number = scale,
): Box {
  const glyph = findGlyph(character, glyphStyle, scale, scaleY);
  if (glyph) {
    const { width, italicCorrection, ascent, descent, outline } = glyph;
    return { width: width + italicCorrection, ascent, descent, mark: { color, outline } };
  }
  // Japanese is drawn in the system font, whose full-width characters are one em wide.
  const fontSize = 0.88 * UNITS_PER_EM * scale;
  const mark = { color, text: character, fontSize };
  return { width: fontSize, ascent: 0.88 * fontSize, descent: 0.12 * fontSize, mark };
}

function layOutText(text: string, style: LayoutStyle): Box {
  const uprightStyle: LayoutStyle = { ...style, glyphStyle: 'upright' };
  const boxes = Array.from(text.matchAll(TEXT_RUN), ([character, superscriptRun]) => {
    if (superscriptRun) {
      const exponent = convertFromSuperscript(superscriptRun).replace('-', '−');
      const box = layOutText(exponent, { ...style, scale: style.scale * SCRIPT_SCALE });
      return combineBoxes([{ box, x: 0, y: -380 * style.scale }]);
    }
    return character === ' '
      ? createSpace(WORD_SPACE * style.scale)
      : layOutCharacter(character, uprightStyle);
  });
  return joinHorizontally(boxes);
}

function layOutSymbol(character: string, style: LayoutStyle): Box {
  if (LARGE_OPERATORS.includes(character)) {
    const box = layOutCharacter(character, { ...style, scale: style.scale * LARGE_OPERATOR_SCALE });
    return centerOnAxis(box, style);
  }
  return layOutCharacter(character, character === 'Δ' ? { ...style, glyphStyle: 'upright' } : style);
}

function centerOnAxis(box: Box, { scale }: LayoutStyle): Box {
  return combineBoxes([{ box, x: 0, y: (box.ascent - box.descent) / 2 - AXIS_HEIGHT * scale }]);
}

function layOutFraction(numerator: Box, denominator: Box, { scale, color }: LayoutStyle): Box {
  const margin = 70 * scale;
  const ruleWidth = Math.max(numerator.width, denominator.width) + 2 * margin;
  const width = ruleWidth + 2 * margin;
  const ruleBottom = -(AXIS_HEIGHT - RULE_THICKNESS / 2) * scale;
  // The minimum shifts align the baselines of neighboring fractions.
  const numeratorShift = Math.max(640 * scale, numerator.descent + (AXIS_HEIGHT + CLEARANCE) * scale);
  const denominatorShift = Math.max(700 * scale, denominator.ascent + ruleBottom + CLEARANCE * scale);
  return combineBoxes([
    { box: createSpace(width), x: 0, y: 0 },
    { box: numerator, x: (width - numerator.width) / 2, y: -numeratorShift },
    { box: createRule(ruleWidth, RULE_THICKNESS * scale, color), x: margin, y: ruleBottom },
    { box: denominator, x: (width - denominator.width) / 2, y: denominatorShift },
  ]);
}

/** Returns how far a subscript moves left, under the overhang of a slanted base. */
function getSubscriptKern(base: FormulaNode, { glyphStyle, scale }: LayoutStyle): number {
  if (base.kind === 'color' && base.content.length === 1) {
    return getSubscriptKern(base.content[0], { glyphStyle, scale, color: base.color });
  }
  return base.kind === 'symbol'
    ? 0.8 * (findGlyph(base.character, glyphStyle, scale)?.italicCorrection ?? 0)
    : 0;
}

function layOutScripts({ base, subscript, superscript }: ScriptsNode, style: LayoutStyle): Box {
  const { scale } = style;
  const baseBox = layOutNode(base, style);
  const scriptStyle: LayoutStyle = { ...style, scale: scale * SCRIPT_SCALE, glyphStyle: 'italic' };
  const children = [{ box: baseBox, x: 0, y: 0 }];
  if (superscript) {
    const y = -Math.max(400 * scale, baseBox.ascent - 350 * scale);
    children.push({ box: layOutSequence(superscript, scriptStyle), x: baseBox.width + 20 * scale, y });
  }
  if (subscript) {
    const y = Math.max((superscript ? 290 : 170) * scale, baseBox.descent - 50 * scale);
    children.push({
      box: layOutSequence(subscript, scriptStyle),
      x: baseBox.width - getSubscriptKern(base, style),
      y,
    });
  }
  return joinHorizontally([combineBoxes(children), createSpace(40 * scale)]);
}

/** Returns the vertical scale at which a one-em glyph spans `height`, in steps that keep the glyph cache small. */
function getStretch(height: number, { scale }: LayoutStyle): number {
  return Math.max(scale, Math.ceil((10 * height) / UNITS_PER_EM) / 10);
}

function layOutDelimited(content: Box, delimiters: string, style: LayoutStyle): Box {
  const axisHeight = AXIS_HEIGHT * style.scale;
  const stretch = getStretch(2 * Math.max(content.ascent - axisHeight, content.descent + axisHeight), style);
  const [opening, closing] = [...delimiters].map((character) =>
    centerOnAxis(layOutCharacter(character, style, stretch), style),
  );
  return joinHorizontally([opening, content, closing]);
}

function layOutRoot(content: Box, style: LayoutStyle): Box {
  const thickness = RULE_THICKNESS * style.scale;
  const top = content.ascent + CLEARANCE * style.scale + thickness;
  const radical = layOutCharacter('√', style, getStretch(top + content.descent, style));
  return combineBoxes([
    { box: radical, x: 0, y: radical.ascent - top },
    {
      box: createRule(content.width + thickness, thickness, style.color),
      x: radical.width - thickness / 2,
      y: thickness - top,
    },
    { box: content, x: radical.width, y: 0 },
  ]);
}

function layOutAccent(content: Box, accent: Box, { scale }: LayoutStyle): Box {
  const slantOffset = 70 * scale;
  const x = Math.max(0, (content.width - accent.width) / 2 + slantOffset);
  // An accent glyph stands above the height of a lowercase letter.
  const y = Math.min(0, 440 * scale - content.ascent);
  return {
    ...combineBoxes([
      { box: content, x: 0, y: 0 },
      { box: accent, x, y },
    ]),
    width: content.width,
  };
}

function layOutWrapper(command: WrapperCommand, nodes: FormulaNode[], style: LayoutStyle): Box {
  const content = layOutSequence(nodes, command === 'bold' ? { ...style, glyphStyle: 'bold' } : style);
  switch (command) {
    case 'bold':
      return content;
    case 'sqrt':
      return layOutRoot(content, style);
    case 'paren':
      return layOutDelimited(content, '()', style);
    case 'abs':
      return layOutDelimited(content, '||', style);
    case 'vec':
      return layOutAccent(content, layOutCharacter('\u20D7', style), style);
    case 'hat':
      return layOutAccent(content, layOutCharacter('ˆ', style), style);
    case 'bar': {
      const rule = createRule(0.8 * content.width, RULE_THICKNESS * style.scale, style.color);
      return layOutAccent(content, combineBoxes([{ box: rule, x: 0, y: -550 * style.scale }]), style);
    }
  }
}

function layOutNode(node: FormulaNode, style: LayoutStyle): Box {
  switch (node.kind) {
    case 'symbol':
      return layOutSymbol(node.character, style);
    case 'text':
    case 'function':
      return layOutText(node.text, style);
    case 'thinSpace':
      return createSpace(THIN_SPACE * style.scale);
    case 'equationGap':
      return createSpace(EQUATION_GAP * style.scale);
    case 'group':
      return layOutSequence(node.content, style);
    case 'color':
      return layOutSequence(node.content, { ...style, color: node.color });
    case 'wrapper':
      return layOutWrapper(node.command, node.content, style);
    case 'fraction':
      return layOutFraction(
        layOutSequence(node.numerator, style),
        layOutSequence(node.denominator, style),
        style,
      );
    case 'scripts':
      return layOutScripts(node, style);
  }
}

function getSideSpace(node: FormulaNode, previousNode: FormulaNode | undefined): number {
  if (isRelation(node)) {
    return RELATION_SPACE;
  }
  if (isBinaryOperator(node, previousNode)) {
    return OPERATOR_SPACE;
  }
  const base = node.kind === 'scripts' ? node.base : node;
  return base.kind === 'function' || isSymbolIn(base, LARGE_OPERATORS) ? THIN_SPACE : 0;
}

/** Returns one box for each node, including the space around an operator. Scripts have no such space. */
export function layOutEachNode(nodes: readonly FormulaNode[], style: LayoutStyle): Box[] {
  return nodes.map((node, index) => {
    const box = layOutNode(node, style);
    const sideSpace = style.scale === 1 ? getSideSpace(node, nodes[index - 1]) : 0;
    return sideSpace === 0 ? box : joinHorizontally([createSpace(sideSpace), box, createSpace(sideSpace)]);
  });
}

function layOutSequence(nodes: readonly FormulaNode[], style: LayoutStyle): Box {
  return joinHorizontally(layOutEachNode(nodes, style));
}
