import { createLocalization } from '../../i18n/createLocalization';
import { tex, typesetValue } from './formulaSource';
import { listMarks } from './boxes';
import { fitFormula, layOutLine } from './layOutFormula';
import { parseFormula } from './parseFormula';
import { speakFormula } from './speakFormula';

function layOutMarks(source) {
  return listMarks(layOutLine(parseFormula(source), 'onSurface'));
}

describe('layout', () => {
  test('a fraction has its numerator above its rule and its denominator below', () => {
    const [numerator, rule, denominator] = layOutMarks(tex`\frac{a}{b}`);

    expect(numerator.y).toBeLessThan(rule.y);
    expect(rule.y).toBeLessThan(denominator.y);
  });

  test('a superscript is raised and a subscript is lowered', () => {
    const [, superscript, subscript] = layOutMarks('r_i^2');

    expect([Math.sign(superscript.y), Math.sign(subscript.y)]).toEqual([-1, 1]);
  });

  test('a value has the color of its quantity', () => {
    expect(layOutMarks(`V=${typesetValue('5', 'voltage')}`).map(({ color }) => color)).toEqual([
      'onSurface',
      'onSurface',
      'voltage',
    ]);
  });

  test('Japanese text falls back to the system font', () => {
    expect(layOutMarks(tex`\text{電流}`).map(({ text }) => text)).toEqual(['電', '流']);
  });

  describe('a long formula', () => {
    const nodes = parseFormula('a = b + c = d + e = f + g = h + i = j + k');
    const fitToWidth = (availableWidth) =>
      fitFormula(nodes, { availableWidth, preferredFontSize: 20, minimumFontSize: 15 });

    test('keeps its size when it fits', () => {
      expect(fitToWidth(2000).fontSize).toBe(20);
    });

    test('wraps within the width rather than shrink below the minimum size', () => {
      const { box, fontSize } = fitToWidth(120);

      expect(fontSize).toBeGreaterThanOrEqual(15);
      expect((box.width * fontSize) / 1000).toBeLessThan(120.01);
    });
  });
});

describe('speech', () => {
  test.each([
    ['en', tex`I = \frac{V}{R} = \text{0.12 A}`, 'I equals V over R equals 0.12 A'],
    ['ja', tex`I = \frac{V}{R}`, 'I イコール R 分の V'],
    [
      'en',
      tex`\bold{E} = ∑_i \frac{q_i}{r^2} \hat{\bold{r}}`,
      'vector E equals the sum of q sub i over r squared unit vector r',
    ],
    ['en', tex`1 + 0.02\paren{T - 298}`, '1 plus 0.02 open bracket T minus 298 close bracket'],
  ])('%s speaks %s', (language, source, expectedSpeech) => {
    expect(speakFormula(parseFormula(source), createLocalization(language, []).translate)).toBe(
      expectedSpeech,
    );
  });
});

test.each([
  [tex`\frac{a}`, 'missing argument'],
  ['{a', 'expected }'],
  ['a}', 'unmatched }'],
  [tex`\alpha`, 'unknown command'],
  [tex`\color{teal}{a}`, 'unknown color teal'],
])('the source %s is a syntax error', (source, expectedReason) => {
  expect(() => parseFormula(source)).toThrow(expectedReason);
});
