/** Extracts the glyph outlines that formulas use from the MathJax TeX font (Apache-2.0). */
import { writeFileSync } from 'node:fs';
import { largeop } from '@mathjax/mathjax-tex-font/js/svg/largeop.js';
import { normal } from '@mathjax/mathjax-tex-font/js/svg/normal.js';
import svgpath from 'svgpath';

const OUTPUT_PATH = 'src/components/formula/glyphs.generated.json';
const UNITS_PER_EM = 1000;

const LATIN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';
const GREEK_LETTERS = 'ΔΦΩαβγδεηθκλμνπρστφχω';
const SYMBOLS = '0123456789.,:;()[]|/%°′=≈∝<>≤≥→⇒+−±×÷·⋅∇∂∞√⟨⟩⊥…ˆ\u20D7';
const LARGE_OPERATORS = '∑∫∮';

/** Ranges of Unicode's Mathematical Alphanumeric Symbols. NFKC maps each character to its plain letter. */
const ITALIC_RANGES = [
  [0x1d434, 0x1d467],
  [0x210e, 0x210e],
  [0x1d6e2, 0x1d714],
];
const BOLD_ITALIC_RANGES = [
  [0x1d468, 0x1d49b],
  [0x1d749, 0x1d749],
];

type FontTable = typeof normal;
type Glyph = [width: number, ascent: number, descent: number, italicCorrection: number, outline: string];

function extractGlyph(table: FontTable, codePoint: number): Glyph {
  const [ascent, descent, width, options] = table[codePoint] as [
    number,
    number,
    number,
    { p: string; ic?: number },
  ];
  // Relative commands let a glyph be positioned by one preceding moveto.
  const outline = svgpath(`M${options.p}Z`).scale(1, -1).rel().toString().replace(/^M/, 'm');
  const convertToUnits = (em: number): number => Math.round(em * UNITS_PER_EM);
  return [
    convertToUnits(width),
    convertToUnits(ascent),
    convertToUnits(descent),
    convertToUnits(options.ic ?? 0),
    outline,
  ];
}

function extractCharacters(table: FontTable, characters: string): Record<string, Glyph> {
  return Object.fromEntries(
    [...characters].map((character) => [character, extractGlyph(table, character.charCodeAt(0))]),
  );
}

function extractStyledLetters(ranges: number[][]): Record<string, Glyph> {
  const glyphs: Record<string, Glyph> = {};
  for (const [firstCodePoint, lastCodePoint] of ranges) {
    for (let codePoint = firstCodePoint; codePoint <= lastCodePoint; codePoint++) {
      const letter = String.fromCodePoint(codePoint).normalize('NFKC');
      if (codePoint in normal && (LATIN_LETTERS + GREEK_LETTERS).includes(letter)) {
        glyphs[letter] ??= extractGlyph(normal, codePoint);
      }
    }
  }
  return glyphs;
}

const italic = extractStyledLetters(ITALIC_RANGES);
const upright = {
  ...extractCharacters(normal, `${LATIN_LETTERS}ΔΦΩ${SYMBOLS}`),
  ...extractCharacters(largeop, LARGE_OPERATORS),
  // The font has no upright mu, so the micro prefix is the italic letter with its slant removed.
  µ: [
    ...italic.μ.slice(0, 4),
    svgpath(italic.μ[4]).skewX(14).translate(30, 0).round(0).rel().toString().replace(/^M/, 'm'),
  ],
};

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({ upright, italic, bold: extractStyledLetters(BOLD_ITALIC_RANGES) })}\n`,
);
