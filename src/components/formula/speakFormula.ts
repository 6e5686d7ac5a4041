import type { AppStrings } from '../../i18n/strings/en';
import type { Translate } from '../../types/translation';
import type { FormulaNode, ScriptsNode, WrapperCommand } from './parseFormula';

type SpeechStrings = AppStrings['speech'];

const SYMBOL_KEYS: Readonly<Record<string, keyof SpeechStrings['symbols'] | undefined>> = {
  '=': 'equals',
  '≈': 'approximately',
  '∝': 'proportional',
  '<': 'less',
  '>': 'greater',
  '→': 'implies',
  '⇒': 'implies',
  '+': 'plus',
  '−': 'minus',
  '±': 'plusMinus',
  '×': 'times',
  '÷': 'dividedBy',
  '/': 'dividedBy',
  '⋅': 'dot',
  '∑': 'sum',
  '∫': 'integral',
  '∮': 'closedIntegral',
  '∇': 'nabla',
  '∂': 'partial',
  '∞': 'infinity',
};

const WRAPPER_KEYS = {
  sqrt: 'root',
  bold: 'vector',
  vec: 'vector',
  hat: 'hat',
  bar: 'bar',
  paren: 'parentheses',
  abs: 'magnitude',
} as const satisfies Record<WrapperCommand, keyof SpeechStrings>;

function isNumeral(node: FormulaNode | undefined): boolean {
  const base = node?.kind === 'scripts' ? node.base : node;
  return base?.kind === 'symbol' && /[\d.]/.test(base.character);
}

function speakScripts(
  { base, subscript, superscript }: ScriptsNode,
  translate: Translate<AppStrings>,
): string {
  let speech = speakNode(base, translate);
  const isOperatorIndex = base.kind === 'symbol' && base.character === '∑';
  if (subscript && !isOperatorIndex) {
    speech = translate('speech.subscript', { base: speech, script: speakFormula(subscript, translate) });
  }
  if (superscript) {
    const script = speakFormula(superscript, translate);
    const key = ({ '2': 'square', '3': 'cube' } as const)[script] ?? 'power';
    speech = translate(`speech.${key}`, { base: speech, script });
  }
  return speech;
}

function speakNode(node: FormulaNode, translate: Translate<AppStrings>): string {
  switch (node.kind) {
    case 'symbol': {
      const key = SYMBOL_KEYS[node.character];
      return key ? translate(`speech.symbols.${key}`) : node.character;
    }
    case 'text':
    case 'function':
      return node.text;
    case 'thinSpace':
      return '';
    case 'equationGap':
      return ';';
    case 'group':
    case 'color':
      return speakFormula(node.content, translate);
    case 'wrapper': {
      // A bold letter under an accent is announced as a vector once.
      const [first] = node.content;
      const isAccentedVector = node.command === 'hat' && first.kind === 'wrapper' && first.command === 'bold';
      const content = speakFormula(isAccentedVector ? first.content : node.content, translate);
      return translate(`speech.${WRAPPER_KEYS[node.command]}`, { content });
    }
    case 'fraction':
      return translate('speech.fraction', {
        numerator: speakFormula(node.numerator, translate),
        denominator: speakFormula(node.denominator, translate),
      });
    case 'scripts':
      return speakScripts(node, translate);
  }
}

/** Returns the words that a screen reader speaks for a formula. */
export function speakFormula(nodes: readonly FormulaNode[], translate: Translate<AppStrings>): string {
  return nodes
    .map((node, index) => {
      const continuesNumber =
        isNumeral(node) && nodes[index - 1]?.kind === 'symbol' && isNumeral(nodes[index - 1]);
      return (continuesNumber ? '' : ' ') + speakNode(node, translate);
    })
    .join('')
    .replace(/ +/g, ' ')
    .trim();
}
