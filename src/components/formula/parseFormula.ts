/**
 * Formula source is a subset of TeX. Greek letters and operators are written as Unicode characters
 * (ε Φ × ⋅ ∇ ∂ ∑ ∫ ∮ ∝ ≈), letters are italic, and spaces are ignored.
 *
 *   a_b  a^{bc}       subscript and superscript      \frac{a}{b}    fraction
 *   \text{12 mA}      upright text, in any script    \sqrt{a}       square root
 *   \bold{E}          bold italic vector             \vec{E}        vector with an arrow
 *   \hat{r} \bar{P}   unit vector and mean           \paren{a}      parentheses that fit their content
 *   \abs{a}           magnitude bars                 \color{name}{a}  a palette color
 *   \sin \cos \ln     upright function names         \,  \quad      thin space; gap between equations
 */
import { DARK_PALETTE } from '../../theme/palettes';
import type { ColorName } from '../../types/palette';

const WRAPPER_COMMANDS = ['sqrt', 'bold', 'vec', 'hat', 'bar', 'paren', 'abs'] as const;
const FUNCTION_NAMES = ['sin', 'cos', 'tan', 'ln', 'exp'];

export type WrapperCommand = (typeof WRAPPER_COMMANDS)[number];

export type FormulaNode =
  | { readonly kind: 'symbol'; readonly character: string }
  | { readonly kind: 'text' | 'function'; readonly text: string }
  | { readonly kind: 'thinSpace' | 'equationGap' }
  | { readonly kind: 'group'; readonly content: FormulaNode[] }
  | { readonly kind: 'color'; readonly color: ColorName; readonly content: FormulaNode[] }
  | { readonly kind: 'wrapper'; readonly command: WrapperCommand; readonly content: FormulaNode[] }
  | { readonly kind: 'fraction'; readonly numerator: FormulaNode[]; readonly denominator: FormulaNode[] }
  | ScriptsNode;

export interface ScriptsNode {
  readonly kind: 'scripts';
  readonly base: FormulaNode;
  readonly subscript?: FormulaNode[];
  readonly superscript?: FormulaNode[];
}

class FormulaParser {
  private index = 0;

  constructor(private readonly source: string) {}

  parseAll(): FormulaNode[] {
    const nodes = this.parseSequence();
    if (this.index < this.source.length) {
      this.throwSyntaxError('unmatched }');
    }
    return nodes;
  }

  private parseSequence(): FormulaNode[] {
    const nodes: FormulaNode[] = [];
    while (this.peekCharacter() !== undefined && this.peekCharacter() !== '}') {
      nodes.push(this.parseScripts(this.parseAtom()));
    }
    return nodes;
  }

  private parseScripts(base: FormulaNode): FormulaNode {
    let node: ScriptsNode | undefined;
    while (this.peekCharacter() === '_' || this.peekCharacter() === '^') {
      const position = this.source[this.index++] === '_' ? 'subscript' : 'superscript';
      node = { ...node, kind: 'scripts', base, [position]: this.parseArgument() };
    }
    return node ?? base;
  }

  private parseAtom(): FormulaNode {
    const character = this.peekCharacter() ?? this.throwSyntaxError('missing argument');
    this.index++;
    if (character === '\\') {
      return this.parseCommand();
    }
    if (character === '{') {
      const content = this.parseSequence();
      this.consumeCharacter('}');
      return { kind: 'group', content };
    }
    return { kind: 'symbol', character: character === '-' ? '−' : character };
  }

  private parseArgument(): FormulaNode[] {
    const node = this.parseAtom();
    return node.kind === 'group' ? node.content : [node];
  }

  private parseCommand(): FormulaNode {
    const name = /^(?:[a-z]+|,)/.exec(this.source.slice(this.index))?.[0] ?? '';
    this.index += name.length;
    switch (name) {
      case ',':
        return { kind: 'thinSpace' };
      case 'quad':
        return { kind: 'equationGap' };
      case 'text':
        return { kind: 'text', text: this.readLiteralArgument() };
      case 'frac':
        return { kind: 'fraction', numerator: this.parseArgument(), denominator: this.parseArgument() };
      case 'color':
        return { kind: 'color', color: this.readColorName(), content: this.parseArgument() };
    }
    if (FUNCTION_NAMES.includes(name)) {
      return { kind: 'function', text: name };
    }
    const command = WRAPPER_COMMANDS.find((candidate) => candidate === name);
    return command
      ? { kind: 'wrapper', command, content: this.parseArgument() }
      : this.throwSyntaxError(`unknown command \\${name}`);
  }

  private readColorName(): ColorName {
    const name = this.readLiteralArgument();
    return name in DARK_PALETTE ? (name as ColorName) : this.throwSyntaxError(`unknown color ${name}`);
  }

  private readLiteralArgument(): string {
    this.consumeCharacter('{');
    const endIndex = this.source.indexOf('}', this.index);
    if (endIndex < 0) {
      this.throwSyntaxError('expected }');
    }
    const text = this.source.slice(this.index, endIndex);
    this.index = endIndex + 1;
    return text;
  }

  /** Skips white space and returns the next character. */
  private peekCharacter(): string | undefined {
    while (this.source[this.index] === ' ' || this.source[this.index] === '\n') {
      this.index++;
    }
    return this.source[this.index];
  }

  private consumeCharacter(expected: string): void {
    if (this.peekCharacter() !== expected) {
      this.throwSyntaxError(`expected ${expected}`);
    }
    this.index++;
  }

  private throwSyntaxError(reason: string): never {
    throw new SyntaxError(`${reason} at index ${this.index} of formula source "${this.source}"`);
  }
}

export function parseFormula(source: string): FormulaNode[] {
  return new FormulaParser(source).parseAll();
}
