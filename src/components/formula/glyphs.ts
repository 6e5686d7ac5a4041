import glyphTables from './glyphs.generated.json';

/** Formula geometry is in font units, with y down and the origin on the baseline. */
export const UNITS_PER_EM = 1000;

export type GlyphStyle = 'upright' | 'italic' | 'bold';

interface Glyph {
  readonly width: number;
  readonly ascent: number;
  readonly descent: number;
  /** How far a slanted glyph extends past its width. */
  readonly italicCorrection: number;
  /** Relative path commands from the glyph's origin. */
  readonly outline: string;
}

type StoredGlyph = [
  width: number,
  ascent: number,
  descent: number,
  italicCorrection: number,
  outline: string,
];

const TABLES = glyphTables as unknown as Record<GlyphStyle, Record<string, StoredGlyph | undefined>>;
const NUMBER_PAIR = /(-?[\d.]+)[ ,]?(-?[\d.]+)/g;

/** Scaling rewrites every coordinate, and only a few sizes occur, so each result is kept. */
const scaledGlyphs = new Map<string, Glyph>();

function scaleOutline(outline: string, scaleX: number, scaleY: number): string {
  const scaleCoordinate = (text: string, scale: number): number =>
    Math.round(Number(text) * scale * 100) / 100;
  return outline.replace(
    NUMBER_PAIR,
    (_, x, y) => ` ${scaleCoordinate(x, scaleX)} ${scaleCoordinate(y, scaleY)}`,
  );
}

/** Returns the glyph in `style`, or upright if that style lacks it, or undefined if the font lacks it. */
export function findGlyph(
  character: string,
  style: GlyphStyle,
  scaleX: number,
  scaleY: number = scaleX,
): Glyph | undefined {
  const cacheKey = `${character} ${style} ${scaleX} ${scaleY}`;
  const cachedGlyph = scaledGlyphs.get(cacheKey);
  if (cachedGlyph) {
    return cachedGlyph;
  }
  const storedGlyph = TABLES[style][character] ?? TABLES.upright[character];
  if (!storedGlyph) {
    return undefined;
  }
  const [width, ascent, descent, italicCorrection, outline] = storedGlyph;
  const glyph = {
    width: width * scaleX,
    ascent: ascent * scaleY,
    descent: descent * scaleY,
    italicCorrection: italicCorrection * scaleX,
    outline: scaleX === 1 && scaleY === 1 ? outline : scaleOutline(outline, scaleX, scaleY),
  };
  scaledGlyphs.set(cacheKey, glyph);
  return glyph;
}
