/** Units and function names, which Japanese textbooks also write in Latin letters. */
const INTERNATIONAL_WORDS = /\b(rad|mol|sin|cos|tan|exp)\b/g;
/** Three lowercase letters with a vowel. Products of symbols, such as `nqt` and `qvB`, do not match. */
const ENGLISH_WORD = /(?=[a-z]{0,2}[aeiou])[a-z]{3}|\b(OK|Ad)\b/;

export function findEnglishText(texts: string[]): string[] {
  return [...new Set(texts)].filter((text) => ENGLISH_WORD.test(text.replace(INTERNATIONAL_WORDS, '')));
}
