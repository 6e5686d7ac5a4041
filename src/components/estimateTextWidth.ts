const FULL_WIDTH_CHARACTER = /[\u2E80-\uFF60]/;

/** SVG text cannot be measured synchronously, so this estimates its width in the system font. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return (
    [...text].reduce((width, character) => width + (FULL_WIDTH_CHARACTER.test(character) ? 1 : 0.55), 0) *
    fontSize
  );
}
